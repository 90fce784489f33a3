import { once, setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  Injectable,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { Logger, run, type TaskList } from 'graphile-worker';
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

  constructor(
    settings: Settings,
    private readonly db: Database,
    private readonly log: Log,
  ) {
    // Every loop listens to it.
    setMaxListeners(0, this.stopping.signal);
    this.pool = createPool(settings.DATABASE_URL, {
      query_timeout: 5_000,
      // Only in this mode does a timeout close the connection. The queue would use a dead one for ever.
      pipeline: true,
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
    // The runner gives up when it can't record a job's end, so it is started again.
    this.repeat('runQueue', 1_000, () => this.runQueue());
  }

  async onModuleDestroy(): Promise<void> {
    this.stopping.abort();
    await Promise.all(this.loops);
    await this.pool.end();
  }

  private async runQueue(): Promise<void> {
    const runner = await run({
      pgPool: this.pool,
      taskList: this.tasks,
      parsedCronItems: [],
      concurrency: 3,
      noHandleSignals: true,
      logger: new Logger(() => ignore),
      // Unbatched, a failure to record a job's end is an unhandled rejection, which ends the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
    const { signal } = this.stopping;
    // After this event the runner stops itself, but its promise may never settle.
    const gaveUp = once(runner.events, 'pool:fatalError', { signal });
    await Promise.race([
      runner.promise,
      gaveUp.then(
        ([{ error }]) => Promise.reject(error),
        () => runner.stop(),
      ),
    ]);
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
