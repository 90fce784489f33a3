import { createSlice, isAnyOf, original } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';
import type { Me } from '@chulgo/domain';
import { accountApi } from '../api/account';
import { sessionExpired, sessionOpened, signedOut } from './lifecycle';

interface SessionState {
  /** False until the launch has found out whether there is a session. */
  restored: boolean;
  me: Me | null;
  /** Whose drafts, ticks and uploads the store holds. It outlasts an expired session. */
  ownerId: string | null;
}

const initialState: SessionState = { restored: false, me: null, ownerId: null };

const { endpoints } = accountApi;
const answeredWithMe = isAnyOf(
  endpoints.me.matchFulfilled,
  endpoints.submitApplication.matchFulfilled,
  endpoints.changeEmail.matchFulfilled,
  endpoints.updateProfile.matchFulfilled,
);

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(sessionOpened, (_state, { payload: { me } }) => ({
        restored: true,
        me,
        ownerId: me.id,
      }))
      .addCase(sessionExpired, state => {
        state.me = null;
      })
      .addCase(signedOut, () => ({ ...initialState, restored: true }))
      .addMatcher(answeredWithMe, (state, { payload }) => {
        if (state.me?.id === payload.id) {
          // An unchanged account keeps its identity, so asking again renders nothing.
          state.me = copyWithStructuralSharing(original(state.me), payload);
        }
      }),
  selectors: {
    selectRestored: state => state.restored,
    selectMe: state => state.me,
    selectOwnerId: state => state.ownerId,
    selectSessionExpired: ({ me, ownerId }) => !me && ownerId !== null,
    /** The signed-in dealer's id while they may use the dealer's features. */
    selectApprovedDealerId: ({ me }) =>
      me?.role === 'dealer' && me.status === 'approved' ? me.id : null,
  },
});

export const {
  selectRestored,
  selectMe,
  selectOwnerId,
  selectSessionExpired,
  selectApprovedDealerId,
} = sessionSlice.selectors;
