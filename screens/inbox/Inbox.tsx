import { useTranslation } from 'react-i18next';
import { useInboxInfiniteQuery } from '../../api/notifications';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { NoticeCard } from './NoticeCard';
import { useMarkAsRead } from './useMarkAsRead';

export function Inbox() {
  const { t } = useTranslation();
  const query = useInboxInfiniteQuery();
  const newIds = useMarkAsRead(query.data?.pages);
  return (
    <Screen
      title={t('inbox.title')}
      subtitle={t('inbox.subtitle')}
      scroll={false}
    >
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <NoticeCard notice={item} isNew={newIds.has(item.id)} />
        )}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('inbox.empty')}
            message={t('inbox.emptyDetail')}
          />
        }
      />
    </Screen>
  );
}
