import { expect, test } from 'vitest';
import { usePhones } from '../support/browser';
import { ok, outcome } from '../support/client';
import { randomName, randomPassword } from '../support/samples';
import { useServer } from '../support/server';

const server = useServer();
const openPhone = usePhones(server);

const otherThan = code => String((Number(code) + 1) % 1e6).padStart(6, '0');

test('a wrong password keeps the form, and the right one opens a session that lasts until sign-out', async () => {
  const dealer = await server.dealer();
  const phone = await openPhone();
  const typed = dealer.email.toUpperCase();
  await phone.fill({ Email: typed, Password: randomPassword() });
  await phone.tap('Sign in');
  await phone.sees(/don’t match an account/);
  expect(await phone.field('Email').inputValue()).toBe(typed);
  expect(await phone.accessibilityFaults()).toEqual([]);

  await phone.fill({ Password: dealer.password });
  await phone.tap('Sign in');
  await phone.sees('Dashboard');
  await phone.restart();
  await phone.tap(/^Profile/);
  await phone.tap('Sign out');
  await phone.sees('Sign out of Chulgo?');
  await phone.tap('Sign out');
  await phone.sees('Forgot your password?');
  await phone.restart();
  await phone.sees('Forgot your password?');
});

test('a dealer signs in with a mailed code, and can ask for another', async () => {
  const { email } = await server.dealer();
  const phone = await openPhone();
  await phone.fill({ Email: email, Password: 'left behind' });
  await phone.tap('With a code');
  await phone.tap('Send code');
  await phone.fill({
    'Six-digit code': otherThan(await server.nextCode(email)),
  });
  await phone.tap('Sign in');
  await phone.sees('That code is wrong or has expired.');

  await phone.tap('Resend');
  const code = await server.nextCode(email);
  await phone.fill({
    'Six-digit code': `${code.slice(0, 3)} ${code.slice(3)}`,
  });
  await phone.tap('Sign in');
  await phone.sees('Dashboard');
});

test('a reviewer gives a password and then a code', async () => {
  const { email, password } = await server.reviewer();
  const phone = await openPhone();
  await phone.fill({ Email: email, Password: password });
  await phone.tap('Sign in');
  await phone.sees(/Reviewers also need the code/);
  await phone.fill({ 'Six-digit code': await server.nextCode(email) });
  await phone.tap('Sign in');
  await phone.sees('Applications', 'Dealers');
  expect(await phone.control('Requests').count()).toBe(0);
});

test('a reset sets a new password, and sends the other phone back to sign-in', async () => {
  const dealer = await server.dealer({ status: 'pending' });
  const other = await openPhone({ as: dealer });
  await other.sees('Pending Status');

  const phone = await openPhone();
  await phone.tap('Forgot your password?');
  await phone.sees('Reset password');
  await phone.fill({ Email: dealer.email });
  await phone.tap('Send code');
  await phone.fill({
    'Six-digit code': await server.nextCode(dealer.email),
    'New password': 'password123',
  });
  await phone.tap('Set new password');
  await phone.sees(/too common/);

  const password = randomPassword();
  await phone.fill({ 'New password': password });
  await phone.tap('Set new password');
  await phone.fill({ Password: password });
  expect(await phone.field('Email').inputValue()).toBe(dealer.email);
  await phone.tap('Sign in');
  await phone.sees('Pending Status');
  await other.sees(/Your session has ended/);
});

test('sign-up names each mistake, needs consent, and loses nothing on the way', async () => {
  const existing = await server.dealer();
  const email = `${randomName('new')}@example.com`;
  const password = randomPassword();
  const signIn = () =>
    server.client().post('/auth/signin', { email, password });
  const phone = await openPhone({ width: 320, height: 568 });
  await phone.tap('Sign up');
  await phone.fill({
    Name: '김민준',
    Email: email,
    Password: password,
    Phone: '010-123',
    Dealership: '기아 분당지점',
    'Brand affiliation': 'Kia',
  });
  await phone.tap('Create account');
  await phone.sees(/Enter a Korean number/, /Agree to the privacy notice to/);
  expect(await phone.accessibilityFaults()).toEqual([]);
  expect(await outcome(signIn())).toBe('401 invalid_credentials');

  await phone.tap('Read the privacy notice');
  await phone.sees('Erased 30 days after approval.');
  await phone.tap('Back');
  await phone.sees('Create account');
  await phone.tap('Back');
  await phone.tap('Keep editing');

  await phone.fill({ Phone: '+82 10-2345-6789', Email: existing.email });
  await phone.tap('Create account');
  await phone.seesUnscrolled(/Agree to the privacy notice to/);
  await phone.tap('I agree to the privacy notice');
  await phone.tap('Create account');
  await phone.seesUnscrolled(/already has an account/);

  await phone.fill({ Email: email });
  await phone.tap('Create account');
  await phone.sees('ID Upload');
  expect((await ok(signIn())).me).toMatchObject({
    status: 'draft',
    name: '김민준',
    phone: '01023456789',
    specialtyBrands: ['Kia'],
  });
});
