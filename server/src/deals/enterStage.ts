import { eq } from 'drizzle-orm';
import type { Deal } from '@chulgo/domain';
import { now } from '../db/clock';
import { deals, timelineEntries } from '../db/schema';
import type { Transaction } from '../db/transaction';
import { queueStageWebhook } from './stageWebhook';

type Arrival = Pick<Deal, 'stage'> &
  Partial<Pick<Deal, 'cancelReason' | 'cancelledBy'>>;

/** Moves a deal whose row is locked, notes it in the timeline and tells the partner. */
export async function enterStage(
  tx: Transaction,
  deal: Pick<Deal, 'id' | 'requestId' | 'stage'>,
  { stage, cancelReason = null, cancelledBy = null }: Arrival,
): Promise<void> {
  const move = { dealId: deal.id, from: deal.stage, to: stage };
  await Promise.all([
    tx
      .update(deals)
      .set({ stage, cancelReason, cancelledBy, stageChangedAt: now })
      .where(eq(deals.id, deal.id)),
    tx
      .insert(timelineEntries)
      .values({ ...move, kind: 'stage', createdAt: now }),
    queueStageWebhook(tx, deal.requestId, {
      ...move,
      cancelReason,
      cancelledBy,
    }),
  ]);
}
