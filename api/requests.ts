import type { FeedQuery, FeedRow, Page, RequestDetail } from '@chulgo/domain';
import { api } from './base';
import type { Client } from './client';

export const requestsApi = api.injectEndpoints({
  endpoints: build => ({
    request: build.query<RequestDetail, string>({
      query: id => ({ url: `/requests/${id}` }),
      providesTags: (_request, _error, id) => [{ type: 'Request', id }],
    }),
  }),
});

export const { useRequestQuery } = requestsApi;

/** The feed is not a cached query, because its pages merge with the stream: see `store/feed`. */
export function fetchFeedPage(client: Client, params: FeedQuery) {
  return client.send<Page<FeedRow>>({ url: '/requests', params });
}
