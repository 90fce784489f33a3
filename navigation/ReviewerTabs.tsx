import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import ApplicationsStack from '../screens/review/ApplicationsStack';
import DealersStack from '../screens/review/DealersStack';
import { TabBar } from './TabBar';

function ReviewerTabBar(props: BottomTabBarProps) {
  const { t } = useTranslation();
  return (
    <TabBar
      {...props}
      tabs={{
        ApplicationsTab: {
          title: t('common.tabs.applications'),
          icon: 'id-card-outline',
        },
        DealersTab: { title: t('common.tabs.dealers'), icon: 'people-outline' },
      }}
    />
  );
}

export const ReviewerTabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: props => <ReviewerTabBar {...props} />,
  screens: { ApplicationsTab: ApplicationsStack, DealersTab: DealersStack },
});
