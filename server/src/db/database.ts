import type { OnApplicationShutdown } from '@nestjs/common';
import type pg from 'pg';
import type { Caller, Identity } from './caller';
import { createPool } from './connection';
import { ConnectionLost } from './failures';
import { Pipeline } from './pipeline';
import { Transaction } from './transaction';

const transactionTimeoutMs = 9_000;

const enter = { text: 'select id, standing from app.enter($1, $2)' };

const hangUp = (client: pg.PoolClient) => client.connection.stream.destroy();

const ignore = () => {};

/**
 * Runs a call's queries as its caller. Each transaction opens with `app.enter`,
 * which checks the token and status, then takes the caller's restricted role.
 * Later statements follow without waiting for its answer: a refusal aborts the
 * transaction, so none of them runs.
 */
export class Database implements OnApplicationShutdown {
  readonly pool: pg.Pool;
  private readonly clients = new Set<pg.PoolClient>();

  constructor(url: string, poolSize = 1) {
    this.pool = createPool(url, {
      max: poolSize,
      idleTimeoutMillis: 300_000,
    })
      .on('connect', client => this.clients.add(client))
      .on('remove', client => this.clients.delete(client));
  }

  as<Result>(
    caller: Caller,
    work: (tx: Transaction) => PromiseLike<Result>,
  ): Promise<Result> {
    return this.transact(
      async (tx, pipeline) => this.commit(pipeline, await work(tx)),
      caller,
    );
  }

  /**
   * Sends the queries in order, and the commit, in a single round trip. They
   * can't use each other's results, and no lock waits on Node.
   */
  batch<const Queries extends readonly PromiseLike<unknown>[]>(
    caller: Caller,
    queries: (tx: Transaction) => Queries,
  ) {
    return this.transact(async (tx, pipeline) => {
      const results = Promise.all(queries(tx));
      // Drizzle sends a query when `Promise.all` calls its `then`, one microtask from now.
      await Promise.resolve();
      return this.commit(pipeline, results);
    }, caller);
  }

  /** Checks the caller before work that happens outside the database. */
  identify(caller: Caller): Promise<Identity> {
    return this.transact((tx, pipeline) =>
      this.commit(pipeline, this.admit(tx, caller)),
    );
  }

  /** Outside row-level security: for sign-in, jobs and the admin command, which have no caller. */
  system<Result>(
    work: (tx: Transaction) => PromiseLike<Result>,
  ): Promise<Result> {
    return this.transact(async (tx, pipeline) =>
      this.commit(pipeline, await work(tx)),
    );
  }

  /** For when the database has gone silent: waiting calls fail now, and later ones connect anew. */
  hangUpAll(): void {
    this.clients.forEach(hangUp);
  }

  onApplicationShutdown(): Promise<void> {
    return this.pool.end();
  }

  private async admit(tx: Transaction, caller: Caller): Promise<Identity> {
    const { rows } = await tx.send(enter, [caller.tokenHash, caller.allowed]);
    caller.admitted = true;
    return rows[0];
  }

  private async commit<Result>(
    pipeline: Pipeline,
    pending: Result,
  ): Promise<Awaited<Result>> {
    const [result] = await Promise.all([pending, pipeline.commit()]);
    return result;
  }

  private async transact<Result>(
    workAndCommit: (tx: Transaction, pipeline: Pipeline) => Promise<Result>,
    caller?: Caller,
  ): Promise<Result> {
    const client = await this.pool.connect().catch((error: unknown) => {
      throw new ConnectionLost(error);
    });
    const watchdog = setTimeout(hangUp, transactionTimeoutMs, client);
    const pipeline = new Pipeline(client);
    const tx = new Transaction(pipeline.send);
    const opened = caller && this.admit(tx, caller);
    opened?.catch(ignore);
    try {
      return await workAndCommit(tx, pipeline);
    } catch (error) {
      await pipeline.abandon();
      // The caller's refusal outranks whatever followed from it.
      await opened;
      throw error;
    } finally {
      clearTimeout(watchdog);
      client.release(client.connection.stream.destroyed);
    }
  }
}
