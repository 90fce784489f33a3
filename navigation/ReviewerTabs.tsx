import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import ApplicationsStack from '../screens/review/ApplicationsStack';
import DealersStack from '../screens/review/DealersStack';
import { useTabOptions } from './useTabOptions';

export const ReviewerTabs = createBottomTabNavigator({
  screens: { ApplicationsTab: ApplicationsStack, DealersTab: DealersStack },
}).with(function Tabs({ Navigator }) {
  const { t } = useTranslation();
  const screenOptions = useTabOptions({
    ApplicationsTab: {
      title: t('common.tabs.applications'),
      icon: 'id-card-outline',
    },
    DealersTab: { title: t('common.tabs.dealers'), icon: 'people-outline' },
  });
  return <Navigator screenOptions={screenOptions} />;
});
