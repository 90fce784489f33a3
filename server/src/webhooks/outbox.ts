import { and, eq, exists, isNotNull, isNull, lte, sql } from 'drizzle-orm';
import { now } from '../db/clock';
import { prepared } from '../db/prepared';
import { partners, webhooks } from '../db/schema';
import { isAnyOf } from '../db/select';
import type { Transaction } from '../db/transaction';

export type Delivery = typeof webhooks.$inferSelect;

export const batchSize = 50;
export const answerSeconds = 10;
const leaseSeconds = answerSeconds + 5;

// Waits double from 2 seconds to 68 minutes, so these attempts span about three days.
const maxAttempts = 75;
const nextAttempt = sql`case when ${webhooks.attempts} + 1 < ${maxAttempts}
  then ${now} + make_interval(secs => 2 ^ least(${webhooks.attempts} + 1, 12)) end`;

const isDue = lte(webhooks.nextAttemptAt, now);

export const hasFailed = isNull(webhooks.nextAttemptAt);

const isListening = and(
  isNotNull(partners.webhookUrl),
  isNotNull(partners.keyHash),
);

export const selectPartnersWithWork = prepared(db =>
  db
    .select({ id: partners.id })
    .from(partners)
    .where(
      and(
        isListening,
        // `offset 0` keeps it one index lookup a partner, however long a backlog is.
        exists(
          sql`(select from ${webhooks} where ${webhooks.partnerId} = ${partners.id} and ${isDue} offset 0)`,
        ),
      ),
    ),
);

export const selectEndpoint = prepared(db =>
  db
    .select({
      url: sql<string>`${partners.webhookUrl}`,
      secret: partners.webhookSecret,
    })
    .from(partners)
    .where(and(eq(partners.id, sql.placeholder('partnerId')), isListening)),
);

/** Hides a batch from other servers for a while. If this one dies, the batch simply falls due again. */
export const leaseBatch = prepared(db => {
  const oldest = db
    .select({ id: webhooks.id })
    .from(webhooks)
    .where(and(eq(webhooks.partnerId, sql.placeholder('partnerId')), isDue))
    .orderBy(webhooks.nextAttemptAt)
    .limit(batchSize)
    .for('update', { skipLocked: true });
  return db
    .update(webhooks)
    .set({
      nextAttemptAt: sql`${now} + make_interval(secs => ${leaseSeconds})`,
    })
    .where(sql`${webhooks.id} = any(array${oldest})`)
    .returning();
});

export function settleBatch(
  tx: Transaction,
  delivered: string[],
  failed: string[],
) {
  return Promise.all([
    delivered.length > 0 &&
      tx.delete(webhooks).where(isAnyOf(webhooks.id, delivered)),
    failed.length > 0 &&
      tx
        .update(webhooks)
        .set({
          attempts: sql`${webhooks.attempts} + 1`,
          nextAttemptAt: nextAttempt,
        })
        .where(isAnyOf(webhooks.id, failed)),
  ]);
}

/** Starts afresh each webhook that has failed, whether or not its retries have run out. Gives their number. */
export async function replayWebhooks(
  tx: Transaction,
  partnerId?: string,
): Promise<number> {
  const { rowCount } = await tx
    .update(webhooks)
    .set({ attempts: 0, nextAttemptAt: now })
    .where(
      and(
        sql`${webhooks.attempts} > 0`,
        partnerId ? eq(webhooks.partnerId, partnerId) : undefined,
      ),
    );
  return rowCount ?? 0;
}
