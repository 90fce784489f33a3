import pg from 'pg';
import { isFromDatabase } from '../../server/src/db/failures';
import { migrate } from '../../server/src/db/migrate';
import { Transaction } from '../../server/src/db/transaction';
import { OperatorError } from '../../server/src/operatorError';
import { createDatabase, maintain } from '../postgres';
import { claimDatabase } from './claimDatabase';
import { seed, type Simulator } from './seed';

const insufficientPrivilege = '42501';

export function databaseNameOf(url: string): string {
  const name =
    URL.canParse(url) && decodeURIComponent(new URL(url).pathname.slice(1));
  if (!name) {
    throw new OperatorError(
      'Set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/chulgo_dev',
    );
  }
  return name;
}

/** Creates, migrates and seeds the database, as far as it needs each. */
export async function prepareDatabase(
  url: string,
  now = Date.now(),
): Promise<Simulator> {
  const name = databaseNameOf(url);
  const found = await maintain(
    'select from pg_database where datname = $1',
    [name],
    url,
  );
  if (found.rowCount === 0) {
    await createDatabase(name, 'template0', url);
  }
  // Not the server's pool, whose time limits suit a call and not three months of rows.
  const client = new pg.Client(url);
  try {
    await client.connect();
    await claimDatabase(client);
    await migrate(url);
    await client.query('begin');
    const simulator = await seed(
      new Transaction((query, values) => client.query(query, values)),
      now,
    );
    await client.query('commit');
    return simulator;
  } catch (error) {
    throw isFromDatabase(error) && error.code === insufficientPrivilege
      ? new OperatorError(
          `The database "${name}" is another user's: set DATABASE_URL to a new one`,
        )
      : error;
  } finally {
    await client.end();
  }
}
