import { expect, test } from 'vitest';
import { RequestDigest } from '../../server/src/notifications/requestDigest.service';
import { ok, outcome } from '../support/client';
import { useServer } from '../support/server';

const server = useServer();

const subjectsTo = ({ email }) =>
  server.mails
    .filter(mail => mail.to.includes(email))
    .map(mail => mail.subject);

const allJobsDone = () =>
  expect.poll(() => server.sql('select from graphile_worker.jobs')).toEqual([]);

test('the inbox is paged, newest first, and is marked read up to an entry', async () => {
  const [dealer, rival, partner] = await Promise.all([
    server.dealer(),
    server.dealer(),
    server.partner(),
  ]);
  const wins = [];
  for (const model of ['Avante', 'Sonata', 'Tucson']) {
    wins.unshift(await partner.award(dealer, { request: { model } }));
  }
  const first = await ok(dealer.get('/notifications?limit=2'));
  const rest = await ok(
    dealer.get(`/notifications?cursor=${first.nextCursor}`),
  );
  expect([...first.items, ...rest.items]).toMatchObject(
    wins.map(({ request, dealId }) => ({
      type: 'selection',
      result: 'selected',
      requestId: request.id,
      dealId,
      readAt: null,
    })),
  );
  expect([first.unreadCount, rest.nextCursor]).toEqual([3, null]);

  const upTo = { upToId: first.items[1].id };
  expect(await outcome(rival.post('/notifications/read', upTo))).toBe(
    '404 not_found',
  );
  expect(await outcome(dealer.post('/notifications/read', upTo))).toBe('204');
  const after = await ok(dealer.get('/notifications'));
  expect(after.items.map(item => item.readAt === null)).toEqual([
    true,
    false,
    false,
  ]);
  expect(after.unreadCount).toBe(1);
  expect(await ok(rival.get('/notifications'))).toEqual({
    items: [],
    nextCursor: null,
    unreadCount: 0,
  });
});

test('results are mailed in each language, to those who may and want to have them', async () => {
  const silenced = { pushOptIn: { newRequest: true, selection: false } };
  const dealers = await Promise.all(
    [silenced, { language: 'ko' }, {}, silenced, { emailConfirmed: false }].map(
      columns => server.dealer(columns),
    ),
  );
  const [winner, , suspended] = dealers;
  const [partner, reviewer] = [await server.partner(), await server.reviewer()];
  const request = await partner.request({
    model: 'Kona\nBcc: spy@example.com',
  });
  const [winning] = await Promise.all(
    dealers.map(dealer => dealer.bid(request)),
  );
  await ok(
    reviewer.post(`/review/dealers/${suspended.id}/suspend`, {
      reason: '<b>Bait</b> quotes',
    }),
  );
  await partner.select(winning);
  await allJobsDone();

  expect(dealers.map(subjectsTo)).toEqual([
    ['[Chulgo] Your bid was selected: Hyundai Kona Bcc: spy@example.com'],
    ['[출고] 다른 견적이 선택됐어요: 현대 Kona Bcc: spy@example.com'],
    ['[Chulgo] Your account was suspended'],
    [],
    [],
  ]);
  expect(server.mails.flatMap(mail => mail.to)).not.toContain(
    'spy@example.com',
  );
  expect((await server.nextMail(suspended.email)).text).toContain(
    'Reason: <b>Bait</b> quotes',
  );
  expect((await server.nextMail(winner.email)).text).not.toMatch(/민준|9876/);
});

test('matching requests are mailed together, once, and at most every ten minutes', async () => {
  const asks = { mailMatchingRequests: true, specialtyBrands: ['Kia'] };
  const [dealer, ...others] = await Promise.all(
    [
      {},
      { mailMatchingRequests: false },
      { emailConfirmed: false },
      { status: 'suspended' },
      { specialtyBrands: ['BMW'] },
    ].map(columns => server.dealer({ ...asks, ...columns })),
  );
  const partner = await server.partner();
  const post = model => partner.request({ brand: 'Kia', model });
  const digest = server.app.get(RequestDigest);
  async function afterMinutes(minutes) {
    await server.sql(
      `with moved as (update requests set created_at = created_at - $1::interval)
       update request_digests set sent_at = sent_at - $1::interval, covered_until = covered_until - $1::interval`,
      [`${minutes} minutes`],
    );
    await Promise.all([digest.sendDue(), digest.sendDue(), digest.sendDue()]);
  }
  const modelsMailed = async () =>
    (await server.nextMail(dealer.email)).text.match(/(?<=^Kia )\w+/gm);

  await post('Sorento');
  await post('Carnival');
  await dealer.bid(await post('Morning'));
  await afterMinutes(1);
  expect(await modelsMailed()).toEqual(['Carnival', 'Sorento']);
  await expect
    .poll(() =>
      server.sql('select from request_digests where covered_until is null'),
    )
    .toEqual([]);

  await post('Seltos');
  await afterMinutes(8);
  expect(subjectsTo(dealer)).toHaveLength(1);
  await afterMinutes(2);
  expect(await modelsMailed()).toEqual(['Seltos']);
  expect(subjectsTo(dealer)).toEqual([
    '[Chulgo] 2 new requests for your brands',
    '[Chulgo] 1 new request for your brands',
  ]);
  expect(others.flatMap(subjectsTo)).toEqual([]);
});
