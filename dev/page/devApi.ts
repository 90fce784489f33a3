import {
  createApi,
  fetchBaseQuery,
  type FetchArgs,
} from '@reduxjs/toolkit/query/react';
import {
  limits,
  type Page,
  type PartnerBid,
  type PartnerRequest,
  type QuoteRequest,
  type RequestInput,
} from '@chulgo/domain';
import { sampleCustomer } from '../sample/requests';
import type { Mail } from '../mail';

export const asPartner = '/dev/as-partner';
const requests = `${asPartner}/partner/requests`;

export const live = { pollingInterval: 1500 };

export const devApi = createApi({
  baseQuery: fetchBaseQuery(),
  tagTypes: ['Market'],
  endpoints: build => {
    const read = <Result, Argument>(query: (argument: Argument) => string) =>
      build.query<Result, Argument>({ query, providesTags: ['Market'] });
    const write = <Result, Argument>(
      query: (argument: Argument) => FetchArgs,
    ) =>
      build.mutation<Result, Argument>({ query, invalidatesTags: ['Market'] });

    return {
      mails: read<Mail[], void>(() => '/dev/mails'),
      requests: read<QuoteRequest[], void>(() => '/dev/requests'),
      request: read<PartnerRequest, string>(id => `${requests}/${id}`),
      bids: read<Page<PartnerBid>, string>(
        id => `${requests}/${id}/bids?limit=${limits.pageMax}`,
      ),
      post: write<PartnerRequest, RequestInput>(body => ({
        method: 'POST',
        url: requests,
        body,
      })),
      withdraw: write((id: string) => ({
        method: 'DELETE',
        url: `${requests}/${id}`,
      })),
      select: write(({ id, requestId, revision }: PartnerBid) => ({
        method: 'POST',
        url: `${requests}/${requestId}/selection`,
        body: { bidId: id, revision, customer: sampleCustomer() },
      })),
      backOut: write((id: string) => ({
        method: 'POST',
        url: `${requests}/${id}/cancellation`,
        body: { reason: '사정이 생겨 구매를 미루게 되었습니다.' },
      })),
    };
  },
});
