import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { CustomerList } from './CustomerList';
import { DealDetail } from './DealDetail';
import { DealList } from './DealList';

export default createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: { CustomerList, DealDetail, DealList },
});
