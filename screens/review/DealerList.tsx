import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';
import { formatPhone, type Dealer, type DealerStatus } from '@chulgo/domain';
import { useDealersInfiniteQuery } from '../../api/review';
import { Chip } from '../../components/Chip';
import { ChipStrip } from '../../components/ChipStrip';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useReturnToTop } from '../../components/useReturnToTop';
import { DealerCard } from './DealerCard';
import { SignOutButton } from './SignOutButton';
import { StatusBadge } from './StatusBadge';

const mostSoughtFirst: DealerStatus[] = [
  'approved',
  'suspended',
  'pending',
  'rejected',
  'draft',
];

export function DealerList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [q, setQ] = useState('');
  const [status, setStatus] = useState<DealerStatus>();
  const query = useDealersInfiniteQuery({ q, status: status && [status] });

  function clear() {
    setQ('');
    setStatus(undefined);
  }

  const list = useReturnToTop<FlatList<Dealer>>();
  return (
    <Screen
      title={t('common.tabs.dealers')}
      subtitle={t('review.dealers.subtitle')}
      actions={<SignOutButton />}
      scroll={false}
      toolbar={
        <>
          <SearchField
            label={t('review.dealers.search')}
            value={q}
            onSearch={setQ}
          />
          <ChipStrip>
            {mostSoughtFirst.map(each => (
              <Chip
                key={each}
                label={t(`labels.dealerStatus.${each}`)}
                selected={each === status}
                onPress={() => setStatus(each === status ? undefined : each)}
              />
            ))}
          </ChipStrip>
        </>
      }
    >
      <PagedList
        ref={list}
        query={query}
        renderItem={({ item }) => (
          <DealerCard
            dealer={item}
            badge={<StatusBadge status={item.status} />}
            note={formatPhone(item.phone)}
            onPress={() =>
              navigation.navigate('DealerDetail', { dealerId: item.id })
            }
          />
        )}
        empty={
          q || status ? (
            <EmptyState
              icon="search-outline"
              title={t('review.dealers.noMatchTitle')}
              message={t('review.dealers.noMatchDetail')}
              action={{ title: t('review.dealers.clear'), onPress: clear }}
            />
          ) : (
            <EmptyState
              icon="people-outline"
              title={t('review.dealers.emptyTitle')}
              message={t('review.dealers.emptyDetail')}
            />
          )
        }
      />
    </Screen>
  );
}
