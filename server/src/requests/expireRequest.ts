import { and, eq } from 'drizzle-orm';
import type { QuoteRequest } from '@chulgo/domain';
import { bids, requests } from '../db/schema';
import type { Transaction } from '../db/transaction';
import { notify } from '../notifications/notify';
import { queueWebhook } from '../webhooks/queueWebhook';

/** Ends a request, already locked, with no one chosen. */
export async function expireRequest(
  tx: Transaction,
  { id: requestId, brand, model }: Pick<QuoteRequest, 'id' | 'brand' | 'model'>,
): Promise<void> {
  const [lost] = await Promise.all([
    tx
      .update(bids)
      .set({ status: 'lost' })
      .where(and(eq(bids.requestId, requestId), eq(bids.status, 'submitted')))
      .returning({ accountId: bids.dealerId }),
    tx
      .update(requests)
      .set({ status: 'expired' })
      .where(eq(requests.id, requestId)),
    queueWebhook(tx, requestId, 'request.expired'),
  ]);
  await notify(
    tx,
    lost.map(({ accountId }) => ({
      accountId,
      type: 'selection',
      result: 'expired',
      requestId,
      brand,
      model,
    })),
  );
}
