import type {
  ApplicationInput,
  DeleteAccountInput,
  EmailInput,
  LanguageInput,
  Me,
  Operator,
  PasswordInput,
  ProfileInput,
} from '@chulgo/domain';
import { api, onlyIfFailed } from './base';

export const accountApi = api.injectEndpoints({
  endpoints: build => ({
    operator: build.query<Operator, void>({
      query: () => ({ url: '/operator' }),
      providesTags: onlyIfFailed,
    }),
    me: build.query<Me, void>({
      query: () => ({ url: '/me' }),
      providesTags: ['Me'],
    }),
    submitApplication: build.mutation<Me, ApplicationInput>({
      query: data => ({ method: 'PUT', url: '/me/application', data }),
      invalidatesTags: ['Me'],
    }),
    changeEmail: build.mutation<Me, EmailInput>({
      query: data => ({ method: 'PUT', url: '/me/email', data }),
      invalidatesTags: ['Me'],
    }),
    updateProfile: build.mutation<Me, ProfileInput>({
      query: data => ({ method: 'PATCH', url: '/me/profile', data }),
      invalidatesTags: ['Me', 'Metrics'],
    }),
    setLanguage: build.mutation<Me, LanguageInput>({
      query: data => ({ method: 'PUT', url: '/me/language', data }),
      invalidatesTags: ['Me'],
    }),
    changePassword: build.mutation<void, PasswordInput>({
      query: data => ({ method: 'PUT', url: '/me/password', data }),
    }),
    deleteAccount: build.mutation<void, DeleteAccountInput>({
      query: data => ({ method: 'DELETE', url: '/me', data }),
    }),
  }),
});

export const {
  useOperatorQuery,
  useSubmitApplicationMutation,
  useChangeEmailMutation,
  useUpdateProfileMutation,
  useChangePasswordMutation,
  useDeleteAccountMutation,
} = accountApi;
