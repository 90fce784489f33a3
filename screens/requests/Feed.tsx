import {
  memo,
  useCallback,
  useDeferredValue,
  useEffect,
  useState,
  type Ref,
} from 'react';
import {
  FlatList,
  type ListRenderItem,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import type { FeedRow } from '@chulgo/domain';
import { listWindow } from '../../components/listWindow';
import { usePullToRefresh } from '../../components/usePullToRefresh';
import { useReturnToTop } from '../../components/useReturnToTop';
import { loadFeed } from '../../store/feed/load';
import { selectFeedRows, selectFilter } from '../../store/feed/selectors';
import { returnedToTop, scrolledAway } from '../../store/feed/slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { layout } from '../../styles';
import { ArrivalsPill } from './ArrivalsPill';
import { EmptyFeed, FeedEnd, FeedStart } from './FeedStates';
import { RequestCard } from './RequestCard';

const topTolerance = 8;
const holdPosition = { minIndexForVisible: 0 };

const renderRow: ListRenderItem<FeedRow> = ({ item }) => (
  <RequestCard row={item} />
);

/** A list reports its end only once, so a report made during another load is kept for later. */
function useLoadMore() {
  const dispatch = useAppDispatch();
  const [wanted, setWanted] = useState(false);
  const isDue = useAppSelector(({ feed }) => wanted && !feed.load);
  useEffect(() => {
    if (isDue) {
      setWanted(false);
      void dispatch(loadFeed('more'));
    }
  }, [isDue, dispatch]);
  return () => setWanted(true);
}

/** New cards are drawn in the background, so a chip or a keystroke is answered first. */
function useRows() {
  const latest = useAppSelector(selectFeedRows);
  const deferred = useDeferredValue(latest);
  return deferred.length > 0 ? deferred : latest;
}

interface CardsProps {
  rows: FeedRow[];
  list: Ref<FlatList<FeedRow>>;
}

const Cards = memo(({ rows, list }: CardsProps) => {
  const dispatch = useAppDispatch();
  const scrolled = useAppSelector(({ feed }) => feed.scrolled);
  const refreshControl = usePullToRefresh(() => dispatch(loadFeed('refresh')));
  const loadMore = useLoadMore();

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const isAway = nativeEvent.contentOffset.y > topTolerance;
    if (isAway !== scrolled) {
      dispatch(isAway ? scrolledAway() : returnedToTop());
    }
  }

  return (
    <FlatList
      ref={list}
      testID="feed"
      tabIndex={0}
      data={rows}
      renderItem={renderRow}
      {...listWindow}
      // Each batch has a fixed cost, so a long scroll drops fewer frames with a few large ones.
      maxToRenderPerBatch={8}
      updateCellsBatchingPeriod={500}
      windowSize={7}
      maintainVisibleContentPosition={scrolled ? holdPosition : undefined}
      onScroll={onScroll}
      onEndReached={loadMore}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.grow, layout.gutter]}
      ListHeaderComponent={rows.length > 0 ? FeedStart : null}
      ListEmptyComponent={EmptyFeed}
      ListFooterComponent={rows.length > 0 ? FeedEnd : null}
    />
  );
});

export const Feed = memo(() => {
  const dispatch = useAppDispatch();
  const rows = useRows();
  const filter = useAppSelector(selectFilter);
  const list = useReturnToTop<FlatList<FeedRow>>();

  const goToTop = useCallback(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
    dispatch(returnedToTop());
  }, [dispatch, list]);
  useEffect(goToTop, [goToTop, filter]);

  return (
    <>
      <Cards rows={rows} list={list} />
      <ArrivalsPill onPress={goToTop} />
    </>
  );
});
