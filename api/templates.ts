import {
  limits,
  type BidTemplate,
  type Page,
  type TemplateInput,
  type TemplatePatch,
} from '@chulgo/domain';
import { api } from './base';
import { byCursor, pageCall } from './pages';

const templatesApi = api.injectEndpoints({
  endpoints: build => ({
    templates: build.infiniteQuery<Page<BidTemplate>, void, string>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam }) =>
        pageCall('/templates', pageParam, { limit: limits.pageMax }),
      providesTags: ['Templates'],
    }),
    createTemplate: build.mutation<BidTemplate, TemplateInput>({
      query: data => ({ method: 'POST', url: '/templates', data }),
      invalidatesTags: ['Templates'],
    }),
    updateTemplate: build.mutation<BidTemplate, TemplatePatch & { id: string }>(
      {
        query: ({ id, ...data }) => ({
          method: 'PATCH',
          url: `/templates/${id}`,
          data,
        }),
        invalidatesTags: ['Templates'],
      },
    ),
    deleteTemplate: build.mutation<void, string>({
      query: id => ({ method: 'DELETE', url: `/templates/${id}` }),
      invalidatesTags: ['Templates'],
    }),
  }),
});

export const {
  useTemplatesInfiniteQuery,
  useCreateTemplateMutation,
  useUpdateTemplateMutation,
  useDeleteTemplateMutation,
} = templatesApi;
