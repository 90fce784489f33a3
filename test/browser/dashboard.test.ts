import { expect, test } from 'vitest';
import { periodStart, stretchesOf } from '@chulgo/domain';
import { usePhones } from '../support/browser';
import { advanceDeal, keepClearOfMidnight } from '../support/deals';
import { useServer } from '../support/server';

const server = useServer();
const openPhone = usePhones(server);
keepClearOfMidnight();

async function answeredIn(bid, minutes, at = periodStart('today', Date.now())) {
  await server.sql(
    `with moved as (update bids set submitted_at = $2 where id = $1 returning *)
     update requests set created_at = submitted_at - make_interval(mins => $3)
     from moved where requests.id = request_id`,
    [bid.id, new Date(at), minutes],
  );
}

/** Today: four bids on other brands, two of them won, and five Hyundai requests. Yesterday: one bid. */
async function busyDealer() {
  const [partner, dealer] = await Promise.all([
    server.partner(),
    server.dealer(),
  ]);
  const bidOn = async fields => dealer.bid(await partner.request(fields));
  for (const [model, stage] of [
    ['Sorento', 'delivered'],
    ['Carnival', 'consultation'],
  ]) {
    const won = await partner.award(dealer, {
      request: { brand: 'Kia', model },
    });
    await advanceDeal(server, dealer, won.dealId, stage);
    await answeredIn(won.bid, 5);
  }
  await answeredIn(await bidOn({ brand: 'Kia', model: 'Ray' }), 20);
  await answeredIn(
    await bidOn({ brand: 'BMW', model: 'X5', productType: 'rental' }),
    90,
  );
  const yesterday = stretchesOf('today', Date.now()).previous.start;
  await answeredIn(
    await bidOn({ brand: 'Volvo', model: 'XC60' }),
    45,
    yesterday,
  );
  await Promise.all(Array.from({ length: 5 }, () => partner.request()));

  const phone = await openPhone({
    as: dealer,
    timeZone: 'America/Los_Angeles',
  });
  await phone.tap('Dashboard');
  await phone.tap('Today');
  return phone;
}

const hasControls = (phone, ...names) =>
  Promise.all(names.map(name => phone.control(name).waitFor()));

test('the cards, charts and breakdowns give the period’s figures, and a tap gives the formula', async () => {
  const phone = await busyDealer();
  await hasControls(
    phone,
    'Expected monthly revenue, ₩885,548, +₩885,548, All time ₩885,548',
    'Request count, 9, +8',
    'Response rate, 80%, No comparison',
    'Conversion rate, 50%, +50 pt',
    'Average response time, 30 min, 15 min faster',
  );
  await phone.sees(
    'Count per hour',
    '4 bids and 2 selected. Your busiest hour began at 00:00, with 4 bids.',
    /^You saw 9, bid on 4, won 2 and delivered 1\./,
    /^Under 10 min\s*2 of 2 won\s*100%$/,
    /^1 to 6 hr\s*0 of 1 won\s*0%$/,
    /^Lease\s*2 of 3 won\s*66\.7%$/,
    /^BMW\s*0 of 1 won\s*0%$/,
  );
  const chart = phone.page.getByTestId('trend');
  const axes = async () =>
    (await chart.locator('text').allTextContents()).filter(Boolean).join();
  await expect.poll(axes).toMatch(/^0,1,2,3,4(,\d\d:00)+$/);
  await expect.poll(() => chart.locator('path').count()).toBe(2);
  expect(await phone.accessibilityFaults()).toEqual([]);

  await phone.tap(/^Conversion rate/);
  await phone.sees(
    /^Selected ÷ bids/,
    /^Bids\s*4$/,
    /^This time yesterday\s*0%$/,
  );
  await phone.tap('Close');

  await phone.tap('Week');
  await phone.sees('Count per day');
  await phone.tap('3 months');
  await phone.sees('Count per week', /^5 bids and 2 selected/);
  await expect.poll(axes).toMatch(/(,[A-Z][a-z]{2} \d+){3}$/);
});

test('a funnel step opens what is behind it, and Back returns to the dashboard', async () => {
  const phone = await busyDealer();
  const steps = {
    'Bid, 4': ['BMW X5', 'Kia Carnival', 'Kia Ray', 'Kia Sorento'],
    'Selected, 2': ['Kia Carnival', 'Kia Sorento'],
    'Delivered, 1': ['Kia Sorento'],
  };
  const vehicles = async () =>
    (
      await phone.text(/^(Kia|BMW|Volvo) [A-Z]+[a-z\d]+$/).allTextContents()
    ).sort();
  for (const [step, listed] of Object.entries(steps)) {
    await phone.tap(step);
    await expect.poll(vehicles).toEqual(listed);
    await phone.text('Kia Sorento').click();
    await phone.sees('Discount');
    await phone.tap('Back');
    await phone.tap('Back');
    await phone.sees('Funnel');
  }

  await phone.tap('Requests');
  await phone.tap('My bids');
  await phone.tap('Dashboard');
  await phone.tap('Requests seen, 9');
  await expect
    .poll(() => phone.text('Hyundai Grandeur').count())
    .toBeGreaterThan(0);
  await hasControls(phone, 'My bids');
});

test('an empty dashboard counts a request that came meanwhile, and opens offline', async () => {
  const [partner, dealer] = await Promise.all([
    server.partner(),
    server.dealer(),
  ]);
  const phone = await openPhone({ as: dealer });
  await phone.tap('Dashboard');
  await hasControls(phone, 'Response rate, —, No comparison');
  await phone.tap('Find requests');
  await partner.request();
  await phone.tap('Dashboard');
  await hasControls(phone, /^Response rate, 0%/, /^Conversion rate, —/);
  await phone.sees('No bids in this period');
  await phone.seesNo('Conversion by brand');

  await expect
    .poll(async () => Object.values(await phone.stored()).join())
    .toContain('"requestsSeen":1');
  await phone.set({ offline: true });
  await phone.restart();
  await phone.tap('Dashboard');
  await hasControls(phone, 'Requests seen, 1');
  await phone.tap('Week');
  await phone.sees('Offline', 'Couldn’t load this');
  await phone.set({ offline: false });
  await hasControls(phone, 'Requests seen, 1');
});
