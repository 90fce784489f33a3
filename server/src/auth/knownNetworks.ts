import { eq } from 'drizzle-orm';
import { knownNetworks } from '../db/schema';
import type { Transaction } from '../db/transaction';
import { fingerprint } from './tokens';

export function rememberNetwork(
  tx: Transaction,
  accountId: string,
  network: string,
) {
  return tx
    .insert(knownNetworks)
    .values({ key: fingerprint(accountId, network), accountId })
    .onConflictDoNothing();
}

/** Asks the database even when there is no account, so that both take as long. */
export async function isKnownNetwork(
  tx: Transaction,
  accountId: string | undefined,
  network: string,
): Promise<boolean> {
  const key = fingerprint(accountId ?? '', network);
  return (await tx.$count(knownNetworks, eq(knownNetworks.key, key))) > 0;
}
