import { expect, test } from 'vitest';
import { readBackWon } from '@chulgo/domain';
import errors from '../../i18n/en/errors';
import { useBidding, valuesIn } from '../support/bidForm';
import { useServer } from '../support/server';
import { percentSamples, wonSamples } from '../support/typedSamples';

const server = useServer();
const setUp = useBidding(server);
const won = amount => `₩${amount.toLocaleString('en-US')}`;

test('four taps and no typing lead from the feed to a sent bid, and a fifth to the next request', async () => {
  const { dealer, partner, request, openFeed, savedBid } = await setUp();
  const terms = {
    discount: 500_000,
    services: [{ type: 'tint', note: '전면 포함' }],
    comment: '즉시 출고',
  };
  await partner.award(dealer, {
    request: { model: request.model },
    bid: terms,
  });
  await partner.request({
    brand: 'Kia',
    model: 'Carnival',
    downPayment: 9_000_000,
    downPaymentKind: 'deposit',
  });
  const phone = await openFeed();

  await phone.tap(new RegExp(request.model));
  await phone.tap('Bid');
  await phone.tap('Last bid ₩885,548');
  await phone.tap('Submit bid');

  await phone.sees('Your bid was sent', 'Bid submitted');
  expect(await savedBid()).toMatchObject({
    ...terms,
    monthlyPayment: 885_548,
    residualPct: 50,
  });
  await phone.tap(/^Next request/);
  await phone.sees('Kia Carnival', 'Deposit', '₩9,000,000');
});

test('each amount and percentage is read back, or its fault is named', async () => {
  const { openForm, savedBid } = await setUp();
  const phone = await openForm();

  for (const [typed, right] of wonSamples) {
    await phone.fill({ 'Monthly payment': typed });
    await phone.sees(
      errors.field[right] ?? `${won(right)} · ${readBackWon(right)}`,
    );
  }
  await phone.tap('Submit bid');
  for (const [typed, right] of percentSamples) {
    await phone.fill({ 'Residual value': typed });
    await phone.sees(
      errors.field[right] ??
        `${right}% of ₩50,000,000 is ${won(right * 500_000)}`,
    );
  }
  expect(await savedBid()).toBeNull();

  await phone.fill({ 'Monthly payment': '88.5' });
  await phone.tap('Use 88만 5,000원');
  await phone.sees('₩885,000 · 88만 5,000원');

  await phone.fill({
    'Monthly payment': '88',
    'Residual value': '2,251만 2345',
    Discount: '백오십만',
  });
  await expect.poll(() => phone.control('₩').isChecked()).toBe(true);
  await phone.tap('₩');
  await phone.sees(
    'That is ₩88. Did you mean 88만 원?',
    '45.02% of ₩50,000,000 is ₩22,512,345',
  );
  expect(await phone.accessibilityFaults()).toEqual([]);
  await phone.tap('Use 88만 원');
  await phone.tap('Submit bid');
  await phone.sees('Bid submitted');
  expect(await savedBid()).toMatchObject({
    monthlyPayment: 880_000,
    residualValue: 22_512_345,
    discount: 1_500_000,
  });
});

test('the calculator turns a rate into a payment, and the form turns it back', async () => {
  const { openForm, savedBid } = await setUp({ downPayment: 15_000_000 });
  const phone = await openForm();
  await phone.tap('48');
  await phone.sees('The customer asked for 36 months.');
  await phone.tap('36');
  await phone.tap('Payment calculator');
  await phone.fill({
    'Residual value': '50',
    'Yearly rate': '6%',
    'Vehicle price': '4700만',
    'Financed taxes and fees': '300만',
  });
  await phone.tap('₩');
  await phone.sees('₩25,000,000 · 2,500만 원');
  await phone.tap('Use ₩429,219 a month');
  await phone.sees('₩30,451,884', '6%');
  await phone.tap('Submit bid');
  await phone.sees('Bid submitted');
  expect(await savedBid()).toMatchObject({
    totalCost: 30_451_884,
    impliedRatePct: 6,
  });
});

test('a slipped digit and a discount with no 만 are each questioned once', async () => {
  const { openForm, savedBid } = await setUp({
    productType: 'instalment',
    termMonths: 60,
  });
  const phone = await openForm();
  await phone.fill({ 'Monthly payment': '94,815', Discount: '100' });
  await phone.seesNo('Residual value');
  await phone.tap('Submit bid');
  await phone.tap('Change to ₩1,000,000');
  await phone.tap('Submit bid');
  await phone.sees(/looks a digit off.*₩948,150/);
  expect(await savedBid()).toBeNull();
  await phone.tap('Send anyway');

  await phone.tap('Edit bid');
  await phone.tap('Coating');
  await phone.tap('Update bid');
  await phone.sees('Your bid was updated');
  expect(await savedBid()).toMatchObject({
    monthlyPayment: 94_815,
    discount: 1_000_000,
    revision: 2,
  });
});

test('a bid is edited, withdrawn, and sent again with no typing', async () => {
  const { dealer, request, openFeed, savedBid } = await setUp();
  const { submittedAt } = await dealer.bid(request, {
    residualValue: 22_512_345,
  });
  const phone = await openFeed();
  await phone.tap(new RegExp(request.model));
  await phone.tap('Edit bid');
  expect(await valuesIn(phone, 'Monthly payment', 'Residual value')).toEqual([
    '885,548',
    '22,512,345',
  ]);
  await phone.fill({ 'Monthly payment': '87만' });
  await phone.tap('Update bid');
  await phone.sees('₩870,000');

  await phone.tap('Withdraw bid');
  await phone.sees('Withdraw your bid?');
  await phone.tap('Withdraw bid');
  await phone.sees('Withdrawn');
  expect((await savedBid()).status).toBe('withdrawn');

  await phone.tap('Bid');
  await phone.tap('Submit bid');
  await phone.sees('Bid submitted');
  expect(await savedBid()).toMatchObject({
    status: 'submitted',
    monthlyPayment: 870_000,
    residualValue: 22_512_345,
    submittedAt,
  });
});

test('My bids gives a lost bid’s place after the selection, or says that no one was chosen', async () => {
  const { dealer, partner, request, openFeed } = await setUp();
  await dealer.bid(request);
  const [cheapest] = await Promise.all(
    [880_000, 890_000, 900_000, 910_000].map(async monthlyPayment =>
      (await server.dealer()).bid(request, { monthlyPayment }),
    ),
  );
  const dropped = await partner.request();
  await dealer.bid(dropped);
  await partner.delete(`/partner/requests/${dropped.id}`);

  const phone = await openFeed();
  await phone.tap('My bids');
  await phone.sees('No one was chosen', 'Bid submitted');
  await phone.seesNo(/lowest/);
  await partner.select(cheapest);
  await phone.tap('Lost');
  await phone.tap(/2nd lowest payment of 5/);
  await phone.sees(/among the bids for 36 months/);
  expect(await phone.control('Bid').isDisabled()).toBe(true);
});

test('a selected bid leads to its deal', async () => {
  const { dealer, partner, openFeed } = await setUp();
  await partner.award(dealer, { request: { model: 'Palisade' } });
  const phone = await openFeed();
  await phone.tap('My bids');
  await phone.tap('Selected');
  await phone.tap(/Palisade/);
  await phone.tap('Open the deal');
  await phone.sees(/010-9876-5432/);
});
