import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { RootState } from '../types';
import { viewOf } from './order';

export const selectFilter = ({ feed }: RootState) => feed.filter;

const selectReachPlace = ({ feed, connection }: RootState) =>
  connection.offline ? Infinity : feed.reach?.place ?? Infinity;

/**
 * Rows past what has been read stay hidden, since others may lie between them.
 * With no answer to go by, every known row that matches is shown.
 */
function selectorOfShown(list: 'rows' | 'waiting') {
  return createSelector(
    [({ feed }: RootState) => feed[list], selectFilter, selectReachPlace],
    (rows, filter, reachPlace) => {
      const { matches, place } = viewOf(filter);
      return rows.filter(row => place(row) <= reachPlace && matches(row));
    },
    {
      memoize: lruMemoize,
      memoizeOptions: { resultEqualityCheck: shallowEqual },
    },
  );
}

export const selectFeedRows = selectorOfShown('rows');
export const selectWaitingRows = selectorOfShown('waiting');

/** The first request under the dealer's filter, other than this one, that they have not bid on. */
export function selectNextUnbid(state: RootState, exceptId: string) {
  return [selectFeedRows, selectWaitingRows]
    .map(select =>
      select(state).find(
        row => row.id !== exceptId && row.myBidStatus === null,
      ),
    )
    .find(Boolean);
}
