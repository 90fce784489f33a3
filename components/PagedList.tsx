import { useMemo, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FlatList,
  type FlatListProps,
  type ListRenderItem,
  type ListRenderItemInfo,
} from 'react-native';
import type { Page } from '@chulgo/domain';
import { failureOf } from '../api/failure';
import { layout } from '../styles';
import { Banner } from './Banner';
import { failureMessage } from './failures';
import { listWindow } from './listWindow';
import { Placeholder } from './Placeholder';
import { QueryState, type Query } from './QueryState';
import { usePullToRefresh } from './usePullToRefresh';

/** What an RTK infinite query's hook returns. */
interface PagedQuery<Item> extends Query {
  currentData?: { pages: Page<Item>[] };
  isError: boolean;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): unknown;
}

interface Props<Item> extends Omit<FlatListProps<Item>, 'data'> {
  query: PagedQuery<Item>;
  /** Rows to show in place of the query's own. */
  items?: readonly Item[];
  renderItem: ListRenderItem<Item>;
  empty: ReactElement;
  ref?: Ref<FlatList<Item>>;
}

export function PagedList<Item extends { id: string }>({
  query,
  items,
  renderItem,
  empty,
  ...list
}: Props<Item>) {
  const pages = query.currentData?.pages;
  const rows = useMemo(
    () => items ?? (pages && distinctItems(pages)),
    [items, pages],
  );
  const refreshControl = usePullToRefresh(query.refetch);

  function loadMore() {
    if (query.hasNextPage && !query.isFetching && !query.isError) {
      query.fetchNextPage();
    }
  }

  return (
    <FlatList
      {...listWindow}
      data={rows}
      renderItem={row => <Row {...row} render={renderItem} />}
      tabIndex={0}
      contentContainerStyle={layout.page}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      onEndReached={loadMore}
      ListEmptyComponent={pages ? empty : <QueryState query={query} />}
      ListFooterComponent={pages && <ListEnd query={query} />}
      {...list}
    />
  );
}

/** Keeps a drawn row as it is while the list draws the rows below it. */
function Row<Item>({
  render,
  item,
  index,
  separators,
}: ListRenderItemInfo<Item> & { render: ListRenderItem<Item> }) {
  return useMemo(
    () => render({ item, index, separators }),
    [render, item, index, separators],
  );
}

/** A row that moved between two fetches can be on two pages. */
function distinctItems<Item extends { id: string }>(pages: Page<Item>[]) {
  const items = pages.flatMap(page => page.items);
  return [...new Map(items.map(item => [item.id, item])).values()];
}

/** Under a list's last row: the next page arriving, or why it did not. */
export function ListEnd({ query }: { query: PagedQuery<unknown> }) {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) {
    return <Placeholder cards={1} />;
  }
  // The Offline banner already speaks for a lost connection.
  return query.isError && failureOf(query.error).code !== 'offline' ? (
    <Banner
      tone="error"
      message={failureMessage(query.error)}
      action={{ title: t('common.retry'), onPress: query.refetch }}
    />
  ) : null;
}
