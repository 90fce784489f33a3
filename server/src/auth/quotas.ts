import { and, desc, eq, gt, sql } from 'drizzle-orm';
import { now } from '../db/clock';
import { prepared } from '../db/prepared';
import { attempts, type CodeUse } from '../db/schema';
import type { Transaction } from '../db/transaction';
import { Refusal } from '../http/refusal';
import { fingerprint } from './tokens';

/** At most `max` attempts in any stretch of `minutes`. */
export interface Quota {
  key: string;
  max: number;
  minutes: number;
}

const day = 24 * 60;

/** Each is kept for an e-mail address, whether or not it has an account. */
export const quotas = {
  wrongPasswords: (email: string, network: string): Quota => ({
    key: fingerprint('wrongPasswords', email, network),
    max: 10,
    minutes: 15,
  }),
  wrongPasswordsFromNewNetworks: (email: string): Quota => ({
    key: fingerprint('wrongPasswordsFromNewNetworks', email),
    max: 100,
    minutes: day,
  }),
  wrongCodes: (email: string, use: CodeUse): Quota => ({
    key: fingerprint('wrongCodes', email, use),
    max: 20,
    minutes: day,
  }),
  mailedCodes: (email: string, use: CodeUse): Quota => ({
    key: fingerprint('mailedCodes', email, use),
    max: 10,
    minutes: 15,
  }),
};

const selectBlocking = prepared(db =>
  db
    .select({
      seconds: sql<number>`ceil(extract(epoch from ${attempts.expiresAt} - ${now}))::integer`,
    })
    .from(attempts)
    .where(
      and(
        eq(attempts.key, sql.placeholder('key')),
        gt(attempts.expiresAt, now),
      ),
    )
    .orderBy(desc(attempts.expiresAt))
    .offset(sql.placeholder('allowed'))
    .limit(1),
);

/** Zero while the quota has room. */
export async function secondsUntilRoom(
  tx: Transaction,
  { key, max }: Quota,
): Promise<number> {
  const [blocking] = await selectBlocking(tx, { key, allowed: max - 1 });
  return blocking?.seconds ?? 0;
}

/** Exact on every server, as long as the address is locked. */
export async function requireRoom(
  tx: Transaction,
  ...needed: Quota[]
): Promise<void> {
  const retryAfterSeconds = Math.max(
    ...(await Promise.all(needed.map(quota => secondsUntilRoom(tx, quota)))),
  );
  if (retryAfterSeconds > 0) {
    throw new Refusal('rate_limited', { retryAfterSeconds });
  }
}

export function inMinutes(minutes: number) {
  return sql`${now} + make_interval(mins => ${minutes})`;
}

export function spend(tx: Transaction, ...spent: Quota[]) {
  return tx
    .insert(attempts)
    .values(
      spent.map(({ key, minutes }) => ({ key, expiresAt: inMinutes(minutes) })),
    );
}

export function refill(tx: Transaction, { key }: Quota) {
  return tx.delete(attempts).where(eq(attempts.key, key));
}
