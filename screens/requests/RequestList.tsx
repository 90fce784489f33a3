import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { layout } from '../../styles';
import { Feed } from './Feed';
import { FilterBar } from './FilterBar';
import { FilterSheet } from './FilterSheet';

export function RequestList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filtering, setFiltering] = useState(false);

  const openFilters = useCallback(() => {
    Keyboard.dismiss();
    setFiltering(true);
  }, []);

  return (
    <View aria-hidden={filtering} style={layout.fill}>
      <Screen
        title={t('common.tabs.requests')}
        subtitle={t('requests.subtitle')}
        scroll={false}
        toolbar={<FilterBar onOpenSheet={openFilters} />}
        actions={
          <>
            <Button
              kind="quiet"
              title={t('requests.myBids')}
              onPress={() => navigation.navigate('MyBids')}
            />
            <IconButton
              icon="bookmark-outline"
              label={t('requests.templates')}
              onPress={() => navigation.navigate('Templates')}
            />
          </>
        }
      >
        <Feed />
      </Screen>
      {filtering && <FilterSheet onClosed={() => setFiltering(false)} />}
    </View>
  );
}
