import {
  NodePgDatabase,
  NodePgSession,
  type NodePgClient,
} from 'drizzle-orm/node-postgres';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { QueryConfig } from 'pg';
import type { Outcome } from './roundTrip';

export type Send = (query: QueryConfig, values?: unknown[]) => Promise<Outcome>;

const dialect = new PgDialect({ casing: 'snake_case' });

/** Drizzle for one transaction. */
export class Transaction extends NodePgDatabase {
  constructor(readonly send: Send) {
    // `query` is all that Drizzle calls on a client.
    const client = { query: send } as NodePgClient;
    super(dialect, new NodePgSession(client, dialect, undefined), undefined);
  }
}
