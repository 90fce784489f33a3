import { expect, test } from 'vitest';
import errors from '../../i18n/en/errors';
import { useBidding, valuesIn } from '../support/bidForm';
import { ok } from '../support/client';
import { useServer } from '../support/server';

const setUp = useBidding(useServer());
const templatesOf = async dealer => (await ok(dealer.get('/templates'))).items;

test('a template is created once despite a lost answer, then edited, renamed and deleted', async () => {
  const { dealer, openFeed } = await setUp();
  const phone = await openFeed();
  await phone.tap('Templates');
  await phone.sees('No templates yet', /Save as template/);
  await phone.tap('New template');
  await phone.fill({ 'Term (months)': '18' });
  await expect
    .poll(async () => JSON.stringify(await phone.stored()))
    .toContain('template/new');
  await phone.restart();
  await phone.tap('Templates');
  await phone.tap('New template');
  await phone.tap('Save template');
  await phone.sees(errors.field.required, errors.field.term_choice);

  await phone.fill({
    'Template name': 'Basic',
    'Term (months)': '4년',
    'Residual value': '40%',
  });
  await phone.page.route(
    '**/api/templates',
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await phone.tap('Save template');
  await phone.sees(errors.failure.offline);
  await phone.fill({ Discount: '50만' });
  await phone.tap('Save template');
  await phone.sees('48 months', 'Residual 40% · ₩500,000 off');

  await phone.tap('Edit Basic');
  await phone.fill({ Discount: '' });
  await phone.tap('Instalment');
  await phone.tap('Save template');
  await phone.tap('Rename Basic');
  await phone.fill({ 'Template name': '할부 48' });
  await phone.tap('Save');
  await phone.sees('할부 48');
  expect(await templatesOf(dealer)).toMatchObject([
    {
      name: '할부 48',
      productType: 'instalment',
      termMonths: 48,
      residualPct: null,
      discount: null,
    },
  ]);

  await phone.tap('Delete 할부 48');
  await phone.tap('Delete');
  await phone.sees('No templates yet');
});

test('a template is checked against the request, keeps what was typed, and can be undone', async () => {
  const { dealer, openForm } = await setUp();
  for (const template of [
    { name: 'Rent', productType: 'rental' },
    { name: 'Big', residualValue: 45_000_000, discount: 60_000_000 },
    { name: 'Gift', comment: '매트 증정' },
  ]) {
    await ok(dealer.post('/templates', template));
  }
  const phone = await openForm();
  const shown = () =>
    valuesIn(phone, 'Monthly payment', 'Residual value', 'Discount', 'Comment');
  await phone.fill({ 'Monthly payment': '90만', Comment: '안녕하세요' });
  await phone.tap('Big');
  await phone.sees(errors.field.residual_range, errors.field.discount_range);
  await phone.seesNo('Rent');

  await phone.tap('Gift');
  await expect.poll(shown).toEqual(['90만', '', '', '매트 증정']);
  await phone.tap('Undo');
  await expect
    .poll(shown)
    .toEqual(['90만', '45,000,000', '60,000,000', '안녕하세요']);

  await phone.tap('Load template');
  await phone.tap(/^Rent/);
  await phone.fill({ Discount: '10만' });
  await expect.poll(() => phone.control('Undo').isDisabled()).toBe(true);
});

test('a payment saved for one request is questioned on another', async () => {
  const { dealer, partner, openForm } = await setUp();
  await partner.request({
    model: 'Santa Fe',
    priceMax: 54_000_000,
    annualMileageKm: 30_000,
  });
  const phone = await openForm();
  await phone.fill({ 'Monthly payment': '88만', 'Residual value': '50' });
  await phone.tap('Save as template');
  await phone.fill({ 'Template name': 'Usual' });
  await phone.tap('Save');
  await phone.tap('Submit bid');

  await phone.tap(/^Next request.*Santa Fe/);
  await phone.tap('Bid');
  await phone.tap('Usual');
  await phone.tap('Back');
  await phone.tap('Bid');
  await phone.tap('Submit bid');
  await phone.sees('₩50,000,000 → ₩54,000,000', '20,000 km → 30,000 km');
  expect((await ok(dealer.get('/bids'))).items).toHaveLength(1);
  await phone.tap('Send anyway');
  await phone.sees('Bid submitted');
  expect((await ok(dealer.get('/bids'))).items).toHaveLength(2);
});

test('a payment that names no car and an empty residual are questioned, but a typed zero is not', async () => {
  const { dealer, openForm, savedBid } = await setUp();
  await ok(
    dealer.post('/templates', { name: 'Typed', monthlyPayment: 1_500_000 }),
  );
  const phone = await openForm();
  await phone.tap('Typed');
  await phone.tap('Submit bid');
  await phone.sees(/names no car.*₩50,000,000/, /residual value is empty/);
  await phone.tap('Keep editing');
  expect(await savedBid()).toBeNull();

  await phone.fill({ 'Monthly payment': '152만', 'Residual value': '0' });
  await phone.tap('Submit bid');
  await phone.sees('Bid submitted');
  expect(await savedBid()).toMatchObject({
    monthlyPayment: 1_520_000,
    residualPct: 0,
  });
});
