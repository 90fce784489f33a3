import pg from 'pg';
import { OperatorError } from '../server/src/operatorError';

export const databaseUrl =
  process.env.DATABASE_URL ||
  'postgres://postgres:postgres@127.0.0.1:5432/chulgo_dev';

/** Another database on the same PostgreSQL server, as the same user. */
export function urlOfDatabase(name: string, server = databaseUrl): string {
  const url = new URL(server);
  url.pathname = name;
  return url.href;
}

/** Runs one statement in the server's `postgres` database. */
export async function maintain(
  statement: string,
  values: unknown[] = [],
  server = databaseUrl,
) {
  let client: pg.Client;
  try {
    client = new pg.Client({
      connectionString: urlOfDatabase('postgres', server),
      connectionTimeoutMillis: 10_000,
    });
    await client.connect();
  } catch (error) {
    throw new OperatorError(
      `Cannot reach PostgreSQL (${error}): set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/chulgo_dev`,
    );
  }
  return client.query(statement, values).finally(() => client.end());
}

export async function createDatabase(
  name: string,
  template = 'template0',
  server = databaseUrl,
): Promise<string> {
  const statement = `create database ${pg.escapeIdentifier(
    name,
  )} template ${pg.escapeIdentifier(template)} encoding 'UTF8'`;
  await maintain(statement, [], server).catch((error: unknown) => {
    throw error instanceof pg.DatabaseError && error.code === '42501'
      ? new OperatorError(
          'Cannot create a database: set DATABASE_URL to a user with CREATEDB and CREATEROLE',
        )
      : error;
  });
  return urlOfDatabase(name, server);
}

export async function dropDatabase(name: string): Promise<void> {
  // Not `with (force)`, which an ordinary user is refused while autovacuum is at work.
  await maintain(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
    [name],
  );
  await maintain(`drop database if exists ${pg.escapeIdentifier(name)}`);
}
