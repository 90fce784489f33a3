import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { beforeAll, expect, test } from 'vitest';
import { limits } from '@chulgo/domain';
import { outcome } from '../support/client';
import { useServer } from '../support/server';

const server = useServer({ RATE_LIMIT_PER_MINUTE: '20' });
const json = { 'content-type': 'application/json' };
let dealer;

beforeAll(async () => {
  dealer = await server.dealer();
});

test.each([
  ['cut short', '{"name":', '400 malformed'],
  ['not UTF-8', Buffer.from('{"name":"\xb0\xa1"}', 'latin1'), '400 malformed'],
  [
    'too large',
    JSON.stringify({ name: 'x'.repeat(limits.bodyBytes) }),
    '413 too_large',
  ],
  ['too deep', '['.repeat(30_000) + ']'.repeat(30_000), '413 too_large'],
  ['empty', '', '422 invalid'],
  ['poisoned', '{"name":"a","__proto__":{"x":1}}', '422 invalid'],
  ['led by a byte order mark', '\uFEFF{"name":"a"}', '201'],
])('a body that is %s', async (_, body, expected) => {
  expect(await outcome(dealer.call('POST', '/templates', body, json))).toBe(
    expected,
  );
});

test.each(['/requests', '/nowhere', '/requests/%zz', '/requests/12'])(
  '%s answers with the time, and may not be cached',
  async path => {
    const { headers, status } = await dealer.get(path);
    expect(status).toBe(path === '/requests' ? 200 : 404);
    expect(headers.get('x-server-time')).toMatch(/^\d{13}$/);
    expect(headers.get('cache-control')).toContain('no-store');
    expect(headers.get('x-content-type-options')).toBe('nosniff');
  },
);

test.each([
  ['is not percent-encoded', '그랜저', 400, 'malformed'],
  ['is too long', 'x'.repeat(20_000), 413, 'too_large'],
])('a URL that %s gets an error of ours', async (_, q, status, code) => {
  const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
  socket.write(`GET /requests?q=${q} HTTP/1.1\r\nHost: x\r\n\r\n`);
  const [head, body] = (await text(socket)).split('\r\n\r\n');
  expect(head).toContain(`HTTP/1.1 ${status}`);
  expect(head).toMatch(/x-server-time: \d{13}/);
  expect(JSON.parse(body).code).toBe(code);
});

test('a stranger with bad input hears only that they are a stranger', async () => {
  expect(await outcome(server.client('unknown').post('/templates', {}))).toBe(
    '401 unauthenticated',
  );
  expect(
    await outcome(
      (await server.dealer({ status: 'pending' })).get('/requests/12'),
    ),
  ).toBe('403 not_approved');
});

test.each([
  ['dealer', '719 hours', '721 hours'],
  ['reviewer', '11 hours', '13 hours'],
])('a %s’s session lasts %s idle, and not %s', async (role, within, beyond) => {
  const account = await server[role]();
  const callAfter = async idle => {
    await server.sql(
      'update sessions set last_used_at = last_used_at - $2::interval where account_id = $1',
      [account.id, idle],
    );
    return outcome(account.get('/me'));
  };
  expect([
    await callAfter(within),
    await callAfter(within),
    await callAfter(beyond),
  ]).toEqual(['200', '200', '401 unauthenticated']);
});

test('calls are limited for each session, and for each address without one', async () => {
  const refusals = async (count, call) =>
    (await Promise.all(Array.from({ length: count }, call))).filter(
      ({ status }) => status === 429,
    );
  const [busy, quiet, partner] = await Promise.all([
    server.dealer(),
    server.dealer(),
    server.partner(),
  ]);

  const refused = await refusals(22, () => busy.get('/templates'));
  expect(refused).toHaveLength(2);
  expect(Number(refused[0].headers.get('retry-after'))).toBeGreaterThan(0);
  expect(
    await refusals(50, () => partner.get(`/partner/requests/${partner.id}`)),
  ).toEqual([]);
  expect(
    await refusals(50, (_, index) =>
      server.client(`guess${index}`).get('/templates'),
    ),
  ).not.toEqual([]);
  expect(await outcome(quiet.get('/templates'))).toBe('200');
  expect(await outcome(server.client().get('/health/live'))).toBe('200');
});
