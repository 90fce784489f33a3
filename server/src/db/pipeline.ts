import type { PoolClient, QueryResult } from 'pg';
import { ConnectionLost, isFromDatabase } from './failures';
import type { Send } from './transaction';

const maxNamedStatements = 1_000;
const statementNames = new Map<string, string>();

/** A named statement is parsed and planned once for each connection. */
function nameOf(text: string): string | undefined {
  if (!statementNames.has(text) && statementNames.size < maxNamedStatements) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return statementNames.get(text);
}

function rethrow(error: unknown): never {
  throw isFromDatabase(error) ? error : new ConnectionLost(error);
}

/** One transaction's use of a connection. Statements sent together leave in one write. */
export class Pipeline {
  private ending?: Promise<QueryResult>;

  constructor(private readonly client: PoolClient) {}

  readonly send: Send = (query, values) => {
    if (this.ending) {
      // It would run outside the caller's role, or inside the next caller's.
      throw new Error('The transaction has ended');
    }
    const socket = this.client.connection.stream;
    if (!socket.writableCorked) {
      socket.cork();
      process.nextTick(() => socket.uncork());
    }
    return this.client
      .query({ ...query, name: nameOf(query.text), values })
      .catch(rethrow);
  };

  commit(): Promise<QueryResult> {
    this.ending = this.send({ text: 'commit' });
    return this.ending;
  }

  /** Rolls back, unless the commit has left, and waits until the connection is free. */
  async abandon(): Promise<void> {
    this.ending ??= this.send({ text: 'rollback' });
    await this.ending.catch(() => this.client.connection.stream.destroy());
  }
}
