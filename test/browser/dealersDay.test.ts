import { expect, test } from 'vitest';
import { kstMidnight, minuteMs } from '@chulgo/domain';
import customers from '../../i18n/en/customers';
import { bids, deals, requests } from '../../server/src/db/schema';
import { newDeal } from '../../server/src/deals/newDeal';
import { usePhones } from '../support/browser';
import { ok } from '../support/client';
import { advanceDeal, inDays, keepClearOfMidnight } from '../support/deals';
import { useServer } from '../support/server';

const server = useServer();
const openPhone = usePhones(server);
keepClearOfMidnight();

/** Wins a deal for each model, then leaves it in the state described. */
async function dealerWith(states) {
  const [partner, dealer] = await Promise.all([
    server.partner(),
    server.dealer(),
  ]);
  for (const [
    model,
    { stage = 'contract', idleDays, ...dates },
  ] of Object.entries(states)) {
    const { dealId } = await partner.award(dealer, { request: { model } });
    await advanceDeal(server, dealer, dealId, stage);
    if (Object.keys(dates).length > 0) {
      await ok(dealer.patch(`/deals/${dealId}`, dates));
    }
    if (idleDays) {
      await server.sql('update deals set touched_at = $2 where id = $1', [
        dealId,
        new Date(kstMidnight(inDays(-idleDays))),
      ]);
    }
  }
  return dealer;
}

const modelsOn = async phone =>
  (await phone.text(/^Hyundai \w+$/).allTextContents()).map(vehicle =>
    vehicle.replace('Hyundai ', ''),
  );

test('one morning with 40 deals: Today names those that need something, until each is handled', async () => {
  const due = {
    Casper: { stage: 'consultation' },
    Kona: { followUpDate: inDays(-2) },
    Venue: { followUpDate: inDays(0) },
    Tucson: { stage: 'photos', deliveryDate: inDays(0) },
    Sonata: { stage: 'checklist', deliveryDate: inDays(1) },
    Staria: { idleDays: 7 },
  };
  const calm = [
    {},
    { idleDays: 6 },
    { followUpDate: inDays(1) },
    { followUpDate: inDays(20), idleDays: 12 },
    { stage: 'checklist', deliveryDate: inDays(2) },
    { stage: 'delivered', idleDays: 30 },
  ];
  const others = Array.from({ length: 34 }, (_, index) => [
    `Calm${index}`,
    calm[index % calm.length],
  ]);
  const phone = await openPhone({
    as: await dealerWith({ ...due, ...Object.fromEntries(others) }),
  });
  await phone.tap('Customers, 6 waiting');
  await phone.sees(
    '35 deals in progress',
    'Consultation',
    'Make the first call',
  );
  expect(await phone.accessibilityFaults()).toEqual([]);
  await phone.tap('Today (6)');

  const inDeal = work => async model => {
    await phone.tap(new RegExp(`^민, Hyundai ${model}`));
    await work();
    await phone.tap('Back');
  };
  const handle = {
    Casper: () => phone.tap('Call 민, Hyundai Casper'),
    Kona: inDeal(() => phone.tap('Text')),
    Venue: inDeal(() => phone.tap('In 3 days')),
    Tucson: inDeal(async () => {
      await phone.tap('Choose photo');
      await phone.pickPhotos('Keys');
      await phone.control('Open Delivery photo 1').waitFor();
      await phone.tap('Complete');
      await phone.sees('Delivered');
    }),
    Sonata: inDeal(async () => {
      await phone.tap(/^Delivery date/);
      await phone.pickDate(inDays(9));
      await phone.sees('Step 4 of 5');
    }),
    Staria: inDeal(async () => {
      await phone.fill({ 'New note': 'Waiting for the credit check' });
      await phone.tap('Add note');
    }),
  };
  const models = Object.keys(due);
  for (const [index, model] of models.entries()) {
    await expect.poll(() => modelsOn(phone)).toEqual(models.slice(index));
    await handle[model](model);
  }
  await phone.sees('Nothing left for today');
  await phone.control('Customers').waitFor();
  expect(await phone.handedOver()).toEqual([
    { to: 'call', value: '01098765432' },
    { to: 'text', value: '01098765432' },
  ]);
});

test('offline in Los Angeles, Today shows from the cache and turns over at KST midnight', async () => {
  const dealer = await dealerWith({
    Kona: { followUpDate: inDays(1) },
    Tucson: { deliveryDate: inDays(1) },
    Sonata: { deliveryDate: inDays(2) },
    Staria: { idleDays: 6 },
    Venue: { followUpDate: inDays(2) },
  });
  const phone = await openPhone({
    as: dealer,
    timeZone: 'America/Los_Angeles',
  });
  await expect
    .poll(async () => JSON.stringify(await phone.stored()))
    .toContain('followUpDate');
  await phone.set({ offline: true });
  // With the app closed: a fake clock also moves the monotonic one, as no phone can.
  const app = phone.page.url();
  await phone.page.goto('about:blank');
  await phone.page.clock.install({
    time: kstMidnight(inDays(1)) - 2 * minuteMs,
  });
  await phone.launch(app);

  await phone.tap('Customers, 1 waiting');
  await phone.tap('Today (1)');
  await phone.sees('Offline', 'Delivery tomorrow');
  expect(await modelsOn(phone)).toEqual(['Tucson']);

  await phone.page.clock.fastForward(3 * minuteMs);
  await phone.sees('Today (4)', 'Delivery today');
  await expect
    .poll(() => modelsOn(phone))
    .toEqual(['Kona', 'Tucson', 'Sonata', 'Staria']);
});

test('offline, a deal never opened is called from Today, and its timeline later has each contact once', async () => {
  const dealer = await dealerWith({ Kona: { followUpDate: inDays(0) } });
  const phone = await openPhone({ as: dealer });
  const stored = async () => JSON.stringify(await phone.stored());
  await expect.poll(stored).toContain('01098765432');
  await phone.set({ offline: true });
  await phone.restart();

  await phone.tap('Customers, 1 waiting');
  await phone.tap('Today (1)');
  await phone.tap('Call 민, Hyundai Kona');
  await phone.sees('Nothing left for today');
  expect(await phone.handedOver()).toEqual([
    { to: 'call', value: '01098765432' },
  ]);
  await expect.poll(stored).toContain('startedAt');
  await phone.restart();
  await phone.tap('Customers');
  await phone.tap(/^민, Hyundai Kona/);
  await phone.tap('Text');
  await phone.sees(customers.timeline.call, customers.timeline.text);

  await phone.page.route(
    '**/contacts',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await phone.set({ offline: false });
  await expect.poll(stored).not.toContain('startedAt');
  const { items } = await ok(dealer.get('/deals'));
  const deal = await ok(dealer.get(`/deals/${items[0].id}`));
  expect(deal.followUpDate).toBeNull();
  expect(deal.timeline.map(entry => entry.kind).sort()).toEqual([
    'call',
    'followUpDate',
    'stage',
    'text',
  ]);
});

/** Copies a delivered deal, each time for another customer, and each won after the original. */
function addPastDeals(dealId, length) {
  return server.db.system(async tx => {
    const rowOf = async (table, id) =>
      (await tx.select().from(table)).find(row => row.id === id);
    const deal = await rowOf(deals, dealId);
    const request = await rowOf(requests, deal.requestId);
    const bid = await rowOf(bids, deal.bidId);
    const copies = Array.from({ length }, () => ({
      ...bid,
      id: crypto.randomUUID(),
      requestId: crypto.randomUUID(),
    }));
    await tx.insert(requests).values(
      copies.map(({ id, requestId }) => ({
        ...request,
        id: requestId,
        externalId: id,
        selectedBidId: id,
      })),
    );
    await tx.insert(bids).values(copies);
    await tx.insert(deals).values(
      copies.map((copy, index) => ({
        ...newDeal(copy, {
          familyName: '김이박최정'[index % 5],
          givenName: ['서연', '도윤', '지우'][index % 3],
          phone: `0103000${1000 + index}`,
        }),
        stage: 'delivered',
      })),
    );
  });
}

test('among 1,000 past deals, finding a customer and calling takes three taps', async () => {
  const dealer = await dealerWith({ Grandeur: { stage: 'delivered' } });
  const { items } = await ok(dealer.get('/deals'));
  await addPastDeals(items[0].id, 999);
  const phone = await openPhone({ as: dealer });

  await phone.tap('Customers');
  await phone.field('Name, phone or vehicle').click();
  await phone.page.keyboard.type('ㄱㅁㅈ');
  await phone.tap('Call 민, Hyundai Grandeur');
  await expect
    .poll(() => phone.handedOver())
    .toEqual([{ to: 'call', value: '01098765432' }]);
  expect(await modelsOn(phone)).toHaveLength(1);

  await phone.tap('Clear search');
  await phone.tap(/^Delivered\s*1,000$/);
  await phone.sees(/^Delivered · /);
  expect((await modelsOn(phone)).length).toBeLessThan(100);
});
