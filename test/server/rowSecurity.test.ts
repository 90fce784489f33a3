import { sql } from 'drizzle-orm';
import { beforeAll, expect, test } from 'vitest';
import { hashToken } from '../../server/src/auth/tokens';
import { everyAccount } from '../../server/src/http/access';
import { ok } from '../support/client';
import { useServer } from '../support/server';

const server = useServer();
let partner, mine, rival, open, tables;

const callerOf = ({ token }) => ({
  tokenHash: hashToken(token),
  allowed: [...everyAccount, 'partner'],
});

/** Runs SQL as the server would for this caller. */
const run = (actor, statement) =>
  server.db
    .as(callerOf(actor), tx => tx.execute(sql.raw(statement)))
    .then(
      ({ rows }) => rows,
      error =>
        error.cause?.code === '42501' ? 'denied' : Promise.reject(error),
    );

async function everythingSeenBy(actor) {
  const seen = {};
  for (const table of tables) {
    const readable = await run(
      actor,
      `select quote_ident(attname) as name from pg_attribute
      where attrelid = '${table}'::regclass and attnum > 0 and has_column_privilege(attrelid, attnum, 'select')`,
    );
    seen[table] = readable.length
      ? await run(
          actor,
          `select ${readable.map(({ name }) => name)} from ${table}`,
        )
      : [];
  }
  return seen;
}

beforeAll(async () => {
  [partner, mine, rival] = await Promise.all([
    server.partner({ webhookUrl: `${server.url}/nowhere` }),
    server.dealer(),
    server.dealer(),
  ]);
  open = await partner.request();
  for (const [dealer, phone] of [
    [mine, '01011112222'],
    [rival, '01033334444'],
  ]) {
    await dealer.bid(open);
    await ok(dealer.post('/templates', { name: 'Usual' }));
    const { dealId } = await partner.award(dealer, { customer: { phone } });
    await server.sql(
      "insert into timeline_entries (deal_id, kind, text) values ($1, 'note', $2)",
      [dealId, phone],
    );
    await server.sql(
      "insert into media (owner_id, kind, content_hash) values ($1, 'idCard', $2)",
      [dealer.id, dealer.id],
    );
  }
  tables = (
    await server.sql(
      "select tablename from pg_tables where schemaname = 'public'",
    )
  ).map(row => row.tablename);
});

test('every table has row-level security', async () => {
  expect(
    await server.sql(
      "select tablename from pg_tables where schemaname = 'public' and not rowsecurity",
    ),
  ).toEqual([]);
});

test('with no where, a dealer reads their own rows and nothing of another’s', async () => {
  const seen = await everythingSeenBy(mine);
  for (const table of [
    'accounts',
    'templates',
    'deals',
    'timeline_entries',
    'media',
    'notifications',
  ]) {
    expect(seen[table], table).toHaveLength(1);
  }
  expect(seen.bids).toHaveLength(2);
  for (const secret of [
    rival.id,
    '01033334444',
    open.customerId,
    hashToken(mine.token),
    'argon2',
    partner.webhookSecret,
  ]) {
    expect(JSON.stringify(seen)).not.toContain(secret);
  }
});

test.each(['draft', 'pending', 'rejected', 'suspended'])(
  'a %s dealer reads no request, bid or deal',
  async status => {
    const dealer = await server.dealer();
    await partner.award(dealer);
    await server.sql('update accounts set status = $2 where id = $1', [
      dealer.id,
      status,
    ]);
    expect(await everythingSeenBy(dealer)).toMatchObject({
      requests: [],
      bids: [],
      deals: [],
    });
  },
);

test('a reviewer reads no bid or contact, and a partner nothing of another partner’s', async () => {
  const byReviewer = await everythingSeenBy(await server.reviewer());
  expect(byReviewer.bids).toEqual([]);
  expect(JSON.stringify(byReviewer)).not.toContain('01011112222');
  const byPartner = await everythingSeenBy(await server.partner());
  expect(byPartner).toMatchObject({
    requests: [],
    bids: [],
    deals: [],
    media: [],
    notifications: [],
  });
  expect(JSON.stringify(byPartner)).not.toContain(mine.email);
});

test('a dealer’s role cannot approve itself, move a deadline or write a bid past the lock', async () => {
  expect(
    await run(
      await server.dealer({ status: 'pending' }),
      "update accounts set status = 'approved'",
    ),
  ).toBe('denied');
  expect(await run(mine, "update accounts set role = 'reviewer'")).toBe(
    'denied',
  );
  expect(await run(mine, "update requests set deadline = 'infinity'")).toBe(
    'denied',
  );
  expect(
    await run(mine, 'update bids set monthly_payment = 10000 returning id'),
  ).toEqual([]);
  expect(await run(mine, 'delete from bids')).toBe('denied');
});

test('queries pipelined behind a bad token do not run', async () => {
  const wipe = server.db.batch(callerOf({ token: 'unknown' }), tx => [
    tx.execute(sql`delete from templates`),
  ]);
  await expect(wipe).rejects.toThrow('unauthenticated');
  expect(await server.sql('select from templates')).toHaveLength(2);
});

test('a query that outlives its transaction is refused', async () => {
  const { tx } = await server.db.as(callerOf(mine), async inner => ({
    tx: inner,
  }));
  await expect(tx.execute(sql`select from bids`)).rejects.toMatchObject({
    cause: { message: 'The transaction has ended' },
  });
});
