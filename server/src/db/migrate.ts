import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate as applyMigrations } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations as migrateJobQueue } from 'graphile-worker';
import pg from 'pg';
import { migrationsFolder } from '../migrationsFolder';
import { OperatorError } from '../operatorError';
import { isFromDatabase } from './failures';
import { callerRoles } from './schema/policies';

const undefinedTable = '42P01';

async function withClient(
  config: pg.ClientConfig,
  work: (client: pg.Client) => Promise<void>,
): Promise<void> {
  let client: pg.Client;
  try {
    client = new pg.Client({ ...config, connectionTimeoutMillis: 5_000 });
    // A broken connection also fails its query, which is what gets reported.
    client.on('error', () => {});
    await client.connect();
  } catch (error) {
    throw new OperatorError(`Cannot connect to DATABASE_URL: ${error}`);
  }
  await work(client).finally(() => client.end());
}

/** Roles belong to the cluster, so another database may have made them, or be making them now. */
async function takeRole(client: pg.Client, role: string): Promise<void> {
  try {
    await client.query(`do $$ begin
      if to_regrole('${role}') is null then create role ${role} nologin; end if;
    exception when duplicate_object or unique_violation then null; end $$`);
    await client.query(`do $$ begin
      set local role ${role};
    exception when insufficient_privilege then
      begin grant ${role} to current_user; exception when unique_violation then null; end;
    end $$`);
  } catch (error) {
    throw new OperatorError(
      `The user in DATABASE_URL needs CREATEROLE, or a superuser's GRANT of ${role}: ${error}`,
    );
  }
}

/** Safe to repeat, and to run from several machines at once. */
export function migrate(connectionString: string): Promise<void> {
  return withClient({ connectionString }, async client => {
    const { rows } = await client.query('show server_encoding');
    if (rows[0].server_encoding !== 'UTF8') {
      throw new OperatorError(
        "DATABASE_URL must name a database made with TEMPLATE template0 ENCODING 'UTF8'",
      );
    }
    await client.query("select pg_advisory_lock(hashtext('migrate'))");
    for (const role of Object.values(callerRoles)) {
      await takeRole(client, role.name);
    }
    // The owner of another Chulgo database holds the same roles, and must not bring them here.
    await client.query(`do $$ begin
      execute format('revoke connect on database %I from public', current_database());
    end $$`);
    await migrateJobQueue({
      connectionString,
      logger: new Logger(() => () => {}),
    });
    await applyMigrations(drizzle(client), { migrationsFolder });
  });
}

export function assertMigrated(connectionString: string): Promise<void> {
  const config = { connectionString, query_timeout: 10_000 };
  return withClient(config, async client => {
    const applied = await client
      .query('select from drizzle.__drizzle_migrations')
      .then(
        result => result.rows.length,
        (error: unknown) =>
          isFromDatabase(error) && error.code === undefinedTable
            ? 0
            : Promise.reject(error),
      );
    if (applied < readMigrationFiles({ migrationsFolder }).length) {
      throw new OperatorError(
        'The database in DATABASE_URL is out of date. Run: node server/dist/admin.js migrate',
      );
    }
  });
}
