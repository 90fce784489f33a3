import * as z from 'zod';
import { idSchema } from '@chulgo/domain';
import { notifications } from '../db/schema';
import type { Transaction } from '../db/transaction';
import { publish, type ServerEvent } from '../events/publish';
import { enqueue } from '../jobs/enqueue';

export const mailNotificationJob = {
  name: 'mailNotification',
  payload: z.object({ id: idSchema }),
};

// A statement takes at most 65,535 values.
const rowsPerInsert = 1_000;

/** Writes inbox entries. Once the transaction commits, they are also streamed and mailed. */
export async function notify(
  tx: Transaction,
  entries: (typeof notifications.$inferInsert)[],
): Promise<void> {
  for (let start = 0; start < entries.length; start += rowsPerInsert) {
    const rows = await tx
      .insert(notifications)
      .values(entries.slice(start, start + rowsPerInsert))
      .returning();
    const events = rows.map(
      ({ accountId, ...notification }): ServerEvent => ({
        type: 'notification',
        accountId,
        notification,
      }),
    );
    await Promise.all([
      publish(tx, ...events),
      enqueue(tx, mailNotificationJob, ...rows.map(({ id }) => ({ id }))),
    ]);
  }
}
