import { setTimeout as sleep } from 'node:timers/promises';
import {
  Injectable,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { Logger, run, type Runner, type TaskList } from 'graphile-worker';
import type pg from 'pg';
import { createPool } from '../db/connection';
import { Database } from '../db/database';
import { Log } from '../log';
import { Settings } from '../settings';
import type { Job } from './enqueue';

const ignore = () => {};

// The queue would leave a killed server's jobs locked for four hours.
const freeAbandonedJobs = sql`
  select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
  from graphile_worker.jobs
  where locked_at < now() - interval '45 seconds'
  having count(*) > 0`;

/** Background work. A feature adds its own in `onModuleInit`. */
@Injectable()
export class Jobs implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly tasks: TaskList = {};
  private readonly loops: Promise<void>[] = [];
  private readonly stopping = new AbortController();
  private readonly pool: pg.Pool;
  private runner?: Runner;

  constructor(
    settings: Settings,
    private readonly db: Database,
    private readonly log: Log,
  ) {
    this.pool = createPool(settings.DATABASE_URL, {
      query_timeout: 10_000,
      max: 3,
    });
  }

  /** A job that throws is retried with backoff. It must end within 30 seconds. */
  handle<Payload>(
    job: Job<Payload>,
    work: (payload: Payload) => Promise<unknown>,
  ): void {
    this.tasks[job.name] = async payload => {
      if (
        !(await this.attempt(job.name, () => work(job.payload.parse(payload))))
      ) {
        // The queue stores this message, so it is not the original one.
        throw new Error('See the log');
      }
    };
  }

  /** Runs on every server, now and after each pause, so `work` must claim its rows with `skipLocked`. */
  repeat(name: string, pauseMs: number, work: () => Promise<unknown>): void {
    const { signal } = this.stopping;
    const loop = async () => {
      while (!signal.aborted) {
        await this.attempt(name, work);
        await sleep(pauseMs, undefined, { signal }).catch(ignore);
      }
    };
    this.loops.push(loop());
  }

  onApplicationBootstrap(): void {
    this.repeat('freeAbandonedJobs', 10_000, () =>
      this.db.system(tx => tx.execute(freeAbandonedJobs)),
    );
    // The runner gives up in a long outage, so it is started again.
    this.repeat('runQueue', 1_000, () => this.runQueue());
  }

  async onModuleDestroy(): Promise<void> {
    this.stopping.abort();
    await this.runner?.stop().catch(ignore);
    await Promise.all(this.loops);
    await this.pool.end();
  }

  private async runQueue(): Promise<void> {
    this.runner = await run({
      pgPool: this.pool,
      taskList: this.tasks,
      parsedCronItems: [],
      concurrency: 3,
      noHandleSignals: true,
      logger: new Logger(() => ignore),
    });
    await (this.stopping.signal.aborted
      ? this.runner.stop()
      : this.runner.promise);
  }

  private async attempt(
    job: string,
    work: () => Promise<unknown>,
  ): Promise<boolean> {
    try {
      await work();
      return true;
    } catch (error) {
      this.log.error({ job, err: error }, 'job failed');
      return false;
    }
  }
}
