import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import CustomersStack from '../screens/customers/Stack';
import { useTodayCount } from '../screens/customers/useTodayCount';
import DashboardStack from '../screens/dashboard/Stack';
import { useUnreadCount } from '../screens/inbox/useUnreadCount';
import ProfileStack from '../screens/profile/Stack';
import RequestsStack from '../screens/requests/Stack';
import { TabBar } from './TabBar';
import { useOpenTappedPush } from './useOpenTappedPush';

function DealerTabBar(props: BottomTabBarProps) {
  const { t } = useTranslation();
  return (
    <TabBar
      {...props}
      tabs={{
        RequestsTab: {
          title: t('common.tabs.requests'),
          icon: 'pricetags-outline',
        },
        CustomersTab: {
          title: t('common.tabs.customers'),
          icon: 'people-outline',
          count: useTodayCount(),
        },
        DashboardTab: {
          title: t('common.tabs.dashboard'),
          icon: 'stats-chart-outline',
        },
        ProfileTab: {
          title: t('common.tabs.profile'),
          icon: 'person-circle-outline',
          count: useUnreadCount(),
        },
      }}
    />
  );
}

export const DealerTabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: props => <DealerTabBar {...props} />,
  screens: {
    RequestsTab: RequestsStack,
    CustomersTab: CustomersStack,
    DashboardTab: DashboardStack,
    ProfileTab: ProfileStack,
  },
}).with(function Tabs({ Navigator }) {
  useOpenTappedPush();
  return <Navigator />;
});
