import type { Metrics, Period } from '@chulgo/domain';
import { api } from './base';

const metricsApi = api.injectEndpoints({
  endpoints: build => ({
    metrics: build.query<Metrics, Period>({
      query: period => ({ url: '/metrics', params: { period } }),
      providesTags: ['Metrics'],
    }),
  }),
});

export const { useMetricsQuery } = metricsApi;
