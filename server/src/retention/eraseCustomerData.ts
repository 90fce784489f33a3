import { and, eq, isNotNull, type SQL } from 'drizzle-orm';
import {
  deals,
  media,
  notifications,
  requests,
  timelineEntries,
} from '../db/schema';
import { isAnyOf } from '../db/select';
import type { Transaction } from '../db/transaction';
import { eraseMedia } from '../media/eraseMedia';

/**
 * Erases from deals all that could name their customers, in a `system`
 * transaction. Stages, dates and amounts stay, so no figure changes.
 */
export async function eraseCustomerData(
  tx: Transaction,
  ...conditions: [SQL, ...SQL[]]
): Promise<void> {
  const erased = await tx
    .update(deals)
    .set({
      customerName: null,
      customerPhone: null,
      customerInitial: '',
      customerSearchText: '',
      consultNotes: '',
      cancelReason: null,
    })
    .where(and(...conditions))
    .returning({ id: deals.id, requestId: deals.requestId });
  const ids = erased.map(deal => deal.id);
  const isOnTimeline = isAnyOf(timelineEntries.dealId, ids);
  await Promise.all([
    tx
      .delete(timelineEntries)
      .where(and(isOnTimeline, eq(timelineEntries.kind, 'note'))),
    tx.update(timelineEntries).set({ text: '' }).where(isOnTimeline),
    tx
      .update(notifications)
      .set({ reason: null })
      .where(
        and(
          isAnyOf(notifications.dealId, ids),
          isNotNull(notifications.reason),
        ),
      ),
    tx
      .update(requests)
      .set({ notes: '' })
      .where(
        isAnyOf(
          requests.id,
          erased.map(deal => deal.requestId),
        ),
      ),
    eraseMedia(tx, isAnyOf(media.dealId, ids)),
  ]);
}
