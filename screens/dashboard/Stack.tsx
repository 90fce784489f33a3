import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { linkedScreens } from '../../navigation/linkedScreens';
import { MyBids } from '../bids/MyBids';
import { DealList } from '../customers/DealList';
import { Dashboard } from './Dashboard';

export default createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: { Dashboard, MyBids, DealList, ...linkedScreens },
});
