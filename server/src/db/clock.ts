import { sql } from 'drizzle-orm';
import { periodStart, type Period } from '@chulgo/domain';
import { prepared } from './prepared';
import { requests } from './schema';
import { only } from './select';
import type { Transaction } from './transaction';

/**
 * The database's clock as this statement began. Unlike `now()`, it is read
 * after the locks that earlier statements waited for.
 */
export const now = sql`statement_timestamp()`.mapWith(requests.createdAt);

const selectClock = prepared(db =>
  db.select({ now }).from(sql`(select) as clock`),
);

export async function readClock(tx: Transaction): Promise<string> {
  return only(await selectClock(tx)).now;
}

export async function startOf(
  tx: Transaction,
  period: Period,
): Promise<string> {
  const start = periodStart(period, Date.parse(await readClock(tx)));
  return new Date(start).toISOString();
}
