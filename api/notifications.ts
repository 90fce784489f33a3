import type { Inbox, ReadInput } from '@chulgo/domain';
import { api } from './base';
import { byCursor, pageCall } from './pages';

const notificationsApi = api.injectEndpoints({
  endpoints: build => ({
    inbox: build.infiniteQuery<Inbox, void, string>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam }) => pageCall('/notifications', pageParam),
      providesTags: ['Inbox'],
    }),
    markRead: build.mutation<void, ReadInput>({
      query: data => ({ method: 'POST', url: '/notifications/read', data }),
      invalidatesTags: ['Inbox'],
    }),
  }),
});

export const { useInboxInfiniteQuery, useMarkReadMutation } = notificationsApi;
