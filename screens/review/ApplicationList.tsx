import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';
import type { Dealer } from '@chulgo/domain';
import { useApplicationsInfiniteQuery } from '../../api/review';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useReturnToTop } from '../../components/useReturnToTop';
import { DealerCard } from './DealerCard';
import { SignOutButton } from './SignOutButton';
import { WaitingBadge } from './WaitingBadge';

// Reviewers have no stream.
const pollMs = 15_000;

function ApplicationCard({ dealer }: { dealer: Dealer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <DealerCard
      dealer={dealer}
      badge={<WaitingBadge since={dealer.submittedAt ?? dealer.createdAt} />}
      note={t(
        dealer.revision > 1 ? 'review.queue.resubmitted' : 'review.queue.first',
      )}
      onPress={() =>
        navigation.navigate('ApplicationDetail', { dealerId: dealer.id })
      }
    />
  );
}

// The screen renders whenever it gains or loses the focus, and its rows need not.
const renderApplication = ({ item }: { item: Dealer }) => (
  <ApplicationCard dealer={item} />
);

export function ApplicationList() {
  const { t } = useTranslation();
  const query = useApplicationsInfiniteQuery(undefined, {
    pollingInterval: useIsFocused() ? pollMs : 0,
  });
  const list = useReturnToTop<FlatList<Dealer>>();
  return (
    <Screen
      title={t('common.tabs.applications')}
      subtitle={t('review.queue.subtitle')}
      actions={<SignOutButton />}
      scroll={false}
    >
      <PagedList
        ref={list}
        query={query}
        renderItem={renderApplication}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            title={t('review.queue.emptyTitle')}
            message={t('review.queue.emptyDetail')}
          />
        }
      />
    </Screen>
  );
}
