import type { UnknownAction } from '@reduxjs/toolkit';
import { api } from '../api/base';
import { eraseAccounts } from './disk/accounts';
import { stored } from './disk/format';
import { accessLost, sessionExpired, signedOut } from './lifecycle';
import type { AppThunk, RootState } from './types';

/** Whether signing out would lose a draft, a tick, a call's record or a photo. */
export const selectHasUnsent = ({
  drafts,
  ticks,
  contacts,
  uploads,
}: RootState) =>
  drafts.length + ticks.queued.length + contacts.length + uploads.length > 0;

/** Removes what was read from the server, from memory and from the phone. */
export const clearServerData =
  (): AppThunk<Promise<void>> =>
  (dispatch, _getState, { cache }) => {
    dispatch(accessLost());
    dispatch(api.util.resetApiState());
    return cache.clear();
  };

const leave =
  (how: UnknownAction): AppThunk<Promise<unknown>> =>
  (dispatch, _getState, { client, device, disk }) => {
    client.setToken(null);
    dispatch(how);
    return Promise.all([
      device.secrets.clearToken().catch(console.warn),
      disk.remove(stored.me.key),
      dispatch(clearServerData()),
    ]);
  };

/** After a 401. Drafts, ticks and uploads stay, for the same account only. */
export const expireSession =
  (): AppThunk<Promise<unknown>> =>
  (dispatch, _getState, { sessionTurns }) =>
    sessionTurns(() => dispatch(leave(sessionExpired())));

/** Leaves nothing of the account on the phone. */
export const forgetSession =
  (): AppThunk<Promise<void>> =>
  (dispatch, _getState, { device, disk, sessionTurns }) =>
    sessionTurns(async () => {
      await dispatch(leave(signedOut()));
      await eraseAccounts(disk, device.files);
    });

/** Works offline too: the server is told when it can be reached, and is not waited for. */
export const signOut =
  (): AppThunk<Promise<void>> =>
  (dispatch, _getState, { client, leftSessions }) => {
    const authorization = client.authorization();
    if (authorization) {
      leftSessions.next(authorization);
    }
    return dispatch(forgetSession());
  };
