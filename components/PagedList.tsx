import { useMemo, type ReactElement, type Ref } from 'react';
import {
  FlatList,
  View,
  type FlatListProps,
  type ListRenderItem,
  type ListRenderItemInfo,
} from 'react-native';
import type { Page } from '@chulgo/domain';
import { layout } from '../styles';
import { FetchFailure } from './FetchFailure';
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
  isFetchNextPageError: boolean;
  fetchNextPage(): unknown;
}

interface Props<Item>
  extends Omit<FlatListProps<Item>, 'data' | 'ListHeaderComponent'> {
  query: PagedQuery<Item>;
  /** Rows to show in place of the query's own. */
  items?: readonly Item[];
  renderItem: ListRenderItem<Item>;
  header?: ReactElement;
  empty: ReactElement;
  ref?: Ref<FlatList<Item>>;
}

export function PagedList<Item extends { id: string }>({
  query,
  items,
  renderItem,
  header,
  empty,
  ...list
}: Props<Item>) {
  const pages = query.currentData?.pages;
  const rows = useMemo(
    () => items ?? (pages && distinctItems(pages)),
    [items, pages],
  );
  const refreshControl = usePullToRefresh(query.refetch);

  const failure =
    pages && query.isError ? <FetchFailure query={query} /> : null;
  // It shows where the eye is: at the foot for a next page, and otherwise at the top.
  const [failureAbove, failureBelow] = query.isFetchNextPageError
    ? [null, failure]
    : [failure, null];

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
      ListHeaderComponent={
        (failureAbove || header) && (
          <View style={layout.stack}>
            {failureAbove}
            {header}
          </View>
        )
      }
      ListFooterComponent={
        query.isFetchingNextPage ? <Placeholder cards={1} /> : failureBelow
      }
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
