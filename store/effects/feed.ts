import {
  asyncScheduler,
  concat,
  defer,
  filter,
  interval,
  map,
  merge,
  skip,
  tap,
  throttleTime,
} from 'rxjs';
import { feedRowSchema, type FeedRow } from '@chulgo/domain';
import { serverNow } from '../../api/clock';
import { listOf, maxListLength } from '../disk/format';
import { firstThatFit } from '../disk/json';
import { loadFeed } from '../feed/load';
import { deadlineOf, distinctRows } from '../feed/order';
import { selectFeedRows, selectFilter } from '../feed/selectors';
import { requestsArrived, timeReached } from '../feed/slice';
import { selectApprovedDealerId } from '../session';
import type { RootState } from '../types';
import { reconnections } from './connection';
import { whileSet, type Effect } from './context';

const cacheName = 'feed';
const storedRowsSchema = listOf(feedRowSchema);
const storedRows = 200;
const saveEveryMs = 1_000;
const deadlineCheckMs = 500;

const isOpenAt = (now: number) => (row: FeedRow) => now < deadlineOf(row);

/** The top of the list, and then other rows, which serve another filter offline. */
function rowsToStore(state: RootState): FeedRow[] {
  const rows = [selectFeedRows(state), state.feed.rows].flatMap(list =>
    list.slice(0, storedRows),
  );
  return firstThatFit(distinctRows(rows).slice(0, storedRows), maxListLength);
}

/** Opens the feed from the phone, loads it for each filter, and drops rows at their deadline. */
export const keepFeed: Effect = context => {
  const { cache, dispatch, getState, watch } = context;

  const restore = (dealerId: string) =>
    defer(() => cache.read(dealerId, cacheName, storedRowsSchema)).pipe(
      tap((rows = []) =>
        dispatch(requestsArrived(rows.filter(isOpenAt(serverNow())))),
      ),
    );

  const save = (dealerId: string) =>
    watch(state => state.feed.rows).pipe(
      skip(1),
      throttleTime(saveEveryMs, asyncScheduler, { trailing: true }),
      tap(() => cache.write(dealerId, cacheName, rowsToStore(getState()))),
    );

  const load = merge(watch(selectFilter), reconnections(context)).pipe(
    tap(() => dispatch(loadFeed('refresh'))),
  );

  const expire = interval(deadlineCheckMs).pipe(
    map(serverNow),
    filter(now => {
      const { rows, waiting } = getState().feed;
      return ![rows, waiting].every(list => list.every(isOpenAt(now)));
    }),
    tap(now => dispatch(timeReached(now))),
  );

  return watch(selectApprovedDealerId).pipe(
    whileSet(dealerId =>
      concat(restore(dealerId), merge(save(dealerId), load, expire)),
    ),
  );
};
