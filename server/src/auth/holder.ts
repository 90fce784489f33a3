import { eq, sql } from 'drizzle-orm';
import { hasEmail } from '../accounts/accountView';
import { prepared } from '../db/prepared';
import { accounts, passwords } from '../db/schema';
import type { Transaction } from '../db/transaction';

const address = sql.placeholder('email');

function holderQuery(db: Transaction) {
  return db
    .select({
      id: accounts.id,
      role: accounts.role,
      emailConfirmed: accounts.emailConfirmed,
      passwordHash: passwords.hash,
    })
    .from(accounts)
    .leftJoin(passwords, eq(passwords.accountId, accounts.id))
    .where(hasEmail(address));
}

export type Holder = Awaited<ReturnType<typeof holderQuery>>[number];

/** The account that holds an e-mail address, if any does. */
export const selectHolder = prepared(holderQuery);

const lockHolder = prepared(db =>
  holderQuery(db).for('no key update', { of: accounts }),
);

const waitForAddress = prepared(db =>
  db
    .select({ locked: sql`true` })
    .from(
      sql`pg_advisory_xact_lock(hashtext('address'), hashtext(${address}))`,
    ),
);

/** Makes all that counts guesses at an address, or changes its credentials, take turns. Gives its holder, locked too. */
export async function lockAddress(
  tx: Transaction,
  email: string,
): Promise<Holder | undefined> {
  const [, [holder]] = await Promise.all([
    waitForAddress(tx, { email }),
    lockHolder(tx, { email }),
  ]);
  return holder;
}
