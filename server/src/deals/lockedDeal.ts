import { and, eq, getTableColumns } from 'drizzle-orm';
import { isFollowUpDue, isLive, kstDate } from '@chulgo/domain';
import { now } from '../db/clock';
import { deals } from '../db/schema';
import type { Transaction } from '../db/transaction';
import { found, Refusal } from '../http/refusal';
import { dealPhotoPaths } from './dealPhotoPaths';
import { isMyDeal } from './dealView';

/** Every change starts here, so changes to one deal take turns and none reaches a final deal. */
export async function lockLiveDeal(tx: Transaction, id: string) {
  const isThis = and(isMyDeal, eq(deals.id, id));
  // Two statements, so that the second sees the photos and the clock as they are after the wait.
  const [, rows] = await Promise.all([
    tx.select({ id: deals.id }).from(deals).where(isThis).for('no key update'),
    tx
      .select({ ...getTableColumns(deals), photoPaths: dealPhotoPaths, now })
      .from(deals)
      .where(isThis),
  ]);
  const { stage, ...deal } = found(rows);
  if (!isLive(stage)) {
    throw new Refusal('deal_final');
  }
  return { ...deal, stage, today: kstDate(deal.now) };
}

export type LockedDeal = Awaited<ReturnType<typeof lockLiveDeal>>;

type Changes = Partial<typeof deals.$inferInsert>;

/** Saves the dealer's changes, and that the deal was worked on. */
export function touch(tx: Transaction, { id }: LockedDeal, changes?: Changes) {
  return tx
    .update(deals)
    .set({ ...changes, touchedAt: now })
    .where(eq(deals.id, id));
}

/** A step forward is the follow-up that was due. */
export function followedUp({ followUpDate, today }: LockedDeal): Changes {
  return isFollowUpDue(followUpDate, today) ? { followUpDate: null } : {};
}
