import { and, eq, type SQL } from 'drizzle-orm';
import { liveStages } from '@chulgo/domain';
import { deals, requests } from '../db/schema';
import { isAnyOf } from '../db/select';
import type { Transaction } from '../db/transaction';
import { notify } from '../notifications/notify';
import { enterStage } from './enterStage';

const results = { customer: 'byCustomer', reviewer: 'byReviewer' } as const;

/** Cancels the live deals that match `which`, over their dealers' heads, and tells those dealers. Gives the deals' ids. */
export async function cancelLiveDeals(
  tx: Transaction,
  which: SQL,
  cancelledBy: keyof typeof results,
  cancelReason: string,
): Promise<string[]> {
  const live = await tx
    .select({
      id: deals.id,
      requestId: deals.requestId,
      dealerId: deals.dealerId,
      stage: deals.stage,
      brand: requests.brand,
      model: requests.model,
    })
    .from(deals)
    .innerJoin(requests, eq(requests.id, deals.requestId))
    .where(and(which, isAnyOf(deals.stage, liveStages)))
    .orderBy(deals.id)
    .for('no key update', { of: deals });

  await Promise.all(
    live.map(deal =>
      enterStage(tx, deal, { stage: 'cancelled', cancelReason, cancelledBy }),
    ),
  );
  await notify(
    tx,
    live.map(({ id, requestId, dealerId, brand, model }) => ({
      accountId: dealerId,
      type: 'dealCancelled',
      result: results[cancelledBy],
      dealId: id,
      requestId,
      brand,
      model,
      reason: cancelReason,
    })),
  );
  return live.map(deal => deal.id);
}
