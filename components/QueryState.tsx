import { useTranslation } from 'react-i18next';
import { failureOf } from '../api/failure';
import { EmptyState } from './EmptyState';
import { failureMessage } from './failures';
import { Placeholder } from './Placeholder';

export interface Query {
  currentData?: unknown;
  error?: unknown;
  isFetching: boolean;
  refetch(): unknown;
}

/** Stands in for a query that has no data yet: placeholders, or its failure with Retry. */
export function QueryState({ query, cards }: { query: Query; cards?: number }) {
  const { t } = useTranslation();
  if (query.isFetching || !query.error) {
    return <Placeholder cards={cards} />;
  }
  const { code } = failureOf(query.error);
  return (
    <EmptyState
      icon={
        code === 'offline' ? 'cloud-offline-outline' : 'alert-circle-outline'
      }
      title={t('common.loadFailed')}
      message={failureMessage(query.error)}
      action={
        code === 'not_found'
          ? undefined
          : { title: t('common.retry'), onPress: query.refetch }
      }
    />
  );
}
