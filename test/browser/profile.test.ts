import { expect, test } from 'vitest';
import { usePhones } from '../support/browser';
import { ok } from '../support/client';
import { randomPassword } from '../support/samples';
import { useServer } from '../support/server';

const server = useServer();
const openPhone = usePhones(server);

async function openProfile(columns = {}, options = {}) {
  const [partner, dealer] = await Promise.all([
    server.partner(),
    server.dealer(columns),
  ]);
  const phone = await openPhone({ as: dealer, ...options });
  await phone.isLive();
  await phone.tap('Profile');
  return { partner, dealer, phone };
}

async function signInElsewhere({ email, password }) {
  const { token } = await ok(
    server.client().post('/auth/signin', { email, password }),
  );
  return server.client(token);
}

test('after an edit, the preview holds just what a partner receives', async () => {
  const { partner, dealer, phone } = await openProfile(
    {},
    { width: 320, height: 568 },
  );
  const bid = await dealer.bid(await partner.request({ brand: 'Volvo' }));
  const received = async () =>
    (await ok(partner.get(`/partner/requests/${bid.requestId}/bids`))).items[0]
      .dealer;

  await phone.tap('Edit profile');
  await phone.tap('Kia');
  await phone.fill({
    Introduction: '가'.repeat(501),
    Dealership: '기아 송파지점',
    Phone: '010 2345 6789',
  });
  await phone.tap('Choose photo');
  await phone.pickPhotos('Portrait');
  await phone.seesPicture('Profile photo');
  await phone.tap('Save');
  await phone.sees('501 / 500', /too long/i);
  await phone.seesUnscrolled(/too long/i);
  expect(await phone.accessibilityFaults()).toEqual([]);
  await phone.fill({ Introduction: '견적 그대로 <b>100%</b> 출고' });
  await phone.tap('Save');
  await phone.sees('Profile saved', 'How customers see you', /010-2345-6789/);
  await phone.seesPicture('Profile photo');

  const words = {
    name: '박서준',
    dealership: '기아 송파지점',
    specialtyBrands: ['Hyundai', 'Kia'],
    intro: '견적 그대로 <b>100%</b> 출고',
  };
  expect(await received()).toEqual({
    ...words,
    id: dealer.id,
    photoUrl: expect.stringMatching(/^\/media\//),
  });
  const preview = await phone.page.getByTestId('preview').innerText();
  expect(preview.split('\n')).toEqual(Object.values(words).flat());

  await phone.tap('Edit profile');
  await phone.tap('Remove photo');
  await phone.sees('Remove your photo?');
  await phone.tap('Remove photo');
  await expect.poll(received).toMatchObject({ photoUrl: null });
});

test('typed text outlasts a failed save and an ended session, and goes only when the dealer agrees', async () => {
  const { dealer, phone } = await openProfile();
  const typed = () => phone.field('Introduction').inputValue();
  await phone.tap('Edit profile');
  await phone.fill({ Introduction: 'Nine years of leases' });
  await phone.page.route(
    '**/api/me/profile',
    route => route.fulfill({ status: 503 }),
    { times: 1 },
  );
  await phone.tap('Save');
  await phone.sees(/briefly unavailable/);
  await phone.tap('Back');
  await phone.tap('Keep editing');

  await ok((await signInElsewhere(dealer)).post('/auth/signout-others'));
  await phone.sees(/^Your session has ended/);
  await phone.fill({ Email: dealer.email, Password: dealer.password });
  await phone.tap('Sign in');
  await phone.tap('Profile');
  await phone.tap('Edit profile');
  await expect.poll(typed).toBe('Nine years of leases');

  await phone.tap('Back');
  await phone.tap('Discard');
  await phone.tap('Edit profile');
  await phone.sees('0 / 500');
  expect(await typed()).toBe('');
});

test('pushes follow the specialty brands and obey the toggles', async () => {
  const { partner, dealer, phone } = await openProfile();
  const pushed = async () =>
    (await phone.pushes()).map(push => push.title).sort();
  async function toggle(label, saved) {
    await phone.tap(label);
    await expect.poll(() => ok(dealer.get('/me'))).toMatchObject(saved);
  }

  await phone.tap('Edit profile');
  await phone.tap('Hyundai');
  await phone.tap('Kia');
  await phone.tap('Save');
  await phone.sees('Profile saved');
  await toggle('New requests by email', { mailMatchingRequests: true });
  await toggle('Selection results', { pushOptIn: { selection: false } });
  // Events arrive in order, so the last one's push shows that the others made none.
  await partner.award(dealer, { request: { brand: 'Hyundai' } });
  await partner.request({ brand: 'Kia', model: 'Ray' });
  await expect.poll(pushed).toEqual(['New request: Kia Ray']);

  await toggle('Selection results', { pushOptIn: { selection: true } });
  await toggle('New requests', { pushOptIn: { newRequest: false } });
  await partner.award(dealer, { request: { brand: 'Kia', model: 'EV3' } });
  await expect
    .poll(pushed)
    .toEqual(['New request: Kia Ray', 'Your bid was selected']);

  await phone.set({ offline: true });
  await phone.tap('New requests');
  await phone.sees(/can’t be reached/);
  await expect
    .poll(() => phone.control('New requests').isChecked())
    .toBe(false);
});

test('it says what keeps news from arriving, in either language', async () => {
  const { dealer, phone } = await openProfile(
    { emailConfirmed: false },
    { controls: { denyNotifications: true } },
  );
  await phone.sees(
    'Notifications are off',
    'Confirm your email',
    /nothing can wake a closed app.*once you confirm your email/,
  );
  expect(await phone.accessibilityFaults()).toEqual([]);
  await phone.tap('Open settings');
  await expect
    .poll(() => phone.handedOver())
    .toMatchObject([{ to: 'openSettings' }]);

  await phone.tap('Resend');
  await phone.fill({ 'Six-digit code': await server.nextCode(dealer.email) });
  await phone.tap('Confirm');
  await phone.sees(/we also mail you selection results and review decisions/);
  await phone.seesNo('Confirm your email');

  await phone.tap('한국어');
  await phone.sees('알림이 꺼져 있어요');
  await expect
    .poll(() => ok(dealer.get('/me')))
    .toMatchObject({ language: 'ko' });
});

test('other devices are signed out on request and by a new password, which then deletes the account', async () => {
  const { dealer, phone } = await openProfile();
  const statusOf = async device => (await device.get('/me')).status;
  await phone.tap('Privacy notice');
  await phone.sees(/30 days/);
  await phone.tap('Back');

  const tablet = await signInElsewhere(dealer);
  await phone.tap('Sign out other devices');
  await phone.tap('Sign them out');
  await phone.sees('Your other devices are signed out');
  expect(await statusOf(tablet)).toBe(401);

  const oldPhone = await signInElsewhere(dealer);
  const password = randomPassword();
  await phone.tap('Change password');
  await phone.fill({ 'Current password': password, 'New password': password });
  await phone.tap('Change password');
  await phone.sees('That password is wrong.');
  await phone.fill({ 'Current password': dealer.password });
  await phone.tap('Change password');
  await phone.sees('Password changed');
  expect([await statusOf(oldPhone), await statusOf(dealer)]).toEqual([
    401, 200,
  ]);

  await phone.tap('Delete account');
  await phone.fill({ Password: password });
  await phone.tap('Delete account');
  await phone.sees('Forgot your password?');
  expect(await statusOf(dealer)).toBe(401);
});
