import { eq, sql } from 'drizzle-orm';
import { prepared } from '../db/prepared';
import { knownNetworks } from '../db/schema';
import type { Transaction } from '../db/transaction';
import { fingerprint } from './tokens';

const key = sql.placeholder('key');

const insertNetwork = prepared(db =>
  db
    .insert(knownNetworks)
    .values({ key, accountId: sql.placeholder('accountId') })
    .onConflictDoNothing(),
);

const selectNetwork = prepared(db =>
  db
    .select({ key: knownNetworks.key })
    .from(knownNetworks)
    .where(eq(knownNetworks.key, key)),
);

export function rememberNetwork(
  tx: Transaction,
  accountId: string,
  network: string,
) {
  return insertNetwork(tx, { key: fingerprint(accountId, network), accountId });
}

/** Asks the database even when there is no account, so that both take as long. */
export async function isKnownNetwork(
  tx: Transaction,
  accountId: string | undefined,
  network: string,
): Promise<boolean> {
  const rows = await selectNetwork(tx, {
    key: fingerprint(accountId ?? '', network),
  });
  return rows.length > 0;
}
