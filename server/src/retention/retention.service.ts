import { Injectable, type OnModuleInit } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import PQueue from 'p-queue';
import { minuteMs } from '@chulgo/domain';
import { now } from '../db/clock';
import { Database } from '../db/database';
import type { Transaction } from '../db/transaction';
import { Jobs } from '../jobs/jobs.service';
import { Settings } from '../settings';
import { erasures, type Erasure } from './erasures';

const batchSize = 25;
const batchesPerSweep = 200;

/** Erases personal data whose time is up. */
@Injectable()
export class Retention implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly jobs: Jobs,
    private readonly settings: Settings,
  ) {}

  onModuleInit(): void {
    // In turn, so that erasing takes one connection from the calls.
    const turns = new PQueue({ concurrency: 1 });
    for (const [name, erasure] of Object.entries(erasures)) {
      this.jobs.repeat(`erase ${name}`, 5 * minuteMs, () =>
        turns.add(() => this.sweep(erasure)),
      );
    }
  }

  async sweep(erasure: Erasure): Promise<void> {
    for (let batch = 0; batch < batchesPerSweep; batch++) {
      const erased = await this.db.system(tx => this.eraseBatch(tx, erasure));
      if (erased < batchSize) {
        return;
      }
    }
  }

  private async eraseBatch(
    tx: Transaction,
    { keptFor, table, expired, erase }: Erasure,
  ): Promise<number> {
    const cutoff = sql`${now} - ${this.settings[keptFor]} * interval '24 hours'`;
    const rows = await tx
      .select({ id: table.id })
      .from(table)
      .where(expired(cutoff, tx))
      .limit(batchSize)
      .for('no key update', { skipLocked: true });
    const ids = rows.map(row => row.id);
    if (ids.length > 0) {
      await erase(tx, ids);
    }
    return ids.length;
  }
}
