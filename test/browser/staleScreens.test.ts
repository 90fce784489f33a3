import { expect, test } from 'vitest';
import en from '../../i18n/en';
import { usePhones } from '../support/browser';
import { advanceDeal } from '../support/deals';
import { useServer } from '../support/server';

const server = useServer();
const openPhone = usePhones(server);
const outage = en.errors.failure.unavailable;

async function dealerWithDeal() {
  const [partner, dealer] = await Promise.all([
    server.partner(),
    server.dealer(),
  ]);
  const { dealId } = await partner.award(dealer);
  const phone = await openPhone({ as: dealer, width: 320, height: 568 });
  const tab = name => phone.page.getByRole('tab', { name }).click();
  return { phone, tab, dealer, dealId };
}

test('a tab catches up with another phone, and says so when it cannot', async () => {
  const { phone, tab, dealer, dealId } = await dealerWithDeal();
  await tab('Customers');
  await phone.sees('Consultation');
  await tab('Dashboard');
  await phone.sees('Request count');
  await advanceDeal(server, dealer, dealId, 'contract');
  await tab('Customers');
  await phone.sees('Contract');

  const reads = /\/(metrics|deals)\?/;
  await phone.page.route(reads, route => route.fulfill({ status: 503 }));
  for (const [name, kept] of [
    ['Dashboard', 'Request count'],
    ['Customers', 'Contract'],
  ]) {
    await tab(name);
    await phone.sees(kept);
    await phone.seesUnscrolled(outage);
  }
  await phone.page.unroute(reads);
  await phone.tap(en.common.retry);
  await phone.seesNo(outage);
});

test('a stage that changed though its answer was lost is not asked for again', async () => {
  const { phone, tab, dealer, dealId } = await dealerWithDeal();
  await advanceDeal(server, dealer, dealId, 'contract');
  await tab('Customers');
  await phone.sees('Contract');
  await phone.tap(/^민, Hyundai Grandeur/);
  await phone.page.route(/\/stage$/, route =>
    route.fetch().then(() => route.abort()),
  );
  await phone.tap(en.customers.stepBack);
  await phone.sees(en.customers.movedAfterAll);
  expect((await dealer.get(`/deals/${dealId}`)).body.stage).toBe(
    'consultation',
  );
});
