import { afterAll, beforeAll, expect, test } from 'vitest';
import { Hasher } from '../../server/src/auth/hasher';
import { Purge } from '../../server/src/auth/purge.service';
import { startServer } from '../../server/src/server';
import { readSettings } from '../../server/src/settings';
import { newAddress } from '../support/applicants';
import { clientOf, ok, outcome } from '../support/client';
import { randomPassword } from '../support/samples';
import { useServer } from '../support/server';

const server = useServer({ TRUST_PROXY: '127.0.0.1' });
const office = '192.0.2.1';
let second;
let calls = 0;

beforeAll(async () => {
  second = await startServer(
    readSettings({ ...server.env, LOG_LEVEL: 'silent' }),
  );
});
afterAll(() => second.close());

/** Calls the two servers in turn, as a proxy would for a phone at `network`. */
const post = (action, body, network = office) =>
  clientOf([server, second][calls++ % 2].url).call(
    'POST',
    `/auth/${action}`,
    body,
    { 'x-forwarded-for': network },
  );

/** Makes the calls at once, and counts the answers by status. */
async function tally(length, call) {
  const counts = {};
  for (const { status } of await Promise.all(
    Array.from({ length }, (_, index) => call(index)),
  )) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}

const letPass = time =>
  server.sql('update attempts set expires_at = expires_at - $1::interval', [
    time,
  ]);

const otherThan = code => (code === '000000' ? '000001' : '000000');

test.each(['dealer', 'reviewer', 'stranger'])(
  'the limits are exact, and the same, for the address of a %s',
  async who => {
    const email =
      who === 'stranger' ? newAddress() : (await server[who]()).email;
    expect(
      await tally(14, () => post('signin', { email, password: 'wrong' })),
    ).toEqual({ 401: 10, 429: 4 });
    expect(
      await tally(24, () => post('signin', { email, code: '000000' })),
    ).toEqual({ 401: 20, 429: 4 });
    expect(
      await tally(12, () => post('code', { email, purpose: 'signin' })),
    ).toEqual({ 202: 10, 429: 2 });

    // Each purpose is counted apart.
    expect(
      await outcome(
        post('reset', { email, code: '000000', password: randomPassword() }),
      ),
    ).toBe('401 invalid_credentials');
    expect(await outcome(post('code', { email, purpose: 'reset' }))).toBe(
      '202',
    );
  },
);

test('ten wrong passwords shut out one network, an IPv6 /64 too, for 15 minutes', async () => {
  const { email, password } = await server.dealer();
  await tally(10, index =>
    post('signin', { email, password: 'wrong' }, `2001:db8::${index}`),
  );
  const signIn = network => post('signin', { email, password }, network);
  const { status, headers } = await signIn('2001:db8::99');
  expect(status).toBe(429);
  expect(Number(headers.get('retry-after'))).toBeGreaterThan(600);
  expect(await outcome(signIn('2001:db8:1::1'))).toBe('200');
  await letPass('15 minutes');
  expect(await outcome(signIn('2001:db8::99'))).toBe('200');
});

test('a hundred wrong passwords from new networks shut those out for a day, and not the owner', async () => {
  const { email, password } = await server.dealer();
  const signIn = network =>
    outcome(post('signin', { email, password }, network));
  expect(await signIn(office)).toBe('200');
  expect(
    await tally(104, index =>
      post('signin', { email, password: 'wrong' }, `198.51.100.${index}`),
    ),
  ).toEqual({ 401: 100, 429: 4 });
  await letPass('23 hours');
  expect(await signIn('203.0.113.1')).toBe('429 rate_limited');
  expect(await signIn(`::ffff:${office}`)).toBe('200');
  await letPass('1 hour');
  expect(await signIn('203.0.113.1')).toBe('200');
});

test('a session gives no extra guesses at the password', async () => {
  const dealer = await server.dealer({ emailConfirmed: false });
  const password = 'wrong';
  const guesses = [
    () => dealer.delete('/me', { password }),
    () => dealer.put('/me/email', { email: newAddress(), password }),
    () =>
      dealer.put('/me/password', {
        currentPassword: password,
        password: randomPassword(),
      }),
  ];
  expect(await tally(12, index => guesses[index % 3]())).toEqual({
    422: 10,
    429: 2,
  });
  expect(
    await outcome(
      dealer.post('/auth/signin', { email: dealer.email, password }),
    ),
  ).toBe('429 rate_limited');
});

test.each([
  [4, 200],
  [5, 401],
])('after %i wrong tries, the right code gets %i', async (tries, status) => {
  const { email } = await server.dealer();
  await ok(post('code', { email, purpose: 'signin' }));
  const code = await server.nextCode(email);
  await tally(tries, () => post('signin', { email, code: otherThan(code) }));
  expect((await post('signin', { email, code })).status).toBe(status);
});

test('whoever guessed at a forgotten password gets in after a reset', async () => {
  const { email } = await server.dealer();
  const password = randomPassword();
  await tally(10, () => post('signin', { email, password }));
  await ok(post('code', { email, purpose: 'reset' }));
  await ok(
    post('reset', { email, password, code: await server.nextCode(email) }),
  );
  expect(await outcome(post('signin', { email, password }))).toBe('200');
});

test('an office of 50 signs in at once, while a flood is turned away', async () => {
  const staff = await Promise.all(
    Array.from({ length: 50 }, () => server.dealer()),
  );
  expect(
    await tally(50, index =>
      post('signin', {
        email: staff[index].email,
        password: staff[index].password,
      }),
    ),
  ).toEqual({ 200: 50 });

  const [{ hash }] = await server.sql(
    'select hash from passwords where account_id = $1',
    [staff[0].id],
  );
  const hasher = new Hasher();
  const flood = await Promise.all(
    Array.from({ length: 250 }, () =>
      hasher.matches(hash, 'wrong').catch(({ code }) => code),
    ),
  );
  expect([flood[199], flood[249]]).toEqual([false, 'unavailable']);
});

test('the purge takes what has expired, and nothing else', async () => {
  const [idle, active] = [await server.dealer(), await server.dealer()];
  await server.sql(
    "update sessions set last_used_at = now() - interval '31 days' where account_id = $1",
    [idle.id],
  );
  await server.sql(
    "insert into suspension_marks values ('old', '', now() - interval '366 days'), ('new', '', now() - interval '364 days')",
  );
  await server.sql('update codes set expires_at = now()');
  await letPass('25 hours');
  await ok(post('code', { email: newAddress(), purpose: 'reset' }));

  await server.app.get(Purge).run();
  expect(
    await server.sql(
      `select array(select hash from suspension_marks) as marks,
         array(select account_id from sessions where account_id = any($1)) as sessions,
         (select count(*)::int from codes) as codes, (select count(*)::int from attempts) as attempts`,
      [[idle.id, active.id]],
    ),
  ).toEqual([{ marks: ['new'], sessions: [active.id], codes: 1, attempts: 1 }]);
});
