import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { FetchFailure } from '../../components/FetchFailure';
import { Placeholder } from '../../components/Placeholder';
import { QueryState } from '../../components/QueryState';
import { selectOffline } from '../../store/connection';
import { loadFeed } from '../../store/feed/load';
import type { LoadKind } from '../../store/feed/state';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme';
import { useFilter } from './useFilter';

function LoadFailure({ of }: { of: LoadKind }) {
  const dispatch = useAppDispatch();
  const failure = useAppSelector(({ feed }) => feed.failure);
  return failure?.of === of ? (
    <FetchFailure
      query={{
        error: failure,
        isFetching: false,
        refetch: () => dispatch(loadFeed(of)),
      }}
      style={styles.spaced}
    />
  ) : null;
}

export function FeedStart() {
  return <LoadFailure of="refresh" />;
}

export function FeedEnd() {
  const isLoading = useAppSelector(({ feed }) => feed.load?.kind === 'more');
  return (
    <View style={styles.spaced}>
      {isLoading ? <Placeholder cards={1} /> : <LoadFailure of="more" />}
    </View>
  );
}

export function EmptyFeed() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isNarrowed, clear } = useFilter();
  const { reach, load, failure, rows } = useAppSelector(({ feed }) => feed);
  const offline = useAppSelector(selectOffline);

  if (isNarrowed && (reach || (offline && rows.length > 0))) {
    return (
      <EmptyState
        icon="funnel-outline"
        title={t('requests.noMatch')}
        message={t(
          offline ? 'requests.noMatchOffline' : 'requests.emptyDetail',
        )}
        action={{ title: t('requests.clearFilters'), onPress: clear }}
      />
    );
  }
  return reach ? (
    <EmptyState
      icon="pricetags-outline"
      title={t('requests.empty')}
      message={t('requests.emptyDetail')}
    />
  ) : (
    <QueryState
      query={{
        error: failure,
        isFetching: load !== null,
        refetch: () => dispatch(loadFeed('refresh')),
      }}
    />
  );
}

const styles = StyleSheet.create({ spaced: { marginBottom: spacing.sm } });
