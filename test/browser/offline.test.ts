import { beforeAll, expect, test } from 'vitest';
import { usePhones } from '../support/browser';
import { useServer } from '../support/server';

const server = useServer();
const openPhone = usePhones(server);
let partner;
let grandeur;

beforeAll(async () => {
  partner = await server.partner();
  grandeur = await partner.request({ notes: 'Black, please' });
  await partner.request({ brand: 'Kia', model: 'Carnival' });
});

const storedText = async phone => JSON.stringify(await phone.stored());

async function openWithStoredFeed(dealer = undefined) {
  const phone = await openPhone({ as: dealer ?? (await server.dealer()) });
  await expect.poll(() => storedText(phone)).toContain('Carnival');
  return phone;
}

test('a cold start with no network shows the feed and an opened detail, filters, and recovers', async () => {
  const phone = await openWithStoredFeed();
  await phone.tap(/Grandeur/);
  await expect.poll(() => storedText(phone)).toContain('myDealId');
  await phone.set({ offline: true });
  await phone.restart();
  await phone.sees('Offline', 'Kia Carnival');
  await phone.tap(/Grandeur/);
  await phone.sees('Black, please');
  await phone.tap('Back');

  await phone.tap('Filters');
  await phone.tap('Kia');
  await phone.tap('Apply');
  await phone.sees('Kia Carnival');
  await phone.seesNo('Hyundai Grandeur');

  await partner.request({ brand: 'Kia', model: 'Ray' });
  await phone.set({ offline: false });
  await phone.sees('Kia Ray');
  await phone.seesNo('Offline');
});

test('the stored feed shows before the server has answered anything', async () => {
  const phone = await openWithStoredFeed();
  await phone.page.route('**/api/**', () => {});
  await phone.restart();
  await phone.sees('Kia Carnival');
});

test('when only the system says offline, there is no banner and bidding works', async () => {
  const phone = await openWithStoredFeed();
  await phone.set({ falseOffline: true });
  await phone.restart();
  await phone.tap(/Grandeur/);
  await phone.tap('Bid');
  await phone.fill({ 'Monthly payment': '885,000', 'Residual value': '50' });
  await phone.tap('Submit bid');
  await phone.sees('Bid submitted');
  expect(await phone.text('Offline').count()).toBe(0);
});

test('with all that is stored damaged, the app opens from the server', async () => {
  const phone = await openWithStoredFeed();
  await phone.tap('Not bid yet');
  for (const [key, value] of Object.entries(await phone.stored())) {
    await phone.store(key, value.slice(0, -1));
  }
  await phone.restart();
  await phone.sees('Kia Carnival');
});

test('after a sign-out offline, the next account finds nothing of the first', async () => {
  const [first, second] = [await server.dealer(), await server.dealer()];
  await first.bid(grandeur);
  const phone = await openWithStoredFeed(first);
  await phone.sees('Bid submitted');
  await phone.set({ offline: true });
  await phone.tap(/^Profile/);
  await phone.tap('Sign out');
  await phone.sees('Cancel');
  await phone.tap('Sign out');
  await phone.fill({ Email: second.email, Password: second.password });
  await phone.set({ offline: false });
  await phone.tap('Sign in');

  await phone.sees('Hyundai Grandeur');
  expect(await phone.text('Bid submitted').count()).toBe(0);
  expect(await storedText(phone)).not.toContain(first.id);
});
