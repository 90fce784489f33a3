import { lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { matchesFilter, type FeedFilter, type FeedRow } from '@chulgo/domain';

/** Arrivals never grow the feed past this, so its memory levels off. */
export const maxRows = 3_000;

/** Works a row's answer out once, since each arrival looks at every row again. */
function oncePerRow<Result>(compute: (row: FeedRow) => Result) {
  const results = new WeakMap<FeedRow, Result>();
  return (row: FeedRow): Result => {
    let result = results.get(row);
    if (result === undefined) {
      result = compute(row);
      results.set(row, result);
    }
    return result;
  };
}

export const deadlineOf = oncePerRow(row => Date.parse(row.deadline));
const ageOf = oncePerRow(row => -Date.parse(row.createdAt));

/** How a filter sees rows. A row's `place` is a number that grows down the list. */
export const viewOf = lruMemoize((filter: FeedFilter) => {
  const closing = filter.sort === 'closing';
  const place = closing ? deadlineOf : ageOf;
  const tieBreak = closing ? 1 : -1;
  return {
    place,
    matches: oncePerRow(row => matchesFilter(row, filter)),
    sorted: (rows: FeedRow[]) =>
      [...rows].sort(
        (a, b) => place(a) - place(b) || (a.id > b.id ? tieBreak : -tieBreak),
      ),
  };
});

/** One row for each id. A later one replaces an earlier one only if it differs, so its card is not drawn again. */
export function distinctRows(rows: FeedRow[]): FeedRow[] {
  const byId = new Map<string, FeedRow>();
  for (const row of rows) {
    if (!shallowEqual(byId.get(row.id), row)) {
      byId.set(row.id, row);
    }
  }
  return [...byId.values()];
}

export const idsOf = weakMapMemoize(
  (rows: FeedRow[]): ReadonlySet<string> => new Set(rows.map(row => row.id)),
);
