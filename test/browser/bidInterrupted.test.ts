import { expect, test } from 'vitest';
import errors from '../../i18n/en/errors';
import { useBidding, valuesIn } from '../support/bidForm';
import { ok } from '../support/client';
import { useServer } from '../support/server';

const server = useServer();
const setUp = useBidding(server);
const bidCall = '**/api/requests/*/bid';
const typed = {
  'Monthly payment': '88만5천',
  'Residual value': '50',
  Comment: '이번 주 출고',
};

async function filledForm() {
  const bidding = await setUp();
  const phone = await bidding.openForm();
  await phone.fill(typed);
  return { ...bidding, phone };
}

async function expectNothingLost(phone) {
  expect(await valuesIn(phone, ...Object.keys(typed))).toEqual(
    Object.values(typed),
  );
}

const hasDraft = async phone =>
  Object.values(await phone.stored()).some(value => value.includes('88만5천'));

test('a draft outlives leaving and a restart, until it is discarded', async () => {
  const { phone, openForm } = await filledForm();
  await phone.tap('Back');
  await phone.tap('Bid');
  await expectNothingLost(phone);

  await expect.poll(() => hasDraft(phone)).toBe(true);
  await phone.restart();
  await openForm(phone);
  await expectNothingLost(phone);

  await phone.tap('Discard');
  await phone.sees('Discard this draft?');
  await phone.tap('Discard');
  await expect.poll(() => hasDraft(phone)).toBe(false);
  expect(await valuesIn(phone, 'Monthly payment', 'Term (months)')).toEqual([
    '',
    '36',
  ]);
});

test('a session that ends in mid-form loses nothing', async () => {
  const { phone, dealer, partner, request, openForm } = await filledForm();
  await phone.page.route(
    bidCall,
    route => dealer.post('/auth/signout').then(() => route.continue()),
    { times: 1 },
  );
  await phone.tap('Submit bid');
  await phone.sees(/Your session has ended/);
  await phone.fill({ Email: dealer.email, Password: dealer.password });
  await phone.tap('Sign in');

  await openForm(phone);
  await expectNothingLost(phone);
  await phone.tap('Submit bid');
  await phone.sees('Bid submitted');
  const { items } = await ok(
    partner.get(`/partner/requests/${request.id}/bids`),
  );
  expect(items).toMatchObject([{ monthlyPayment: 885_000, revision: 1 }]);
  await expect.poll(() => hasDraft(phone)).toBe(false);
});

test('when the answer is lost, the form learns that the bid arrived, and sending again changes nothing', async () => {
  const { phone, savedBid } = await filledForm();
  await phone.page.route(
    bidCall,
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await phone.tap('Submit bid');
  await phone.sees('Your bid of ₩885,000 a month has arrived.');
  await phone.seesNo(/may not have arrived/);
  await expectNothingLost(phone);
  await phone.tap('Submit bid');
  await phone.sees('Bid submitted');
  expect((await savedBid()).revision).toBe(1);
});

test('each refusal is put plainly with the form kept, and a double tap then sends once', async () => {
  const { phone, savedBid } = await filledForm();
  const fromApi = (status, json) => ({
    status,
    json,
    headers: { 'x-server-time': String(Date.now()), 'retry-after': '1' },
  });
  const fromProxy = status => ({
    status,
    contentType: 'text/html',
    body: '<h1>Gateway</h1>',
  });

  for (const [answer, message] of [
    [fromApi(503, { code: 'unavailable' }), errors.failure.unavailable],
    [fromApi(429, { code: 'rate_limited' }), /^Too many attempts/],
    [fromProxy(502), errors.failure.unavailable],
    [
      fromApi(422, {
        code: 'invalid',
        fields: { residualPct: 'residual_range' },
      }),
      errors.field.residual_range,
    ],
    [fromProxy(200), errors.failure.unavailable],
  ]) {
    await phone.page.route(bidCall, route => route.fulfill(answer), {
      times: 1,
    });
    await phone.tap('Submit bid');
    await phone.sees(message);
    await expectNothingLost(phone);
  }
  expect(await savedBid()).toBeNull();

  await phone.set({ offline: true });
  await expect.poll(() => phone.control('Submit bid').isDisabled()).toBe(true);
  await phone.set({ offline: false });

  const calls = [];
  await phone.page.route(bidCall, route => calls.push(route));
  await phone.control('Submit bid').dblclick();
  await expect.poll(() => calls.length).toBeGreaterThan(0);
  await calls[0].continue();
  await phone.sees('Bid submitted');
  expect(calls).toHaveLength(1);
});

test('the form locks when the customer withdraws the request', async () => {
  const { phone, partner, request } = await filledForm();
  await ok(partner.delete(`/partner/requests/${request.id}`));
  await phone.sees(errors.failure.request_closed);
  expect(await phone.control('Submit bid').isDisabled()).toBe(true);
  expect(await phone.field('Monthly payment').isEditable()).toBe(false);
  await expectNothingLost(phone);
});

test('the server’s word on the deadline locks a form whose countdown still runs', async () => {
  const { phone, request } = await filledForm();
  const closeFirst = async route => {
    await server.sql('update requests set deadline = now() where id = $1', [
      request.id,
    ]);
    await route.continue();
  };
  await phone.page.route(bidCall, closeFirst);
  await phone.tap('Submit bid');
  await expect
    .poll(() => phone.field('Monthly payment').isEditable())
    .toBe(false);
  await phone.sees('Deadline passed');
});
