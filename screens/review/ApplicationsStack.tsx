import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ApplicationDetail } from './ApplicationDetail';
import { ApplicationList } from './ApplicationList';

export default createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: { ApplicationList, ApplicationDetail },
});
