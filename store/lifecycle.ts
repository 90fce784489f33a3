import { createAction } from '@reduxjs/toolkit';
import type { Me } from '@chulgo/domain';
import type { Unsent } from './disk/format';

/** A sign-in, or a launch with a session. `unsent` is what this account left on the phone. */
export const sessionOpened = createAction<{ me: Me; unsent: Unsent }>(
  'session/opened',
);

/** The server ended the session. Unsent work waits for the same account to return. */
export const sessionExpired = createAction('session/expired');

export const signedOut = createAction('session/signedOut');

/** Whatever was read from the server must leave the screen. */
export const accessLost = createAction('session/accessLost');
