import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { linkedScreens } from '../../navigation/linkedScreens';
import { PrivacyNotice } from '../auth/PrivacyNotice';
import { Inbox } from '../inbox/Inbox';
import { ChangePassword } from './ChangePassword';
import { EditProfile } from './EditProfile';
import { Profile } from './Profile';

export default createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: {
    Profile,
    EditProfile,
    ChangePassword,
    PrivacyNotice,
    Inbox,
    ...linkedScreens,
  },
});
