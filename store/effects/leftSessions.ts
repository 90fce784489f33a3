import { defer, first, mergeMap, repeat } from 'rxjs';
import type { Effect } from './context';

const retryMs = 10_000;

const signOutCall = { method: 'POST', url: '/auth/signout' };

/**
 * Ends each signed-out session on the server, as soon as that can be reached.
 * The token waits in memory alone, since sign-out leaves none on the phone.
 */
export const endLeftSessions: Effect = ({ client, leftSessions }) =>
  leftSessions.pipe(
    mergeMap(authorization =>
      defer(() => client.sendAs(authorization, signOutCall)).pipe(
        repeat({ delay: retryMs }),
        first(({ error }) => !error || error.code === 'unauthenticated'),
      ),
    ),
  );
