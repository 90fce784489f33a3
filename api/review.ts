import type {
  ApproveInput,
  Dealer,
  DealerFile,
  DealerListQuery,
  HistoryEntry,
  Page,
  ReasonInput,
  RejectInput,
} from '@chulgo/domain';
import { api } from './base';
import { byCursor, pageCall, type ListFilter } from './pages';

const reviewApi = api.injectEndpoints({
  endpoints: build => {
    function decision<Input, Result = Dealer>(action: string) {
      return build.mutation<Result, Input & { dealerId: string }>({
        query: ({ dealerId, ...data }) => ({
          method: 'POST',
          url: `/review/dealers/${dealerId}/${action}`,
          data,
        }),
        invalidatesTags: ['Review'],
      });
    }

    return {
      applications: build.infiniteQuery<Page<Dealer>, void, string>({
        infiniteQueryOptions: byCursor,
        query: ({ pageParam }) => pageCall('/review/applications', pageParam),
        providesTags: ['Review'],
      }),
      dealers: build.infiniteQuery<
        Page<Dealer>,
        ListFilter<DealerListQuery>,
        string
      >({
        infiniteQueryOptions: byCursor,
        query: ({ queryArg, pageParam }) =>
          pageCall('/review/dealers', pageParam, queryArg),
        providesTags: ['Review'],
      }),
      dealerFile: build.query<DealerFile, string>({
        query: dealerId => ({ url: `/review/dealers/${dealerId}` }),
        providesTags: ['Review'],
      }),
      dealerHistory: build.infiniteQuery<Page<HistoryEntry>, string, string>({
        infiniteQueryOptions: byCursor,
        query: ({ queryArg: dealerId, pageParam }) =>
          pageCall(`/review/dealers/${dealerId}/history`, pageParam),
        providesTags: ['Review'],
      }),
      approve: decision<ApproveInput>('approve'),
      reject: decision<RejectInput>('reject'),
      suspend: decision<ReasonInput>('suspend'),
      reinstate: decision<object>('reinstate'),
      cancelDeals: decision<ReasonInput, DealerFile>('cancel-deals'),
    };
  },
});

export const {
  useApplicationsInfiniteQuery,
  useDealersInfiniteQuery,
  useDealerFileQuery,
  useDealerHistoryInfiniteQuery,
  useApproveMutation,
  useRejectMutation,
  useSuspendMutation,
  useReinstateMutation,
  useCancelDealsMutation,
} = reviewApi;
