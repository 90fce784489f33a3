import { eq, sql } from 'drizzle-orm';
import { hasEmail } from '../accounts/accountView';
import { accounts, passwords } from '../db/schema';
import type { Transaction } from '../db/transaction';

/** The account that holds an e-mail address, if any does. */
export function selectHolder(tx: Transaction, email: string) {
  return tx
    .select({
      id: accounts.id,
      role: accounts.role,
      emailConfirmed: accounts.emailConfirmed,
      passwordHash: passwords.hash,
    })
    .from(accounts)
    .leftJoin(passwords, eq(passwords.accountId, accounts.id))
    .where(hasEmail(email));
}

export type Holder = Awaited<ReturnType<typeof selectHolder>>[number];

/** Makes all that counts guesses at an address, or changes its credentials, take turns. Gives its holder, locked too. */
export async function lockAddress(
  tx: Transaction,
  email: string,
): Promise<Holder | undefined> {
  const [, [holder]] = await Promise.all([
    tx.execute(
      sql`select pg_advisory_xact_lock(hashtext('address'), hashtext(${email}))`,
    ),
    selectHolder(tx, email).for('no key update', { of: accounts }),
  ]);
  return holder;
}
