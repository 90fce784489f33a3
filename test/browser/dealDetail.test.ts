import { expect, test } from 'vitest';
import { kstMidnight, minuteMs } from '@chulgo/domain';
import { usePhones } from '../support/browser';
import { ok } from '../support/client';
import { advanceDeal, inDays, keepClearOfMidnight } from '../support/deals';
import { useServer } from '../support/server';

const server = useServer();
const openPhone = usePhones(server);
keepClearOfMidnight();

async function wonDeal(stage) {
  const [partner, dealer] = await Promise.all([
    server.partner(),
    server.dealer(),
  ]);
  const { request, dealId } = await partner.award(dealer, {
    bid: {
      services: [
        { type: 'tint', note: 'Front 35%' },
        { type: 'dashcam', note: '' },
      ],
    },
  });
  await advanceDeal(server, dealer, dealId, stage);
  const read = () => ok(dealer.get(`/deals/${dealId}`));
  return { partner, dealer, request, read };
}

async function openDeal(phone) {
  await phone.tap(/^Customers/);
  await phone.tap(/^민, Hyundai Grandeur/);
  await phone.sees('김민준', '010-9876-5432');
}

const storedText = async phone => JSON.stringify(await phone.stored());

test('a deal goes from consultation to delivery, and a failed upload is retried after a restart', async () => {
  const { dealer, read } = await wonDeal('consultation');
  const phone = await openPhone({ as: dealer });
  await openDeal(phone);
  expect(await phone.accessibilityFaults()).toEqual([]);

  await phone.tap('Share terms');
  const [{ value: summary }] = await phone.handedOver();
  expect(summary).toContain('Monthly payment: ₩885,548\nTerm: 36 months');
  expect(summary).toContain('Window tint: Front 35%');

  await phone.fill({ 'Consultation notes': '흰색 선호' });
  await phone.tap('Next stage');
  await phone.sees('Step 2 of 5');
  await phone.tap('Next stage');
  await phone.sees('Choose the contract date first.');
  await phone.tap(/^Contract date/);
  await phone.pickDate(inDays(0));
  await phone.seesNo('Choose the contract date first.');
  await phone.tap('Next stage');
  await phone.tap(/^Delivery date/);
  await phone.pickDate(inDays(5));
  await phone.sees(/^Delivery date: /);
  await phone.tap('Next stage');
  await phone.tap('Window tint');
  await phone.tap('Next stage');
  await phone.sees('Still to tick: Dashcam');
  await phone.tap('Dashcam');
  await phone.control('Step back').dblclick();
  await phone.sees('Step 3 of 5');
  await phone.tap('Next stage');
  await phone.sees('Step 4 of 5');
  await phone.tap('Next stage');
  await phone.tap('Complete');
  await phone.sees('Add at least one delivery photo.');

  await phone.tap('Choose photo');
  await phone.pickPhotos('Car side', 'Keys');
  await phone.tap('Remove Delivery photo 2');
  await phone.tap('Remove photo');
  await phone.set({ failUploads: true });
  await phone.tap('Choose photo');
  await phone.pickPhotos('Car front');
  await phone.sees('Upload failed');
  await phone.tap('Complete');
  await phone.sees('Retry or discard the failed upload first.');

  await phone.restart();
  await openDeal(phone);
  await phone.sees('Upload failed');
  await phone.set({ failUploads: false });
  await phone.tap('Retry');
  await phone.tap('Open Delivery photo 2');
  await phone.tap('Close');
  await phone.tap('Complete');
  await phone.sees('Delivered');

  for (const name of ['Cancel deal', 'Step back', 'Add note', /^Remove/]) {
    expect(await phone.control(name).count()).toBe(0);
  }
  expect(await read()).toMatchObject({
    stage: 'delivered',
    consultNotes: '흰색 선호',
    photoPaths: [expect.any(String), expect.any(String)],
  });
  await expect.poll(() => phone.countFiles()).toBe(0);
});

test.each(['Asia/Seoul', 'America/Los_Angeles'])(
  'at 00:30 KST, a phone in %s offers the Korean day and stores the one picked',
  async timeZone => {
    const { dealer, read } = await wonDeal('contract');
    const halfPast = kstMidnight('2027-02-01') + 30 * minuteMs;
    const phone = await openPhone({
      as: dealer,
      timeZone,
      clockSkewMs: halfPast - Date.now(),
    });
    await phone.page.route(/\/api\/(?!requests\/stream)/, async route => {
      const response = await route.fetch();
      const headers = { ...response.headers(), 'x-server-time': `${halfPast}` };
      await route.fulfill({ response, headers });
    });
    await openDeal(phone);

    await phone.tap(/^Contract date/);
    expect(await phone.field('Contract date').inputValue()).toBe('2027-02-01');
    await phone.pickDate('2027-02-03');
    await phone.sees('Wed, Feb 3', 'Contract date: Feb 3');
    expect((await read()).contractDate).toBe('2027-02-03');
    await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
  },
);

test('a note survives a lost connection and a restart, and a lost answer adds it once', async () => {
  const { dealer, read } = await wonDeal('contract');
  const phone = await openPhone({ as: dealer });
  await openDeal(phone);
  await phone.fill({ 'New note': '토요일 방문' });
  await phone.page.route(
    '**/notes',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await phone.tap('Add note');
  await phone.sees(/can’t be reached/);
  const [{ id }] = (await read()).timeline;
  await expect
    .poll(() => storedText(phone))
    .toMatch(new RegExp(`note/.{0,80}${id}`));

  await phone.restart();
  await openDeal(phone);
  expect(await phone.field('New note').inputValue()).toBe('토요일 방문');
  await phone.tap('Add note');
  await expect.poll(() => phone.field('New note').inputValue()).toBe('');
  expect((await read()).timeline).toMatchObject([
    { text: '토요일 방문' },
    { kind: 'stage' },
  ]);

  await phone.tap('Edit consultation notes');
  await phone.fill({ 'Consultation notes': '법인 명의\n', 'New note': '서류' });
  await phone.tap('Save notes');
  await phone.control('Edit consultation notes').waitFor();
  await phone.tap('Cancel deal');
  await phone.tap('Finance was declined');
  await phone.tap('Cancel deal');
  await phone.sees('You cancelled this deal', 'Finance was declined');
  await phone.sees('법인 명의', '서류');
  expect(await phone.text(/wasn’t saved before/).count()).toBe(1);
});

test('ticks made offline are sent on reconnect, and a refused one is told', async () => {
  const { partner, dealer, request, read } = await wonDeal('checklist');
  const phone = await openPhone({ as: dealer });
  await openDeal(phone);
  await phone.set({ offline: true });
  await phone.tap('Window tint');
  await phone.sees(/^Ticks are kept on this phone/);
  await phone.set({ offline: false });
  await expect.poll(async () => (await read()).checklist[0].done).toBe(true);

  await phone.set({ offline: true });
  await phone.tap('Dashcam');
  await ok(
    partner.post(`/partner/requests/${request.id}/cancellation`, {
      reason: 'Bought elsewhere',
    }),
  );
  await phone.set({ offline: false });
  await phone.sees(
    /^Not saved: .*Dashcam/,
    'The customer backed out',
    'Bought elsewhere',
  );
  await phone.tap('Got it');
  await phone.seesNo(/^Not saved/);
});
