import type {
  CodeInput,
  CodeRequired,
  ConfirmInput,
  ResetInput,
  Session,
  SignInInput,
  SignUpInput,
} from '@chulgo/domain';
import { api } from './base';

export const authApi = api.injectEndpoints({
  endpoints: build => ({
    signUp: build.mutation<Session, SignUpInput>({
      query: data => ({ method: 'POST', url: '/auth/signup', data }),
    }),
    signIn: build.mutation<Session | CodeRequired, SignInInput>({
      query: data => ({ method: 'POST', url: '/auth/signin', data }),
    }),
    requestCode: build.mutation<void, CodeInput>({
      query: data => ({ method: 'POST', url: '/auth/code', data }),
    }),
    confirmEmail: build.mutation<void, ConfirmInput>({
      query: data => ({ method: 'POST', url: '/auth/confirm', data }),
      invalidatesTags: ['Me'],
    }),
    resetPassword: build.mutation<void, ResetInput>({
      query: data => ({ method: 'POST', url: '/auth/reset', data }),
    }),
    signOutOthers: build.mutation<void, void>({
      query: () => ({ method: 'POST', url: '/auth/signout-others' }),
    }),
  }),
});

export const {
  useSignUpMutation,
  useSignInMutation,
  useRequestCodeMutation,
  useConfirmEmailMutation,
  useResetPasswordMutation,
  useSignOutOthersMutation,
} = authApi;
