import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import {
  bidFields,
  dayMs,
  dealerStatuses,
  liveStages,
  productTypes,
  quoteFigures,
  requestInputSchema,
} from '@chulgo/domain';
import {
  createDatabase,
  dropDatabase,
  urlOfDatabase,
} from '../../dev/postgres';
import { mainDealer } from '../../dev/sample/accounts';
import { sampleBid } from '../../dev/sample/bids';
import { sampleRequest } from '../../dev/sample/requests';
import { vehicles } from '../../dev/sample/vehicles';
import { prepareDatabase } from '../../dev/seed/prepareDatabase';
import { migrate } from '../../server/src/db/migrate';
import { randomName } from '../support/samples';

function unusedDatabase() {
  const name = randomName('chulgo_test');
  const url = urlOfDatabase(name);
  onTestFinished(() => dropDatabase(name));

  /** The first column of each row. */
  async function values(text, parameters = []) {
    const client = new pg.Client(url);
    await client.connect();
    const { rows } = await client
      .query({ text, rowMode: 'array' }, parameters)
      .finally(() => client.end());
    return rows.map(([value]) => value);
  }
  return { name, url, values };
}

test('a first run makes a market, and a run a month later keeps it and refills the feed', async () => {
  const { url, values } = unusedDatabase();
  const firstRun = new Date('2027-03-01T00:10:00+09:00');
  const laterRun = new Date(firstRun.getTime() + 31 * dayMs);
  const openAt = instant =>
    values("select id from requests where status = 'open' and deadline > $1", [
      instant,
    ]);
  const allDeals = () => values('select deals::text from deals order by id');

  const simulator = await prepareDatabase(url, firstRun.getTime());

  expect(
    await values(
      "select distinct role || ' ' || status from accounts order by 1",
    ),
  ).toEqual([
    ...dealerStatuses.map(status => `dealer ${status}`).sort(),
    'reviewer approved',
  ]);
  expect(
    await values(
      'select stage from deals join accounts on accounts.id = dealer_id where email = $1',
      [mainDealer.email],
    ),
  ).toEqual(expect.arrayContaining([...liveStages, 'delivered']));
  const bidTimes = await values('select submitted_at from bids order by 1');
  expect(firstRun - bidTimes[0]).toBeGreaterThan(85 * dayMs);
  expect(firstRun - bidTimes.at(-1)).toBeGreaterThan(0);
  expect(await openAt(firstRun)).toHaveLength(40);
  expect(await openAt(laterRun)).toEqual([]);

  await values("update deals set consult_notes = 'My own note'");
  await values("update accounts set deleted_at = now() where status = 'draft'");
  const dealsBefore = await allDeals();

  expect(await prepareDatabase(url, laterRun.getTime())).toEqual(simulator);
  expect(await allDeals()).toEqual(dealsBefore);
  expect(await openAt(laterRun)).toHaveLength(40);
  expect(
    await values(
      "select id from accounts where status = 'draft' and deleted_at is null",
    ),
  ).toHaveLength(1);
});

test("a database with another program's table is left as it is", async () => {
  const { name, url, values } = unusedDatabase();
  await createDatabase(name);
  await values('create table invoices (id int)');

  await expect(prepareDatabase(url)).rejects.toThrow(
    /did not set up: set DATABASE_URL/,
  );
  expect(await values('select relname from pg_stat_user_tables')).toEqual([
    'invoices',
  ]);
});

test('a migrated database is seeded only while no one is in it', async () => {
  const { name, url, values } = unusedDatabase();
  await migrate(await createDatabase(name));
  await values(
    "insert into accounts (email, name) values ('real@example.com', 'Real')",
  );

  await expect(prepareDatabase(url)).rejects.toThrow(/did not set up/);
  expect(await values('select email from accounts')).toEqual([
    'real@example.com',
  ]);

  await values('delete from accounts');
  await prepareDatabase(url);
  expect(await values('select email from accounts')).toContain(
    mainDealer.email,
  );
});

test.each(productTypes)(
  'sample %s requests and bids are valid, at market rates',
  productType => {
    for (const vehicle of vehicles) {
      const request = sampleRequest(Date.now(), vehicle, productType);
      const bid = sampleBid(request);
      expect(requestInputSchema.parse(request)).toEqual(request);
      expect(
        bidFields.monthlyPayment.parse(bid.monthlyPayment),
      ).toBeGreaterThan(50_000);
      if (productType !== 'rental') {
        expect(quoteFigures(bid, request).impliedRatePct).toSatisfy(
          rate => rate > 4 && rate < 7.5,
        );
      }
    }
  },
);
