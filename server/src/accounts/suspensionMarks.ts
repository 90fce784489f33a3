import { and, eq, sql } from 'drizzle-orm';
import { now } from '../db/clock';
import { accounts, suspensionMarks } from '../db/schema';
import type { Transaction } from '../db/transaction';

/** For a query on `accounts`: the hashes by which its dealer would be known again. */
const traits = sql`array(
  select encode(sha256(convert_to(trait, 'UTF8')), 'base64')
  from unnest(array[${accounts.email}, ${accounts.phone}, ${accounts.idCardHash}]) as trait
  where trait <> '')`;

export const bearsSuspensionMark = sql<boolean>`exists (
  select from ${suspensionMarks} where ${suspensionMarks.hash} = any(${traits}))`;

export function markIfSuspended(tx: Transaction, accountId: string) {
  return tx
    .insert(suspensionMarks)
    .select(
      tx
        .select({
          hash: sql`unnest(${traits})`.as('hash'),
          createdAt: sql`${now}`.as('created_at'),
        })
        .from(accounts)
        .where(
          and(eq(accounts.id, accountId), eq(accounts.status, 'suspended')),
        ),
    )
    .onConflictDoUpdate({
      target: suspensionMarks.hash,
      set: { createdAt: now },
    });
}
