import type { StaticScreenProps } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import type { Period, Stage } from '@chulgo/domain';
import { Placeholder } from '../../components/Placeholder';
import { Screen } from '../../components/Screen';

function CustomerList() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.customers')}>
      <Placeholder />
    </Screen>
  );
}

function DealDetail(_props: StaticScreenProps<{ dealId: string }>) {
  return <CustomerList />;
}

function DealList(
  _props: StaticScreenProps<{
    stage?: Stage;
    wonIn?: Period;
    deliveredIn?: Period;
  }>,
) {
  return <CustomerList />;
}

export default createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: { CustomerList, DealDetail, DealList },
});
