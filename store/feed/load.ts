import { createAsyncThunk } from '@reduxjs/toolkit';
import { limits, type FeedRow } from '@chulgo/domain';
import type { Failure } from '../../api/failure';
import { fetchFeedPage } from '../../api/requests';
import type { Services } from '../types';
import { idsOf, viewOf } from './order';
import type { FeedState, Loaded, LoadKind, Reach } from './state';

const top: Reach = { place: -Infinity };

/** The rows that the dealer may have scrolled to. */
function rowsInUse({ filter, rows, reach, scrolled }: FeedState): FeedRow[] {
  const { matches, place } = viewOf(filter);
  return rows.filter(
    row => (reach ? place(row) <= reach.place : scrolled) && matches(row),
  );
}

/**
 * `more` reads the next page. `refresh` reads again from the top, as far down
 * as had been read, so the list never shrinks under someone who has scrolled.
 * A later load takes over from an earlier one.
 */
export const loadFeed = createAsyncThunk<
  Loaded,
  LoadKind,
  { state: { feed: FeedState }; extra: Services; rejectValue: Failure }
>(
  'feed/load',
  async (kind, { getState, extra, requestId, rejectWithValue }) => {
    const before = getState().feed;
    const { matches, place } = viewOf(before.filter);
    const start = kind === 'more' && before.reach?.cursor ? before.reach : top;

    function isShortOfShown(reach: Reach) {
      const { feed } = getState();
      return (
        feed.load?.id === requestId &&
        rowsInUse(feed).some(row => place(row) > reach.place)
      );
    }

    const rows: FeedRow[] = [];
    let reach = start;
    do {
      const isLong =
        rows.length > 0 || rowsInUse(before).length > limits.pageDefault;
      const { data, error } = await fetchFeedPage(extra.client, {
        ...before.filter,
        cursor: reach.cursor,
        limit: isLong ? limits.pageMax : limits.pageDefault,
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
    } while (isShortOfShown(reach));

    // A row that came by the stream after the call began is not gone, only too new for it.
    const listed = idsOf(rows);
    const gone = [...before.rows, ...before.waiting].filter(
      row =>
        matches(row) &&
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
