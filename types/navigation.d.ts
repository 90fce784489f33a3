import type { StaticParamList } from '@react-navigation/native';
import type { RootStack } from '../navigation/RootStack';
import type CustomersStack from '../screens/customers/Stack';
import type DashboardStack from '../screens/dashboard/Stack';
import type ProfileStack from '../screens/profile/Stack';
import type RequestsStack from '../screens/requests/Stack';
import type ApplicationsStack from '../screens/review/ApplicationsStack';
import type DealersStack from '../screens/review/DealersStack';

// The tabs' stacks are listed too, so that a screen can name a sibling directly.
type Routes = StaticParamList<typeof RootStack> &
  StaticParamList<typeof RequestsStack> &
  StaticParamList<typeof CustomersStack> &
  StaticParamList<typeof DashboardStack> &
  StaticParamList<typeof ProfileStack> &
  StaticParamList<typeof ApplicationsStack> &
  StaticParamList<typeof DealersStack>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
