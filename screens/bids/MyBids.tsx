import {
  CommonActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { BidStatus, Period } from '@chulgo/domain';
import { useBidsInfiniteQuery } from '../../api/bids';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import { layout } from '../../styles';
import { BidCard } from './BidCard';

const views = [undefined, 'submitted', 'selected', 'lost'] as const;

export function MyBids({
  route,
}: StaticScreenProps<{ status?: BidStatus; period?: Period } | undefined>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, period } = route.params ?? {};
  const query = useBidsInfiniteQuery({ status: status && [status], period });
  const narrow = (params: typeof route.params) =>
    navigation.dispatch(CommonActions.setParams({ ...params }));
  return (
    <Screen
      title={t('bids.list.title')}
      subtitle={t('bids.list.subtitle')}
      scroll={false}
      toolbar={
        <>
          <Segmented<BidStatus | undefined>
            label={t('bids.list.show')}
            options={views.map(value => ({
              value,
              label: t(`bids.list.view.${value ?? 'all'}`),
            }))}
            value={status}
            onChange={chosen => narrow({ status: chosen })}
          />
          {period && (
            <View style={layout.wrap}>
              <Chip
                removable
                label={t(`labels.period.${period}`)}
                onPress={() => narrow({ period: undefined })}
              />
            </View>
          )}
        </>
      }
    >
      <PagedList
        query={query}
        renderItem={({ item }) => <BidCard bid={item} />}
        empty={
          status || period ? (
            <EmptyState
              icon="pricetags-outline"
              title={t('bids.list.noMatch')}
              action={{
                title: t('bids.list.showAll'),
                onPress: () => narrow({ status: undefined, period: undefined }),
              }}
            />
          ) : (
            <EmptyState
              icon="pricetags-outline"
              title={t('bids.list.empty')}
              message={t('bids.list.emptyDetail')}
            />
          )
        }
      />
    </Screen>
  );
}
