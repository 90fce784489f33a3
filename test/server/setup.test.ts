import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import {
  createDatabase,
  databaseUrl,
  dropDatabase,
  maintain,
} from '../../dev/postgres';
import { hashToken } from '../../server/src/auth/tokens';
import { Database } from '../../server/src/db/database';
import { assertMigrated, migrate } from '../../server/src/db/migrate';
import { readSettings } from '../../server/src/settings';
import { actorsOf } from '../support/actors';
import { randomName, randomPassword } from '../support/samples';

const required = {
  DATABASE_URL: 'postgres://db/chulgo',
  SMTP_URL: 'smtp://mail:25',
  MAIL_FROM: 'a@example.com',
  MEDIA_DIR: 'media',
};

test('settings have safe defaults, and each missing or bad one is named', () => {
  expect(readSettings(required)).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    RATE_LIMIT_PER_MINUTE: 600,
  });
  for (const name of Object.keys(required)) {
    expect(() => readSettings({ ...required, [name]: '' })).toThrow(
      `${name} is required`,
    );
  }
  for (const name of [
    'DATABASE_URL',
    'SMTP_URL',
    'MAIL_FROM',
    'PORT',
    'TRUST_PROXY',
    'RATE_LIMIT_PER_MINUTE',
  ]) {
    expect(() => readSettings({ ...required, [name]: 'lots' })).toThrow(
      `${name} is not valid`,
    );
  }
});

test('two ordinary owners on one cluster can each migrate, twice at once, and serve a dealer', async ({
  skip,
}) => {
  const { rows } = await maintain(
    "select current_setting('server_version_num')::int < 160000 as may_grant_any_role",
  );
  skip(
    !rows[0].may_grant_any_role,
    'From PostgreSQL 16, a superuser grants the roles to a second owner',
  );

  for (const name of [randomName('chulgo_owner'), randomName('chulgo_owner')]) {
    const password = randomPassword();
    await maintain(
      `create role ${name} login createdb createrole password '${password}' role current_user`,
    );
    onTestFinished(async () => {
      await dropDatabase(name);
      await maintain(`drop role ${name}`);
    });
    const url = await createDatabase(
      name,
      'template0',
      Object.assign(new URL(databaseUrl), { username: name, password }).href,
    );

    await expect(assertMigrated(url)).rejects.toThrow('admin.js migrate');
    await Promise.all([migrate(url), migrate(url)]);
    await assertMigrated(url);

    const db = new Database(url);
    const { token } = await actorsOf({ db }).dealer();
    const seen = await db.as(
      { tokenHash: hashToken(token), allowed: ['approved'] },
      tx => tx.execute(sql`select current_user from accounts`),
    );
    await db.pool.end();
    expect(seen.rows).toEqual([{ current_user: 'chulgo_dealer' }]);
  }
});
