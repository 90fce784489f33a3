import { beforeEach, expect, test } from 'vitest';
import { usePhones } from '../support/browser';
import { ok, outcome } from '../support/client';
import { inSeconds, sampleBid } from '../support/samples';
import { useServer } from '../support/server';

const server = useServer();
const openPhone = usePhones(server);
let dealer;
let partner;

beforeEach(async () => {
  await server.sql(
    "update requests set status = 'expired' where status = 'open'",
  );
  dealer = await server.dealer();
  partner = await server.partner();
});

const bidsOn = request =>
  server.sql('select * from bids where request_id = $1', [request.id]);

async function openBidForm(phone, { model }) {
  await phone.page.getByTestId('request').filter({ hasText: model }).click();
  await phone.tap('Bid');
  await phone.sees('Submit bid');
}

test('Acceptance 3, filters: lease plus Hyundai lists one row of three', async () => {
  await partner.request({
    productType: 'lease',
    brand: 'Hyundai',
    model: 'Grandeur',
  });
  await partner.request({
    productType: 'rental',
    brand: 'Kia',
    model: 'Sorento',
  });
  await partner.request({
    productType: 'instalment',
    brand: 'BMW',
    model: 'X3',
  });
  const phone = await openPhone({ as: dealer });
  const rows = () => phone.page.getByTestId('request').allInnerTexts();
  await expect.poll(rows).toHaveLength(3);

  await phone.tap('Filters');
  await phone.tap('Lease');
  await phone.tap('Hyundai');
  await phone.tap('Apply');

  await expect
    .poll(rows)
    .toEqual([expect.stringContaining('Hyundai Grandeur')]);
});

test('Acceptance 4, bid validation: a term of 18 gets an inline error, and nothing is saved', async () => {
  const request = await partner.request({ productType: 'lease' });
  const phone = await openPhone({ as: dealer });
  await openBidForm(phone, request);

  await phone.fill({ 'Monthly payment': '885,000', 'Term (months)': '18' });
  await phone.tap('Submit bid');

  await phone.sees(/12, 24, 36, 48,? (or )?60/);
  expect(await phone.field('Term (months)').getAttribute('aria-invalid')).toBe(
    'true',
  );
  expect(await bidsOn(request)).toEqual([]);
});

test('Acceptance 5, template reuse: "Standard 36" fills every field and both services', async () => {
  const first = await partner.request({ model: 'Grandeur' });
  const second = await partner.request({ model: 'Palisade' });
  const services = ['Window tint', 'Dashcam'];
  const fields = {
    'Monthly payment': '855,000',
    'Term (months)': '36',
    'Residual value': '50',
    Discount: '1,000,000',
    'Window tint note': '전면 35%',
    'Dashcam note': '2채널',
    Comment: '2주 안에 출고됩니다.',
  };
  const phone = await openPhone({ as: dealer });
  await openBidForm(phone, first);
  for (const service of services) {
    await phone.tap(service);
  }
  await phone.fill(fields);
  await phone.tap('Save as template');
  await phone.fill({ 'Template name': 'Standard 36' });
  await phone.tap('Save');
  await phone.sees('Template saved');

  await phone.restart();
  await openBidForm(phone, second);
  expect(await phone.field('Monthly payment').inputValue()).toBe('');
  await phone.tap('Load template');
  await phone.sees('Manage templates');
  await phone.tap(/^Standard 36/);

  for (const [label, value] of Object.entries(fields)) {
    await expect.poll(() => phone.field(label).inputValue()).toBe(value);
  }
  for (const service of services) {
    expect(await phone.control(service).isChecked()).toBe(true);
  }
});

test('Acceptance 6, deadline passed: a form left open for the last minute is refused', async () => {
  const request = await partner.request({ deadline: inSeconds(60) });
  const phone = await openPhone({ as: dealer });
  await openBidForm(phone, request);
  await phone.fill({ 'Monthly payment': '885,000', 'Residual value': '50' });
  expect(await phone.control('Submit bid').isEnabled()).toBe(true);

  const status = async () =>
    (await ok(partner.get(`/partner/requests/${request.id}`))).status;
  await expect
    .poll(status, { timeout: 90_000, interval: 500 })
    .not.toBe('open');
  await phone.control('Submit bid').click({ force: true });

  await phone.sees('Deadline passed');
  expect(
    await outcome(dealer.put(`/requests/${request.id}/bid`, sampleBid())),
  ).toBe('409 deadline_passed');
  expect(await bidsOn(request)).toEqual([]);
});

test("Acceptance 7, selection: A gets a push and a deal with the phone number, and B's bid is lost", async () => {
  const rival = await server.dealer();
  const request = await partner.request();
  const bid = await dealer.bid(request);
  await rival.bid(request, { monthlyPayment: 899_000 });
  const phoneA = await openPhone({ as: dealer });
  await phoneA.isLive();

  const dealId = await partner.select(bid, { phone: '010-9876-5432' });

  await expect
    .poll(() => phoneA.pushes())
    .toMatchObject([{ type: 'selection', requestId: request.id, dealId }]);
  await phoneA.tapPush((await phoneA.pushes())[0]);
  await phoneA.sees('Consultation', 'Step 1 of 5', '010-9876-5432');

  const phoneB = await openPhone({ as: rival });
  await phoneB.tap('My bids');
  await expect
    .poll(() => phoneB.control(/Grandeur/).innerText())
    .toContain('Lost');
});
