import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { failureOf } from '../api/failure';
import { Banner } from './Banner';
import { failureMessage } from './failures';
import type { Query } from './QueryState';

interface Props extends Pick<ViewProps, 'style'> {
  query: Query;
}

/** Stands beside data that is on show, when fetching newer or more of it has failed. */
export function FetchFailure({ query, style }: Props) {
  const { t } = useTranslation();
  // The Offline banner already speaks for a lost connection.
  const hasFailed =
    query.error &&
    !query.isFetching &&
    failureOf(query.error).code !== 'offline';
  return hasFailed ? (
    <View style={style}>
      <Banner
        tone="error"
        message={failureMessage(query.error)}
        action={{ title: t('common.retry'), onPress: query.refetch }}
      />
    </View>
  ) : null;
}
