import type { Deal, Stage } from '@chulgo/domain';
import type { Transaction } from '../db/transaction';
import { queueWebhook } from '../webhooks/queueWebhook';

interface Move extends Partial<Pick<Deal, 'cancelReason' | 'cancelledBy'>> {
  dealId: string;
  /** `null` when a selection starts the deal. */
  from: Stage | null;
  to: Stage;
}

export function queueStageWebhook(
  tx: Transaction,
  requestId: string,
  move: Move,
) {
  return queueWebhook(tx, requestId, 'deal.stage_changed', {
    cancelReason: null,
    cancelledBy: null,
    ...move,
    stage: move.to,
  });
}
