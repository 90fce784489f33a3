import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { DealerStatus } from '@chulgo/domain';
import { EditApplication } from '../screens/application/EditApplication';
import { IdUpload } from '../screens/application/IdUpload';
import { PendingStatus } from '../screens/application/PendingStatus';
import { SuspensionNotice } from '../screens/application/SuspensionNotice';
import { PrivacyNotice } from '../screens/auth/PrivacyNotice';
import { ResetPassword } from '../screens/auth/ResetPassword';
import { SignIn } from '../screens/auth/SignIn';
import { SignUp } from '../screens/auth/SignUp';
import { useAppSelector } from '../store/hooks';
import { selectMe } from '../store/session';
import { DealerTabs } from './DealerTabs';
import { ReviewerTabs } from './ReviewerTabs';

type Standing = 'signedOut' | 'reviewer' | DealerStatus;

function when(...standings: Standing[]) {
  return function useHasStanding() {
    return useAppSelector(state => {
      const me = selectMe(state);
      return standings.includes(
        me?.role === 'reviewer' ? 'reviewer' : me?.status ?? 'signedOut',
      );
    });
  };
}

/** Only the screens that fit the account exist, so a change of status moves the app by itself. */
export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  groups: {
    SignedOut: {
      if: when('signedOut'),
      screens: { SignIn, SignUp, ResetPassword, PrivacyNotice },
    },
    Draft: { if: when('draft'), screens: { IdUpload } },
    Applied: {
      if: when('pending', 'rejected'),
      screens: { PendingStatus, EditApplication },
    },
    Suspended: { if: when('suspended'), screens: { SuspensionNotice } },
    Approved: { if: when('approved'), screens: { DealerTabs } },
    Reviewing: { if: when('reviewer'), screens: { ReviewerTabs } },
  },
});
