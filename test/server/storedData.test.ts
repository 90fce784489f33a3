import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate as applyMigrations } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { createDatabase, dropDatabase } from '../../dev/postgres';
import { migrate } from '../../server/src/db/migrate';
import { migrationsFolder } from '../../server/src/migrationsFolder';
import { ok } from '../support/client';
import { randomName, sampleBid, sampleCustomer } from '../support/samples';
import { useServer } from '../support/server';
import { startReceiver } from '../support/webhookReceiver';

// What version 1.0 stored, and what it answered. If a change fails here, add a migration: leave these files alone.
const folder = join(import.meta.dirname, 'storedData');
const migrationsThen = 4;

const readJson = async (path, reviver) =>
  JSON.parse(await readFile(path, 'utf8'), reviver);

const { savedAt, tokens, signIn, jobs, photoPaths } = await readJson(
  join(folder, 'site.json'),
);
const age = Date.now() - Date.parse(savedAt);

/** As if saved just now, so that no session, deadline or retention period has run out. */
const madeRecent = (_key, value) =>
  typeof value === 'string' && /^\d{4}-\d\d-\d\dT/.test(value)
    ? new Date(Date.parse(value) + age).toISOString()
    : value;

const tables = await readJson(join(folder, 'tables.json'), madeRecent);
const answers = await readJson(join(folder, 'answers.json'), madeRecent);

async function migrateAsThen(client) {
  const copy = await mkdtemp(join(tmpdir(), 'chulgo-migrations-'));
  await cp(migrationsFolder, copy, { recursive: true });
  const journalPath = join(copy, 'meta/_journal.json');
  const journal = await readJson(journalPath);
  journal.entries.length = migrationsThen;
  await writeFile(journalPath, JSON.stringify(journal));
  await applyMigrations(drizzle(client), { migrationsFolder: copy });
  await rm(copy, { recursive: true });
}

/** In one statement, because tables point to each other, and with no trigger counting a row again. */
async function load(client) {
  const names = Object.keys(tables);
  const triggers = state =>
    names.map(name => `alter table ${name} ${state} trigger user;`).join('');
  const inserts = names.map(name => {
    const columns = Object.keys(tables[name][0]).map(pg.escapeIdentifier);
    const rows = pg.escapeLiteral(JSON.stringify(tables[name]));
    return `into_${name} as (
      insert into ${name} (${columns})
      select ${columns} from json_populate_recordset(null::${name}, ${rows}))`;
  });
  await client.query(
    `${triggers('disable')} with ${inserts} select; ${triggers('enable')}`,
  );
}

const databaseName = randomName('chulgo_stored');
const settings = {};

beforeAll(async () => {
  settings.MEDIA_DIR = await mkdtemp(join(tmpdir(), 'chulgo-media-'));
  await cp(join(folder, 'media'), settings.MEDIA_DIR, { recursive: true });
  settings.DATABASE_URL = await createDatabase(databaseName);
  const client = new pg.Client(settings.DATABASE_URL);
  await client.connect();
  await migrateAsThen(client)
    .then(() => load(client))
    .finally(() => client.end());
  await migrate(settings.DATABASE_URL);
});
afterAll(() => dropDatabase(databaseName));

const server = useServer(settings);
const as = who => server.client(tokens[who]);

test.each(answers)('$who still reads $path', async ({ who, path, body }) => {
  expect(await ok(as(who).get(path))).toMatchObject(body);
});

test('a stored password signs in, and stored photos open', async () => {
  const { token } = await ok(server.client().post('/auth/signin', signIn));
  for (const path of photoPaths.flatMap(each => [each, `${each}?size=thumb`])) {
    const photo = sharp(await ok(server.client(token).get(path)));
    expect(await photo.metadata()).toMatchObject({ width: 128, height: 64 });
  }
});

test('work that was queued is still done', async () => {
  const receiver = await startReceiver();
  onTestFinished(receiver.stop);
  await server.sql('update partners set webhook_url = $1', [receiver.url]);
  await expect
    .poll(() => receiver.verified(tables.partners[0].webhook_secret))
    .toMatchObject(tables.webhooks.map(({ type, data }) => ({ type, data })));

  for (const { name, payload } of jobs) {
    await server.sql('select app.enqueue($1, $2)', [name, payload]);
  }
  await server.nextMail(signIn.email, /선택됐어요/);
  const code = await server.nextCode(signIn.email);
  await ok(server.client().post('/auth/signin', { email: signIn.email, code }));
});

test('a stored bid can be edited and selected', async () => {
  const [open] = (await ok(as('dealer').get('/requests'))).items;
  const { id, revision } = await ok(
    as('dealer').put(`/requests/${open.id}/bid`, sampleBid({ discount: 1 })),
  );
  const { dealId } = await ok(
    as('partner').post(`/partner/requests/${open.id}/selection`, {
      bidId: id,
      revision,
      customer: sampleCustomer(),
    }),
  );
  expect(await ok(as('dealer').get(`/deals/${dealId}`))).toMatchObject({
    bid: { revision: 2, discount: 1 },
    request: { bidCount: 1 },
  });
});
