import type pg from 'pg';
import { OperatorError } from '../../server/src/operatorError';

/** It has no tables, or only Chulgo's with no one in them. */
async function isEmpty(client: pg.Client): Promise<boolean> {
  const { rows } = await client.query<{ name: string }>(
    `select schemaname || '.' || tablename as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  const isMigrated = ['accounts', 'partners', 'bids', 'deals'].every(table =>
    rows.some(({ name }) => name === `public.${table}`),
  );
  if (!isMigrated) {
    return rows.length === 0;
  }
  const anyone = await client.query(
    'select from accounts union all select from partners limit 1',
  );
  return anyone.rowCount === 0;
}

/** Marks an empty database as the home of sample data, and refuses one with anyone else's. */
export async function claimDatabase(client: pg.Client): Promise<void> {
  const mark = await client.query(
    "select where to_regclass('chulgo_dev.simulator') is not null",
  );
  if (mark.rowCount) {
    return;
  }
  if (!(await isEmpty(client))) {
    throw new OperatorError(
      `The database "${client.database}" holds data that npm run dev did not set up: set DATABASE_URL to a new or empty one`,
    );
  }
  await client.query(`create schema chulgo_dev
    create table simulator (partner_id uuid not null, partner_key text not null)`);
}
