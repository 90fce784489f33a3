import { and, eq, ne } from 'drizzle-orm';
import type { Session } from '@chulgo/domain';
import { hasId, meColumns } from '../accounts/accountView';
import type { Caller } from '../db/caller';
import { accounts, sessions } from '../db/schema';
import { only } from '../db/select';
import type { Transaction } from '../db/transaction';
import { publish } from '../events/publish';
import { rememberNetwork } from './knownNetworks';
import { hashToken, newToken } from './tokens';

export async function openSession(
  tx: Transaction,
  accountId: string,
  network: string,
): Promise<Session> {
  const token = newToken('session');
  const [rows] = await Promise.all([
    tx.select(meColumns).from(accounts).where(hasId(accountId)),
    tx.insert(sessions).values({ accountId, tokenHash: hashToken(token) }),
    rememberNetwork(tx, accountId, network),
  ]);
  return { token, me: only(rows) };
}

/** Ends all of the account's sessions, or `just` one, or all `except` one, and closes their streams. */
export async function endSessions(
  tx: Transaction,
  accountId: string,
  { just, except }: { just?: Caller; except?: Caller } = {},
): Promise<void> {
  await Promise.all([
    tx
      .delete(sessions)
      .where(
        and(
          eq(sessions.accountId, accountId),
          just && eq(sessions.tokenHash, just.tokenHash),
          except && ne(sessions.tokenHash, except.tokenHash),
        ),
      ),
    publish(tx, { type: 'accessChanged', accountId }),
  ]);
}
