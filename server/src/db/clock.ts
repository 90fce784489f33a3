import { sql } from 'drizzle-orm';
import { requests } from './schema';
import { only } from './select';
import type { Transaction } from './transaction';

/**
 * The database's clock as this statement began. Unlike `now()`, it is read
 * after the locks that earlier statements waited for.
 */
export const now = sql`statement_timestamp()`.mapWith(requests.createdAt);

export async function readClock(tx: Transaction): Promise<string> {
  return only(await tx.select({ now }).from(sql`(select) as clock`)).now;
}
