import { expect, test } from 'vitest';
import { usePhones } from '../support/browser';
import { ok } from '../support/client';
import { advanceDeal } from '../support/deals';
import { useServer } from '../support/server';

const server = useServer();
const openPhone = usePhones(server);

async function dealAt(stage, services = []) {
  const dealer = await server.dealer();
  const partner = await server.partner();
  const { dealId } = await partner.award(dealer, { bid: { services } });
  await advanceDeal(server, dealer, dealId, stage);
  return { dealer, readDeal: () => ok(dealer.get(`/deals/${dealId}`)) };
}

async function openDeal(phone) {
  await phone.tap(/^Customers/);
  await phone.tap(/^민, Hyundai Grandeur/);
}

test('Acceptance 8, stage order: an unticked item blocks the next stage, and is named', async () => {
  const { dealer, readDeal } = await dealAt('checklist', [
    { type: 'tint' },
    { type: 'dashcam' },
  ]);
  const phone = await openPhone({ as: dealer });
  await openDeal(phone);
  await phone.tap(/^Window tint/);

  await phone.tap('Next stage');

  await phone.sees('Still to tick: Dashcam');
  await expect.poll(readDeal).toMatchObject({
    stage: 'checklist',
    checklist: [{ done: true }, { done: false }],
  });
});

test('Acceptance 9, delivery photos: two photos complete the deal, and the funnel counts it', async () => {
  const { dealer, readDeal } = await dealAt('photos');
  const phone = await openPhone({ as: dealer });
  await phone.tap('Dashboard');
  await phone.control('Delivered, 0').waitFor();
  await openDeal(phone);

  await phone.tap('Choose photo');
  await phone.pickPhotos('Car side', 'Keys');
  await phone.seesPicture('Delivery photo 2');
  await phone.tap('Complete');

  await phone.sees('Delivery complete');
  expect(await readDeal()).toMatchObject({
    stage: 'delivered',
    photoPaths: { length: 2 },
  });
  await phone.tap('Dashboard');
  await phone.control('Delivered, 1').waitFor();
});

test('Acceptance 10, empty dashboard: Month shows zeros, dashes and an empty chart', async () => {
  const phone = await openPhone({ as: await server.dealer() });
  await phone.tap('Dashboard');

  await phone.tap('Month');

  await phone.sees(/^Since the 1st/, 'No bids in this period');
  for (const figure of [
    /^Request count, 0,/,
    /^Expected monthly revenue, ₩0,/,
    /^Response rate, —,/,
    /^Conversion rate, —,/,
    /^Average response time, —,/,
    'Requests seen, 0',
    'Bid, 0',
    'Selected, 0',
    'Delivered, 0',
  ]) {
    await expect
      .poll(() => phone.control(figure).count(), { message: String(figure) })
      .toBe(1);
  }
});

test('Acceptance 11, offline: cached rows show under the banner, and Bid is disabled', async () => {
  const partner = await server.partner();
  await partner.request({ model: 'Santa Fe' });
  const phone = await openPhone({ as: await server.dealer() });
  await expect
    .poll(async () => JSON.stringify(await phone.stored()))
    .toContain('Santa Fe');

  await phone.set({ offline: true });
  await phone.restart();

  await phone.sees(/^Offline/, 'Hyundai Santa Fe');
  await phone.tap(/Santa Fe/);
  expect(await phone.control('Bid').isDisabled()).toBe(true);
  await phone.sees(/can’t bid while you’re offline/);

  await phone.set({ offline: false });
  await phone.tap('Bid');
  await phone.sees('Submit bid');
  await phone.seesNo(/can’t bid while you’re offline/);

  await phone.set({ offline: true });
  await phone.sees(/can’t bid while you’re offline/);
  expect(await phone.control('Submit bid').isDisabled()).toBe(true);
});
