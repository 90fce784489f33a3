import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ApplicationDetail } from './ApplicationDetail';
import { DealerDetail } from './DealerDetail';
import { DealerList } from './DealerList';

export default createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: { DealerList, DealerDetail, DealerApplication: ApplicationDetail },
});
