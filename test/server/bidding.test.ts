import { setTimeout as sleep } from 'node:timers/promises';
import { beforeAll, expect, test } from 'vitest';
import { ok, outcome } from '../support/client';
import { inSeconds, sampleBid } from '../support/samples';
import { useServer } from '../support/server';

const server = useServer();
let partner;
let dealer;

beforeAll(async () => {
  partner = await server.partner();
  dealer = await server.dealer();
});

const bidPath = request => `/requests/${request.id}/bid`;
const bidCount = async request =>
  (await ok(partner.get(`/partner/requests/${request.id}`))).bidCount;
const passDeadline = (request, ago = '1 second') =>
  server.sql(
    'update requests set deadline = now() - $2::interval where id = $1',
    [request.id, ago],
  );

test('a bid is saved with its figures, and shows on the request', async () => {
  const request = await partner.request();
  const services = [{ type: 'tint', note: '전면 30%' }];
  const bid = await dealer.bid(request, { services, comment: ' 바로 출고 ' });
  expect(bid).toMatchObject({
    dealerId: dealer.id,
    status: 'submitted',
    revision: 1,
    residualPct: 50,
    residualValue: 25_000_000,
    totalCost: 31_879_728,
    impliedRatePct: 6,
    rank: null,
    services,
    comment: '바로 출고',
  });
  expect(await ok(dealer.get(`/requests/${request.id}`))).toMatchObject({
    myBid: bid,
    myBidStatus: 'submitted',
    bidCount: 1,
  });
});

test('edits and withdrawals raise the revision, repeats do not, and the first submittedAt stays', async () => {
  const request = await partner.request();
  const first = await dealer.bid(request);
  expect(await dealer.bid(request)).toEqual(first);
  expect(await dealer.bid(request, { discount: 1 })).toMatchObject({
    id: first.id,
    revision: 2,
  });

  expect(await outcome(dealer.delete(bidPath(request)))).toBe('204');
  expect(await outcome(dealer.delete(bidPath(request)))).toBe('204');
  expect(await bidCount(request)).toBe(0);

  expect(await dealer.bid(request, { discount: 1 })).toMatchObject({
    revision: 4,
    status: 'submitted',
    submittedAt: first.submittedAt,
  });
  expect(await bidCount(request)).toBe(1);
});

test('the residual that was typed is exact, and an instalment has none', async () => {
  const lease = await partner.request({ priceMin: 1, priceMax: 33_333_333 });
  expect(await dealer.bid(lease, { residualValue: 12_345_678 })).toMatchObject({
    residualValue: 12_345_678,
    residualPct: 37.04,
  });
  expect(await dealer.bid(lease, { residualPct: 45.555 })).toMatchObject({
    residualValue: 15_185_000,
    residualPct: 45.555,
  });
  const instalment = await partner.request({ productType: 'instalment' });
  expect(await dealer.bid(instalment)).toMatchObject({
    residualValue: 0,
    residualPct: 0,
  });
});

test.each([
  [{ termMonths: 18 }, { termMonths: 'term_choice' }],
  [{ monthlyPayment: 9_999 }, { monthlyPayment: 'payment_range' }],
  [{ monthlyPayment: 10_000_001 }, { monthlyPayment: 'payment_range' }],
  [{ residualPct: 80.01 }, { residualPct: 'residual_range' }],
  [{ residualValue: 40_000_001 }, { residualValue: 'residual_range' }],
  [{ residualValue: 1, residualPct: 1 }, { residualValue: 'residual_twice' }],
  [{ discount: 50_000_001 }, { discount: 'discount_range' }],
  [{ services: [{ type: 'ppf' }, { type: 'ppf' }] }, { services: 'duplicate' }],
])('%j is refused, and nothing is saved', async (terms, fields) => {
  const request = await partner.request();
  expect(await dealer.put(bidPath(request), sampleBid(terms))).toMatchObject({
    status: 422,
    body: { fields },
  });
  expect(await bidCount(request)).toBe(0);
});

test('after the deadline every write is late, a faulty one and a stranger’s too', async () => {
  const request = await partner.request();
  const bid = await dealer.bid(request);
  const stranger = await server.dealer();
  await passDeadline(request);
  const writes = [
    dealer.put(bidPath(request), sampleBid({ discount: 5 })),
    dealer.put(bidPath(request), sampleBid({ discount: 50_000_001 })),
    dealer.delete(bidPath(request)),
    stranger.put(bidPath(request), sampleBid()),
    stranger.delete(bidPath(request)),
  ];
  expect(await Promise.all(writes.map(outcome))).toEqual(
    writes.map(() => '409 deadline_passed'),
  );
  expect(await ok(dealer.get(`/requests/${request.id}`))).toMatchObject({
    status: 'closed',
    myBid: bid,
  });
  expect(await outcome(stranger.get(`/requests/${request.id}`))).toBe(
    '404 not_found',
  );
});

test('a bid that waits for the lock until the deadline passes is late', async () => {
  const request = await partner.request({ deadline: inSeconds(2) });
  const holder = await server.db.pool.connect();
  await holder.query('begin');
  await holder.query('select from requests where id = $1 for update', [
    request.id,
  ]);
  const waiting = outcome(dealer.put(bidPath(request), sampleBid()));
  await sleep(Date.parse(request.deadline) - Date.now() + 20);
  await holder.query('commit');
  holder.release();
  expect(await waiting).toBe('409 deadline_passed');
  expect(
    await server.sql('select from bids where request_id = $1', [request.id]),
  ).toEqual([]);
});

test('parallel bids, double taps and withdrawals leave the count right', async () => {
  const request = await partner.request();
  const dealers = await Promise.all(
    Array.from({ length: 12 }, () => server.dealer()),
  );
  await Promise.all(
    dealers.flatMap(each => [each.bid(request), each.bid(request)]),
  );
  await Promise.all(
    dealers
      .slice(0, 5)
      .flatMap(each => [
        each.delete(bidPath(request)),
        each.delete(bidPath(request)),
      ]),
  );
  expect(await bidCount(request)).toBe(7);
});

test('a withdrawal that races the first bid is confirmed only if it withdrew it', async () => {
  for (let round = 0; round < 150; round++) {
    const request = await partner.request();
    const [, answer] = await Promise.all([
      dealer.bid(request),
      sleep(round % 4).then(() => outcome(dealer.delete(bidPath(request)))),
    ]);
    const { myBidStatus } = await ok(dealer.get(`/requests/${request.id}`));
    expect(['204: withdrawn', '404 not_found: submitted']).toContain(
      `${answer}: ${myBidStatus}`,
    );
  }
});

test('a request that nobody chose on expires by the clock, and its bids are lost with no rank', async () => {
  const bidder = await server.dealer();
  const request = await partner.request();
  const bid = await bidder.bid(request);
  await passDeadline(request, '168 hours');
  expect((await ok(bidder.get('/bids?status=lost'))).items).toMatchObject([
    { status: 'lost', rank: null, request: { status: 'expired' } },
  ]);
  expect(await outcome(partner.trySelect(bid))).toBe('409 request_closed');
  await expect
    .poll(() =>
      server.sql('select result from notifications where account_id = $1', [
        bidder.id,
      ]),
    )
    .toEqual([{ result: 'expired' }]);
});

test('the previous bid is the dealer’s own latest on the same model and product', async () => {
  const [mine, rival] = [await server.dealer(), await server.dealer()];
  await mine.bid(await partner.request({ model: 'Tucson' }));
  const latest = await mine.bid(await partner.request({ model: 'Tucson' }));
  await mine.bid(
    await partner.request({ model: 'Tucson', productType: 'rental' }),
  );
  const path = `/requests/${
    (await partner.request({ model: 'Tucson' })).id
  }/previous-bid`;
  expect((await ok(mine.get(path))).bid).toMatchObject(latest);
  expect(await ok(rival.get(path))).toEqual({ bid: null });
});
