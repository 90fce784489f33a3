import type {
  Dealer,
  DealerFile,
  DealerListQuery,
  HistoryEntry,
  Page,
} from '@chulgo/domain';
import { api } from './base';
import { byCursor, pageCall, type ListFilter } from './pages';

const decisionRoutes = {
  approve: { path: 'approve', namesRevision: true },
  reject: { path: 'reject', namesRevision: true },
  suspend: { path: 'suspend', namesRevision: false },
  reinstate: { path: 'reinstate', namesRevision: false },
  cancelDeals: { path: 'cancel-deals', namesRevision: false },
};

export type Decision = keyof typeof decisionRoutes;

interface DecisionInput {
  decision: Decision;
  dealerId: string;
  revision: number;
  reason?: string;
}

const reviewApi = api.injectEndpoints({
  endpoints: build => ({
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
      // A decision must not start from a copy that an earlier visit left.
      keepUnusedDataFor: 0,
      providesTags: ['Review'],
    }),
    dealerHistory: build.infiniteQuery<Page<HistoryEntry>, string, string>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg: dealerId, pageParam }) =>
        pageCall(`/review/dealers/${dealerId}/history`, pageParam),
      providesTags: ['Review'],
    }),
    decide: build.mutation<Dealer, DecisionInput>({
      query: ({ decision, dealerId, revision, reason }) => {
        const { path, namesRevision } = decisionRoutes[decision];
        return {
          method: 'POST',
          url: `/review/dealers/${dealerId}/${path}`,
          data: namesRevision ? { revision, reason } : { reason },
        };
      },
      invalidatesTags: ['Review'],
    }),
  }),
});

export const {
  useApplicationsInfiniteQuery,
  useDealersInfiniteQuery,
  useDealerFileQuery,
  useDealerHistoryInfiniteQuery,
  useDecideMutation,
} = reviewApi;
