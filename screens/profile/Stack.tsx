import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { LeaveAccountRows } from '../../components/LeaveAccountRows';
import { Screen } from '../../components/Screen';
import { PrivacyNotice } from '../auth/PrivacyNotice';

function Profile() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.profile')}>
      <LeaveAccountRows />
    </Screen>
  );
}

function Inbox() {
  return <Profile />;
}

export default createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: { Profile, Inbox, PrivacyNotice },
});
