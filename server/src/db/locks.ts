import { sql } from 'drizzle-orm';
import { callerId } from './schema';
import type { Transaction } from './transaction';

/** Makes one caller's transactions on a subject take turns, so that a count checked in one still holds. */
export function takeTurn(tx: Transaction, subject: string) {
  return tx.execute(
    sql`select pg_advisory_xact_lock(hashtext(${subject}), hashtext(${callerId}::text))`,
  );
}
