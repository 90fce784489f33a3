import type {
  Bid,
  BidInput,
  BidListQuery,
  BidWithRequest,
  Page,
  PreviousBid,
} from '@chulgo/domain';
import { api } from './base';
import { byCursor, pageCall, type ListFilter } from './pages';
import { requestsApi } from './requests';

const changedByBid = (requestId: string) =>
  [{ type: 'Request', id: requestId }, 'Bids', 'Metrics'] as const;

export const bidsApi = api.injectEndpoints({
  endpoints: build => ({
    bids: build.infiniteQuery<
      Page<BidWithRequest>,
      ListFilter<BidListQuery>,
      string
    >({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg, pageParam }) =>
        pageCall('/bids', pageParam, queryArg),
      providesTags: ['Bids'],
    }),
    previousBid: build.query<PreviousBid, string>({
      query: requestId => ({ url: `/requests/${requestId}/previous-bid` }),
      providesTags: ['Bids'],
    }),
    sendBid: build.mutation<Bid, { requestId: string; bid: BidInput }>({
      query: ({ requestId, bid }) => ({
        method: 'PUT',
        url: `/requests/${requestId}/bid`,
        data: bid,
      }),
      // Request detail shows the bid at once, even if fetching it again is slow.
      async onQueryStarted({ requestId }, { dispatch, queryFulfilled }) {
        const sent = await queryFulfilled.catch(() => null);
        if (sent) {
          dispatch(
            requestsApi.util.updateQueryData('request', requestId, request => {
              request.myBid = sent.data;
              request.myBidStatus = sent.data.status;
            }),
          );
        }
      },
      invalidatesTags: (_bid, _error, { requestId }) => changedByBid(requestId),
    }),
    withdrawBid: build.mutation<void, string>({
      query: requestId => ({
        method: 'DELETE',
        url: `/requests/${requestId}/bid`,
      }),
      invalidatesTags: (_none, _error, requestId) => changedByBid(requestId),
    }),
  }),
});

export const {
  useBidsInfiniteQuery,
  usePreviousBidQuery,
  useSendBidMutation,
  useWithdrawBidMutation,
} = bidsApi;
