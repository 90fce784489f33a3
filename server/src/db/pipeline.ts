import type { PoolClient } from 'pg';
import { ConnectionLost, isFromDatabase } from './failures';
import { RoundTrip, type Statement } from './roundTrip';
import type { Send } from './transaction';

type Waiting = Statement & { reject(error: unknown): void };

const ignore = () => {};

const command = (text: string): Waiting => ({
  query: { text },
  values: [],
  resolve: ignore,
  reject: ignore,
});

/** One transaction's use of a connection. Statements sent in the same tick share a round trip. */
export class Pipeline {
  private waiting: Waiting[] = [];
  private lastTrip?: Promise<void>;
  private failure?: Error;
  private ended = false;

  constructor(private readonly client: PoolClient) {}

  readonly send: Send = (query, values = []) => {
    if (this.ended) {
      // It would run outside the caller's role, or inside the next caller's.
      throw new Error('The transaction has ended');
    }
    if (this.waiting.length === 0) {
      process.nextTick(() => this.waiting.length > 0 && this.depart());
    }
    return new Promise((resolve, reject) =>
      this.waiting.push({ query, values, resolve, reject }),
    );
  };

  async commit(): Promise<void> {
    this.ended = true;
    // A lone round trip is a transaction by itself, with no `begin` or `commit`.
    await (this.lastTrip
      ? this.depart(command('commit'))
      : this.travel(this.waiting.splice(0)));
    if (this.failure) {
      throw this.failure;
    }
  }

  /** Rolls back, and waits until the connection is free. */
  async abandon(): Promise<void> {
    this.ended = true;
    await (this.waiting.length > 0 ? this.depart() : this.lastTrip);
    await this.exchange(this.lastTrip ? [command('rollback')] : []).catch(() =>
      this.client.connection.stream.destroy(),
    );
  }

  private depart(...last: Waiting[]): Promise<void> {
    const statements = [...this.waiting.splice(0), ...last];
    this.lastTrip =
      this.lastTrip?.then(() => this.travel(statements)) ??
      this.travel([command('begin'), ...statements]);
    return this.lastTrip;
  }

  private async travel(statements: Waiting[]): Promise<void> {
    this.failure ??= await this.exchange(statements).then(
      () => undefined,
      error => (isFromDatabase(error) ? error : new ConnectionLost(error)),
    );
    if (this.failure) {
      statements.forEach(statement => statement.reject(this.failure));
    }
  }

  private exchange(statements: Statement[]): Promise<void> {
    return new Promise((resolve, reject) =>
      this.client.query(new RoundTrip(statements, resolve, reject)),
    );
  }
}
