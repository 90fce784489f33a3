import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';
import type { Client } from './client';
import type { Failure } from './failure';

const tagTypes = [
  'Me',
  'Request',
  'Bids',
  'Templates',
  'Deal',
  'Deals',
  'Metrics',
  'Inbox',
  'Review',
  'Failed',
] as const;

const sendThroughClient: BaseQueryFn<AxiosRequestConfig, unknown, Failure> = (
  call,
  { extra },
) =>
  // RTK Query has no way to type the thunks' extra argument.
  (extra as { client: Client }).client.send(call);

/** Each feature's file adds its endpoints to this. */
export const api = createApi({
  baseQuery: sendThroughClient,
  tagTypes,
  refetchOnMountOrArgChange: true,
  // By default one slow call, such as a photo, would hold back every refresh.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

/** Fetches again whatever is on show. */
export const refreshQueries = () => api.util.invalidateTags([...tagTypes]);

/** Tags for what never changes: it is fetched again only if it failed. */
export const onlyIfFailed = (_data: unknown, error: unknown) =>
  error ? (['Failed'] as const) : [];
