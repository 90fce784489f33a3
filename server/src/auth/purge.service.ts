import { Injectable, type OnModuleInit } from '@nestjs/common';
import { lt, sql, type SQL, type Table } from 'drizzle-orm';
import { now } from '../db/clock';
import { Database } from '../db/database';
import { attempts, codes, sessions, suspensionMarks } from '../db/schema';
import { Jobs } from '../jobs/jobs.service';
import { Settings } from '../settings';

// `app.enter` refuses every session that has been idle this long.
const longestIdleDays = 30;

const daysAgo = (days: number) => sql`${now} - ${days} * interval '24 hours'`;

/** Deletes sessions, codes, counted attempts and suspension marks once their time is over. */
@Injectable()
export class Purge implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly jobs: Jobs,
    private readonly settings: Settings,
  ) {}

  onModuleInit(): void {
    this.jobs.repeat('purgeCredentials', 300_000, () => this.run());
  }

  async run(): Promise<void> {
    const markDays = this.settings.KEEP_SUSPENSION_MARK_DAYS;
    const expired: [Table, SQL][] = [
      [sessions, lt(sessions.lastUsedAt, daysAgo(longestIdleDays))],
      [codes, lt(codes.expiresAt, now)],
      [attempts, lt(attempts.expiresAt, now)],
      [suspensionMarks, lt(suspensionMarks.createdAt, daysAgo(markDays))],
    ];
    for (const [table, isOver] of expired) {
      await this.db.system(tx =>
        tx.execute(sql`delete from ${table} where ctid = any(array(
          select ctid from ${table} where ${isOver} limit 100000 for update skip locked))`),
      );
    }
  }
}
