import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { Placeholder } from '../../components/Placeholder';
import { Screen } from '../../components/Screen';

function DealerList() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.dealers')}>
      <Placeholder />
    </Screen>
  );
}

export default createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: { DealerList },
});
