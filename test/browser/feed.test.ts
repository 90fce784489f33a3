import { afterEach, beforeAll, expect, test } from 'vitest';
import { usePhones } from '../support/browser';
import { inSeconds } from '../support/samples';
import { useServer } from '../support/server';

const server = useServer();
const openPhone = usePhones(server);
const search = 'Search brand, model or trim';
const posted = [];
let partner;

beforeAll(async () => {
  partner = await server.partner();
});

afterEach(() =>
  Promise.all(
    posted.splice(0).map(({ id }) => partner.delete(`/partner/requests/${id}`)),
  ),
);

async function post(...requests) {
  for (const fields of requests) {
    posted.push(await partner.request({ trim: null, ...fields }));
  }
  return posted.slice(-requests.length);
}

function lists(phone, ...models) {
  return expect
    .poll(() => phone.page.getByTestId('request').allInnerTexts())
    .toEqual(models.map(model => expect.stringContaining(model)));
}

function scrollToEnd(phone) {
  return phone.page
    .getByTestId('feed')
    .evaluate(list => (list.scrollTop = list.scrollHeight));
}

test('the sheet, the search and the chips narrow the feed, and are kept through a restart', async () => {
  const dealer = await server.dealer();
  const [grandeur] = await post(
    { model: 'Grandeur', deadline: inSeconds(7_200) },
    {
      brand: '기아',
      model: 'Sorento',
      region: '부산광역시 해운대구',
      deadline: inSeconds(3_600),
    },
    { brand: 'BMW', model: 'X5', priceMin: 110_000_000, priceMax: 120_000_000 },
  );
  await dealer.bid(grandeur);
  const phone = await openPhone({ as: dealer });
  await lists(phone, 'X5', 'Sorento', 'Bid submitted');
  expect(await phone.accessibilityFaults()).toEqual([]);

  await phone.tap('Closing soon');
  await lists(phone, 'Sorento', 'Grandeur', 'X5');
  await phone.tap('Not bid yet');
  await lists(phone, 'Sorento', 'X5');

  await phone.tap('Filters');
  await phone.fill({ 'Minimum price': '1억', 'Maximum price': '4,600만' });
  await phone.tap('Apply');
  await phone.sees('The maximum can’t be below the minimum.');
  expect(await phone.accessibilityFaults()).toEqual([]);
  await phone.fill({ 'Minimum price': '' });
  await phone.tap('Busan');
  await phone.tap('Apply');
  await lists(phone, 'Sorento');

  await phone.restart();
  await lists(phone, 'Sorento');
  await phone.tap('Remove Busan');
  await phone.sees('Up to ₩46M');
  await phone.tap(/^Filters/);
  await phone.tap('Reset');
  await phone.tap('Apply');
  await lists(phone, 'Sorento', 'X5');

  await phone.fill({ [search]: '쏘렌토' });
  await lists(phone, 'Sorento');
  await phone.fill({ [search]: '그랜저' });
  await phone.sees('No open requests match your filters');
  await phone.tap('Clear filters');
  await lists(phone, 'Sorento', 'Grandeur', 'X5');
  await expect.poll(() => phone.field(search).inputValue()).toBe('');
});

test('the feed pages, and once it is scrolled arrivals wait behind a pill', async () => {
  await post(
    ...Array.from({ length: 45 }, (_, index) => ({ model: `Casper ${index}` })),
  );
  const phone = await openPhone({ as: await server.dealer() });
  await phone.sees('Hyundai Casper 44');
  await expect
    .poll(async () => {
      await scrollToEnd(phone);
      return phone.text('Hyundai Casper 0').count();
    })
    .toBe(1);
  await scrollToEnd(phone);

  await post({ brand: 'Kia', model: 'K3' });
  await phone.sees('1 new request');
  const underThumb = () => phone.text('Hyundai Casper 2').boundingBox();
  const before = await underThumb();
  const [, last] = await post(
    ...['K5', 'K8'].map(model => ({ brand: 'Kia', model })),
  );
  await phone.sees('3 new requests');
  expect(await underThumb()).toEqual(before);

  await phone.tap('3 new requests');
  await phone.sees('Kia K8', 'Kia K3');
  await post({ brand: 'Kia', model: 'K9' });
  await phone.sees('Kia K9');
  await partner.delete(`/partner/requests/${last.id}`);
  await phone.seesNo('Kia K8');
});

test('countdowns and deadlines follow the server, whatever the phone’s clock says', async () => {
  const dealer = await server.dealer({ specialtyBrands: [] });
  const phones = [
    await openPhone({ as: dealer, clockSkewMs: 300_000 }),
    await openPhone({
      as: dealer,
      clockSkewMs: -300_000,
      timeZone: 'America/Los_Angeles',
    }),
  ];
  const onEach = step => Promise.all(phones.map(step));
  await post({ deadline: inSeconds(240) });
  await onEach(phone => phone.sees(/^0[234]:\d\d left$/));

  await post({ model: 'Avante', deadline: inSeconds(6) });
  await onEach(phone => phone.sees('Hyundai Avante'));
  await onEach(phone => phone.seesNo('Hyundai Avante'));
});

test('a proxy’s page gives a plain message, and without the stream the feed is polled', async () => {
  const phone = await openPhone({ as: await server.dealer() });
  await phone.sees('No open requests right now');
  const badGateway = route =>
    route.fulfill({
      status: 502,
      contentType: 'text/html',
      body: '<h1>nginx</h1>',
    });
  await phone.page.route('**/requests/stream', badGateway);
  await phone.page.route(/\/requests\?/, badGateway);
  await phone.restart();
  await phone.sees(/briefly unavailable/, 'Retry');

  await phone.page.unroute(/\/requests\?/);
  await post({ model: 'Tucson' });
  await phone.sees('Hyundai Tucson');
});
