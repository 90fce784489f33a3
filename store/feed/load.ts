import { createAsyncThunk } from '@reduxjs/toolkit';
import { limits, type FeedRow } from '@chulgo/domain';
import type { Failure } from '../../api/failure';
import { fetchFeedPage } from '../../api/requests';
import type { Services } from '../types';
import { idsOf, viewOf } from './order';
import type { FeedState, Loaded, Reach } from './state';

/**
 * `more` reads the next page. `refresh` reads again from the top, as far down
 * as had been read, so the list never shrinks under someone who has scrolled.
 * A later load takes over from an earlier one.
 */
export const loadFeed = createAsyncThunk<
  Loaded,
  'refresh' | 'more',
  { state: { feed: FeedState }; extra: Services; rejectValue: Failure }
>(
  'feed/load',
  async (kind, { getState, extra, requestId, rejectWithValue }) => {
    const before = getState().feed;
    const { matches, place } = viewOf(before.filter);
    const known = [...before.rows, ...before.waiting].filter(matches);
    const readUpTo = before.reach?.place ?? -Infinity;
    const start: Reach =
      kind === 'more' && before.reach?.cursor
        ? before.reach
        : { place: -Infinity };
    const isLong = before.reach && known.length > limits.pageDefault;
    const limit = isLong ? limits.pageMax : limits.pageDefault;

    const rows: FeedRow[] = [];
    let reach = start;
    do {
      const { data, error } = await fetchFeedPage(extra.client, {
        ...before.filter,
        cursor: reach.cursor,
        limit,
      });
      if (error) {
        return rejectWithValue(error);
      }
      rows.push(...data.items);
      const last = data.items.at(-1);
      reach =
        last && data.nextCursor
          ? { place: place(last), cursor: data.nextCursor }
          : { place: Infinity };
    } while (
      reach.place < lastShown(known.map(place), readUpTo) &&
      getState().feed.load?.id === requestId
    );

    // Only rows known before the call can be missed by it: later ones came by the stream.
    const listed = idsOf(rows);
    const gone = known.filter(
      row =>
        !listed.has(row.id) &&
        place(row) > start.place &&
        place(row) < reach.place,
    );
    return { rows, goneIds: gone.map(row => row.id), reach };
  },
  {
    condition(kind, { getState }) {
      const { load, reach } = getState().feed;
      return (
        kind === 'refresh' ||
        (!load && reach !== null && reach.place < Infinity)
      );
    },
  },
);

function lastShown(places: number[], readUpTo: number): number {
  return places.reduce(
    (last, place) => (place <= readUpTo ? Math.max(last, place) : last),
    -Infinity,
  );
}
