import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { BidForm } from '../bids/BidForm';
import { MyBids } from '../bids/MyBids';
import { TemplateForm } from '../templates/TemplateForm';
import { Templates } from '../templates/Templates';
import { RequestDetail } from './RequestDetail';
import { RequestList } from './RequestList';

export default createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: {
    RequestList,
    RequestDetail,
    BidForm,
    MyBids,
    Templates,
    TemplateForm,
  },
});
