import {
  createSlice,
  original,
  type Draft,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { FeedFilter, FeedRow } from '@chulgo/domain';
import { bidsApi } from '../../api/bids';
import { failureOf } from '../../api/failure';
import { requestsApi } from '../../api/requests';
import { accessLost } from '../lifecycle';
import { loadFeed } from './load';
import { deadlineOf } from './order';
import {
  addArrivals,
  addLoaded,
  changeRow,
  emptyFeed,
  keepRows,
  showWaiting,
  type FeedState,
} from './state';

const closedIdsKept = 200;

/** Reading thousands of rows through Immer's drafts would cost a frame at each arrival. */
const plain = (draft: Draft<FeedState>): FeedState => original(draft) ?? draft;

function close(feed: FeedState, id: string): FeedState {
  return {
    ...keepRows(feed, row => row.id !== id),
    closedIds: [...feed.closedIds, id].slice(-closedIdsKept),
  };
}

const { request } = requestsApi.endpoints;
const { sendBid, withdrawBid } = bidsApi.endpoints;

export const feedSlice = createSlice({
  name: 'feed',
  initialState: emptyFeed,
  reducers: {
    filterChanged: (feed, { payload: filter }: PayloadAction<FeedFilter>) =>
      showWaiting({
        ...plain(feed),
        filter,
        reach: null,
        load: null,
        failure: null,
      }),
    requestsArrived: (feed, { payload }: PayloadAction<FeedRow[]>) =>
      addArrivals(plain(feed), payload),
    requestClosed: (feed, { payload: id }: PayloadAction<string>) =>
      close(plain(feed), id),
    timeReached: (feed, { payload: now }: PayloadAction<number>) =>
      keepRows(plain(feed), row => now < deadlineOf(row)),
    scrolledAway: feed => ({ ...plain(feed), scrolled: true }),
    returnedToTop: feed => showWaiting(plain(feed)),
  },
  extraReducers: builder =>
    builder
      .addCase(accessLost, feed => ({
        ...emptyFeed,
        filter: plain(feed).filter,
      }))
      .addCase(loadFeed.pending, (feed, { meta }) => ({
        ...plain(feed),
        load: { id: meta.requestId, kind: meta.arg },
      }))
      .addCase(loadFeed.fulfilled, (feed, { meta, payload }) =>
        feed.load?.id === meta.requestId
          ? addLoaded(plain(feed), payload)
          : feed,
      )
      .addCase(loadFeed.rejected, (feed, { meta, payload }) =>
        feed.load?.id === meta.requestId
          ? {
              ...plain(feed),
              load: null,
              failure: { ...failureOf(payload), of: meta.arg },
            }
          : feed,
      )
      .addMatcher(request.matchFulfilled, (feed, { payload }) => {
        const { id, status, bidCount, myBidStatus } = payload;
        return status === 'open'
          ? changeRow(plain(feed), id, { bidCount, myBidStatus })
          : close(plain(feed), id);
      })
      .addMatcher(request.matchRejected, (feed, { meta, payload }) =>
        payload?.code === 'not_found'
          ? close(plain(feed), meta.arg.originalArgs)
          : feed,
      )
      .addMatcher(sendBid.matchFulfilled, (feed, { payload }) =>
        changeRow(plain(feed), payload.requestId, {
          myBidStatus: payload.status,
        }),
      )
      .addMatcher(withdrawBid.matchFulfilled, (feed, { meta }) =>
        changeRow(plain(feed), meta.arg.originalArgs, {
          myBidStatus: 'withdrawn',
        }),
      ),
});

export const {
  filterChanged,
  requestsArrived,
  requestClosed,
  timeReached,
  scrolledAway,
  returnedToTop,
} = feedSlice.actions;
