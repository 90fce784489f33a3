import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useApplicationsInfiniteQuery } from '../../api/review';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { DealerCard } from './DealerCard';
import { SignOutButton } from './SignOutButton';
import { WaitingBadge } from './WaitingBadge';

// Reviewers have no stream.
const pollMs = 15_000;

export function ApplicationList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useApplicationsInfiniteQuery(undefined, {
    pollingInterval: useIsFocused() ? pollMs : 0,
  });
  return (
    <Screen
      title={t('common.tabs.applications')}
      subtitle={t('review.queue.subtitle')}
      actions={<SignOutButton />}
      scroll={false}
    >
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <DealerCard
            dealer={item}
            badge={<WaitingBadge since={item.submittedAt ?? item.createdAt} />}
            note={t(
              item.revision > 1
                ? 'review.queue.resubmitted'
                : 'review.queue.first',
            )}
            onPress={() =>
              navigation.navigate('ApplicationDetail', { dealerId: item.id })
            }
          />
        )}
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
