import { sql } from 'drizzle-orm';
import type { WebhookType } from '@chulgo/domain';
import type { Transaction } from '../db/transaction';

/** Queues a webhook for the request's partner, if it has an endpoint. `data` gains `requestId`. */
export function queueWebhook(
  tx: Transaction,
  requestId: string,
  type: WebhookType,
  data: object = {},
) {
  return tx.execute(
    sql`select app.queue_webhook(${requestId}, ${type}, ${JSON.stringify(
      data,
    )})`,
  );
}
