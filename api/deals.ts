import type { AxiosRequestConfig } from 'axios';
import {
  mediaIdOf,
  type ChecklistItem,
  type ContactInput,
  type Deal,
  type DealCounts,
  type DealListQuery,
  type DealPatch,
  type DealSummary,
  type NoteInput,
  type Page,
  type StageInput,
} from '@chulgo/domain';
import { api } from './base';
import { byCursor, pageCall, type ListFilter } from './pages';

/** A deal's key among the queries, and so among the copies on the phone. */
export const dealKey = (id: string) => `deal("${id}")`;

const dealReads = api.injectEndpoints({
  endpoints: build => ({
    deals: build.infiniteQuery<
      Page<DealSummary>,
      ListFilter<DealListQuery>,
      string
    >({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg, pageParam }) =>
        pageCall('/deals', pageParam, queryArg),
      providesTags: ['Deals'],
    }),
    dealCounts: build.query<DealCounts, void>({
      query: () => ({ url: '/deals/counts' }),
      providesTags: ['Deals'],
    }),
    deal: build.query<Deal, string>({
      query: id => ({ url: `/deals/${id}` }),
      serializeQueryArgs: ({ queryArgs }) => dealKey(queryArgs),
      providesTags: (_deal, _error, id) => [{ type: 'Deal', id }],
    }),
  }),
});

export const dealsApi = dealReads.injectEndpoints({
  endpoints: build => {
    /** Every change is answered with the whole deal, which replaces the one on show. */
    function change<Input>(
      query: (input: Input & { dealId: string }) => AxiosRequestConfig,
    ) {
      return build.mutation<Deal, Input & { dealId: string }>({
        query,
        invalidatesTags: (deal, _error, { dealId }) =>
          deal ? ['Deals', 'Metrics'] : ['Deals', { type: 'Deal', id: dealId }],
        async onQueryStarted({ dealId }, { dispatch, queryFulfilled }) {
          const answer = await queryFulfilled.catch(() => null);
          if (answer) {
            dispatch(
              dealReads.util.upsertQueryEntries(
                [{ endpointName: 'deal', arg: dealId, value: answer.data }],
                { ignoreEarlierFetches: true },
              ),
            );
          }
        },
      });
    }

    return {
      updateDeal: change<DealPatch>(({ dealId, ...data }) => ({
        method: 'PATCH',
        url: `/deals/${dealId}`,
        data,
      })),
      changeStage: change<StageInput>(({ dealId, ...data }) => ({
        method: 'PATCH',
        url: `/deals/${dealId}/stage`,
        data,
      })),
      setTick: change<ChecklistItem>(({ dealId, type, done }) => ({
        method: 'PUT',
        url: `/deals/${dealId}/checklist/${type}`,
        data: { done },
      })),
      attachPhoto: change<{ path: string }>(({ dealId, path }) => ({
        method: 'PUT',
        url: `/deals/${dealId}/photos/${mediaIdOf(path)}`,
      })),
      removePhoto: change<{ path: string }>(({ dealId, path }) => ({
        method: 'DELETE',
        url: `/deals/${dealId}/photos/${mediaIdOf(path)}`,
      })),
      addNote: change<NoteInput>(({ dealId, ...data }) => ({
        method: 'POST',
        url: `/deals/${dealId}/notes`,
        data,
      })),
      logContact: change<ContactInput>(({ dealId, ...data }) => ({
        method: 'POST',
        url: `/deals/${dealId}/contacts`,
        data,
      })),
    };
  },
});

export const {
  useDealsInfiniteQuery,
  useDealCountsQuery,
  useDealQuery,
  useUpdateDealMutation,
  useRemovePhotoMutation,
  useAddNoteMutation,
} = dealsApi;
