import { expect, test } from 'vitest';
import { limits } from '@chulgo/domain';
import { valuesIn } from '../support/bidForm';
import { usePhones } from '../support/browser';
import { ok, outcome } from '../support/client';
import { randomName, randomPassword } from '../support/samples';
import { useServer } from '../support/server';

const server = useServer();
const openPhone = usePhones(server);

async function submitId(phone, file = undefined) {
  await phone.tap('Choose photo');
  await (file
    ? phone.pickFiles({ name: 'id.jpg', mimeType: 'image/jpeg', buffer: file })
    : phone.pickPhotos('ID card'));
  await phone.page.getByRole('img', { name: 'Employee ID' }).waitFor();
  await phone.tap('Submit for review');
}

test('an ID that can’t be taken or sent says why, and a failed one is retried after a restart', async () => {
  const dealer = await server.dealer({ status: 'draft' });
  const phone = await openPhone({ as: dealer, controls: { denyCamera: true } });
  await phone.tap('Submit for review');
  await phone.sees('Add a photo of your employee ID.');

  await phone.tap('Take photo');
  await phone.sees(/isn’t allowed to use the camera/);
  await phone.tap('Open settings');
  expect(await phone.handedOver()).toMatchObject([{ to: 'openSettings' }]);

  await submitId(phone, Buffer.from('not a picture'));
  await phone.sees(/That file isn’t a photo/);
  await submitId(phone, Buffer.alloc(limits.imageBytes + 1));
  await phone.sees(/The limit is 10 MB/);
  expect(await phone.control('Retry').count()).toBe(0);

  await phone.set({ failUploads: true });
  await phone.fill({ Dealership: '현대 판교지점' });
  await submitId(phone);
  await phone.sees('Upload failed', 'Retry');
  expect(await phone.accessibilityFaults()).toEqual([]);
  await phone.tap('Sign out');
  await phone.sees(/haven’t been sent/);
  await phone.tap('Cancel');

  await phone.set({ failUploads: false, offline: true });
  await phone.restart();
  await phone.sees(
    'Offline',
    'Upload failed',
    /can’t be uploaded while you’re offline/,
  );
  expect(await phone.control('Retry').isDisabled()).toBe(true);

  await phone.set({ offline: false });
  await phone.tap('Retry');
  await phone.sees('Pending Status', '현대 판교지점');
  await expect.poll(() => phone.countFiles()).toBe(0);
});

test('an application is edited with its photo kept, and the screen follows each decision by itself', async () => {
  const [dealer, reviewer] = await Promise.all([
    server.dealer({ status: 'draft' }),
    server.reviewer(),
  ]);
  const decide = (decision, body = undefined) =>
    ok(reviewer.post(`/review/dealers/${dealer.id}/${decision}`, body));
  const phone = await openPhone({ as: dealer });
  await submitId(phone);
  await phone.tap('Edit and resubmit');
  const first = await ok(dealer.get('/me'));

  await phone.tap('Open Employee ID');
  const picture = phone.page.getByRole('dialog').locator('img');
  await expect
    .poll(() => picture.evaluate(image => image.naturalWidth))
    .toBeGreaterThan(0);
  const widthShown = async () => (await picture.boundingBox()).width;
  const fitted = await widthShown();
  await phone.tap('Zoom in');
  await expect.poll(widthShown).toBe(2 * fitted);
  expect(await phone.accessibilityFaults()).toEqual([]);
  await phone.tap('Close');

  await phone.fill({ Name: '박서윤' });
  await phone.tap('Resubmit');
  await phone.sees('Pending Status', '박서윤');
  const second = await ok(dealer.get('/me'));
  expect(second).toMatchObject({
    idCardPath: first.idCardPath,
    revision: first.revision + 1,
  });

  await decide('approve', { revision: second.revision });
  await phone.sees('Dashboard');

  await decide('suspend', { reason: 'Bait quotes' });
  await phone.sees('Account suspended', 'Bait quotes');
  const { supportEmail } = await ok(dealer.get('/operator'));
  await phone.tap(supportEmail);
  expect(await phone.handedOver()).toEqual([
    { to: 'mail', value: supportEmail },
  ]);

  await decide('reinstate');
  await phone.sees('Dashboard');
});

test('typed details outlast an ended session, and are gone once they are sent', async () => {
  const dealer = await server.dealer({ status: 'draft' });
  const phone = await openPhone({ as: dealer });
  await phone.fill({ Dealership: '현대 판교지점', Phone: '010 2345' });
  await ok(dealer.post('/auth/signout'));
  await phone.restart();
  await phone.sees(/^Your session has ended/);
  await phone.fill({ Email: dealer.email, Password: dealer.password });
  await phone.tap('Sign in');
  await expect
    .poll(() => valuesIn(phone, 'Dealership', 'Phone'))
    .toEqual(['현대 판교지점', '010 2345']);

  await phone.fill({ Phone: '010 2345 6789' });
  await submitId(phone);
  await phone.sees('Pending Status', '현대 판교지점');
  await expect
    .poll(async () => JSON.stringify(await phone.stored()))
    .not.toContain('010 2345');
});

test('a mistyped address is corrected, then confirmed', async () => {
  const dealer = await server.dealer({
    status: 'pending',
    emailConfirmed: false,
  });
  const email = `${randomName('right')}@example.com`;
  const phone = await openPhone({ as: dealer });
  await phone.fill({ 'Six-digit code': '000000' });
  await phone.tap('Confirm');
  await phone.sees('That code is wrong or has expired.');

  await phone.tap('Wrong address?');
  await phone.fill({ Email: email, Password: randomPassword() });
  await phone.tap('Save');
  await phone.sees('That password is wrong.');
  expect(await phone.accessibilityFaults()).toEqual([]);
  await phone.fill({ Password: dealer.password });
  await phone.tap('Save');
  await phone.sees(email);

  await phone.fill({ 'Six-digit code': await server.nextCode(email) });
  await phone.tap('Confirm');
  await phone.seesNo('Confirm your email');
  expect(await ok(dealer.get('/me'))).toMatchObject({
    email,
    emailConfirmed: true,
  });
});

test('an account is deleted only once no customer is waiting', async () => {
  const [dealer, partner] = await Promise.all([
    server.dealer(),
    server.partner(),
  ]);
  const { request } = await partner.award(dealer);
  const phone = await openPhone({ as: dealer });
  await phone.tap(/^Profile/);
  await phone.tap('Delete account');
  await phone.fill({ Password: dealer.password });
  await phone.tap('Delete account');
  await phone.sees(/A customer is still waiting/);

  await ok(
    partner.post(`/partner/requests/${request.id}/cancellation`, {
      reason: 'Moving abroad',
    }),
  );
  await phone.tap('Delete account');
  await phone.sees('Forgot your password?');
  expect(await phone.text(/Your session has ended/).count()).toBe(0);
  expect(await outcome(dealer.get('/me'))).toBe('401 unauthenticated');
  await expect
    .poll(async () => JSON.stringify(await phone.stored()))
    .not.toContain(dealer.id);
});
