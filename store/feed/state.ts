import type { FeedFilter, FeedRow } from '@chulgo/domain';
import type { Failure } from '../../api/failure';
import { distinctRows, idsOf, maxRows, viewOf } from './order';

/** How far down the filter's list the server has been read. */
export interface Reach {
  /** The last row's place, or `Infinity` at the end of the list. */
  place: number;
  /** Without one, reading on starts again from the top. */
  cursor?: string;
}

export type LoadKind = 'refresh' | 'more';

export interface FeedState {
  filter: FeedFilter;
  /** Every open request that the phone knows of, in the filter's order, matching or not. */
  rows: FeedRow[];
  /** While the list is scrolled, new rows wait here, so nothing moves under a thumb. */
  waiting: FeedRow[];
  scrolled: boolean;
  /** Requests that closed lately. A page that was already on its way may still list them. */
  closedIds: string[];
  /** `null` until the server has answered for this filter. */
  reach: Reach | null;
  load: { id: string; kind: LoadKind } | null;
  failure: (Failure & { of: LoadKind }) | null;
}

export const emptyFeed: FeedState = {
  filter: {},
  rows: [],
  waiting: [],
  scrolled: false,
  closedIds: [],
  reach: null,
  load: null,
  failure: null,
};

export function keepRows(
  feed: FeedState,
  keep: (row: FeedRow) => boolean,
): FeedState {
  const kept = (rows: FeedRow[]) =>
    rows.every(keep) ? rows : rows.filter(keep);
  return { ...feed, rows: kept(feed.rows), waiting: kept(feed.waiting) };
}

export function changeRow(
  feed: FeedState,
  id: string,
  change: Partial<FeedRow>,
): FeedState {
  const changed = (rows: FeedRow[]) =>
    rows.map(row => (row.id === id ? { ...row, ...change } : row));
  return { ...feed, rows: changed(feed.rows), waiting: changed(feed.waiting) };
}

/** Rows outside the filter go first, and then the end of the list. */
function trim(feed: FeedState): FeedState {
  if (feed.rows.length <= maxRows) {
    return feed;
  }
  const { matches, place } = viewOf(feed.filter);
  const matching = feed.rows.filter(matches);
  const firstCut = matching[maxRows];
  return {
    ...feed,
    rows: matching.slice(0, maxRows),
    reach:
      firstCut && feed.reach && place(firstCut) <= feed.reach.place
        ? { place: place(firstCut) }
        : feed.reach,
  };
}

function list(feed: FeedState, rows: FeedRow[]): FeedState {
  return {
    ...feed,
    rows: viewOf(feed.filter).sorted(distinctRows([...feed.rows, ...rows])),
  };
}

/** For when the list is at its top, where it can change freely. */
export function showWaiting(feed: FeedState): FeedState {
  return trim(list({ ...feed, scrolled: false, waiting: [] }, feed.waiting));
}

export function addArrivals(feed: FeedState, arrivals: FeedRow[]): FeedState {
  const listed = idsOf(feed.rows);
  const fresh = arrivals.filter(
    ({ id }) => !listed.has(id) && !feed.closedIds.includes(id),
  );
  const all = distinctRows([...feed.waiting, ...fresh]);
  const { matches, sorted } = viewOf(feed.filter);
  // One more than fit, so that `trim` finds where the list was cut.
  const waiting =
    all.length > maxRows
      ? sorted(all.filter(matches)).slice(0, maxRows + 1)
      : all;
  return feed.scrolled
    ? { ...feed, waiting }
    : showWaiting({ ...feed, waiting });
}

export interface Loaded {
  rows: FeedRow[];
  /** Known rows that the server no longer lists. */
  goneIds: string[];
  reach: Reach;
}

export function addLoaded(
  feed: FeedState,
  { rows, goneIds, reach }: Loaded,
): FeedState {
  const { place } = viewOf(feed.filter);
  const listed = idsOf(feed.rows);
  const waiting = idsOf(feed.waiting);
  const gone = new Set([...goneIds, ...feed.closedIds]);
  const shownUpTo =
    feed.load?.kind === 'more' ? -Infinity : feed.reach?.place ?? Infinity;
  const isArrival = (row: FeedRow) =>
    feed.scrolled &&
    !listed.has(row.id) &&
    (waiting.has(row.id) || place(row) <= shownUpTo);

  const merged = {
    ...list(
      feed,
      rows.filter(row => !isArrival(row)),
    ),
    waiting: distinctRows([...feed.waiting, ...rows.filter(isArrival)]),
    reach,
    load: null,
    failure: null,
  };
  return keepRows(merged, row => !gone.has(row.id));
}
