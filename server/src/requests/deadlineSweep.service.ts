import { Injectable, type OnModuleInit } from '@nestjs/common';
import { eq, sql, type SQL } from 'drizzle-orm';
import { now } from '../db/clock';
import { Database } from '../db/database';
import { requests } from '../db/schema';
import { only } from '../db/select';
import type { Transaction } from '../db/transaction';
import { Jobs } from '../jobs/jobs.service';
import { queueWebhook } from '../webhooks/queueWebhook';
import { expireRequest } from './expireRequest';
import { isPastChoosing, isStoredAsOpen, selectRequest } from './requestView';

const batchSize = 25;
const batchesPerSweep = 20;

const overdue = [
  sql`${isStoredAsOpen} and ${requests.deadline} <= ${now}`,
  sql`${requests.status} = 'closed' and ${isPastChoosing}`,
];

/** Stores what the clock has already decided, and tells partners and dealers of it. */
@Injectable()
export class DeadlineSweep implements OnModuleInit {
  constructor(private readonly db: Database, private readonly jobs: Jobs) {}

  onModuleInit(): void {
    this.jobs.repeat('deadlineSweep', 2_000, () => this.sweep());
  }

  private async sweep(): Promise<void> {
    for (const due of overdue) {
      let settled = batchSize;
      for (
        let batch = 0;
        batch < batchesPerSweep && settled === batchSize;
        batch++
      ) {
        settled = await this.db.system(tx => this.settle(tx, due));
      }
    }
  }

  private async settle(tx: Transaction, due: SQL): Promise<number> {
    const rows = await tx
      .select({ id: requests.id })
      .from(requests)
      .where(due)
      .orderBy(requests.deadline)
      .limit(batchSize)
      .for('update', { skipLocked: true });
    for (const { id } of rows) {
      // Read after the lock, so that a bid committed in between is counted.
      const request = only(await selectRequest(tx, { id }));
      if (request.status === 'expired') {
        await expireRequest(tx, request);
      } else {
        await tx
          .update(requests)
          .set({ status: 'closed' })
          .where(eq(requests.id, request.id));
        await queueWebhook(tx, request.id, 'request.closed');
      }
    }
    return rows.length;
  }
}
