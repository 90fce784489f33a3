import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { ok, outcome } from '../support/client';
import { advanceDeal } from '../support/deals';
import { useServer } from '../support/server';

const server = useServer();

const backOut = (partner, request, reason = '다른 차로 결정') =>
  outcome(
    partner.post(`/partner/requests/${request.id}/cancellation`, { reason }),
  );

test('a customer backs out: the dealer is told once, and the partner hears of each stage', async () => {
  const heard = [];
  const receiver = createServer(async (request, response) => {
    heard.push(await json(request));
    response.end();
  });
  await once(receiver.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void receiver.close());
  const partner = await server.partner({
    webhookUrl: `http://127.0.0.1:${receiver.address().port}`,
  });
  const dealer = await server.dealer();
  const { request, dealId } = await partner.award(dealer);
  await advanceDeal(server, dealer, dealId, 'contract');

  expect(
    await Promise.all([backOut(partner, request), backOut(partner, request)]),
  ).toEqual(['204', '204']);
  expect(await ok(dealer.get(`/deals/${dealId}`))).toMatchObject({
    stage: 'cancelled',
    cancelledBy: 'customer',
    cancelReason: '다른 차로 결정',
    timeline: [{ from: 'contract', to: 'cancelled' }, { to: 'contract' }],
  });
  expect(
    await server.sql(
      `select account_id, result, reason from notifications where deal_id = $1 and type = 'dealCancelled'`,
      [dealId],
    ),
  ).toEqual([
    { account_id: dealer.id, result: 'byCustomer', reason: '다른 차로 결정' },
  ]);
  await expect
    .poll(
      () =>
        heard
          .filter(({ type }) => type === 'deal.stage_changed')
          .map(({ data }) => `${data.requestId} ${data.from} ${data.to}`)
          .sort(),
      { timeout: 15_000 },
    )
    .toEqual([
      `${request.id} consultation contract`,
      `${request.id} contract cancelled`,
      `${request.id} null consultation`,
    ]);
});

test("only a live deal of the partner's own can be cancelled, with a reason", async () => {
  const [partner, dealer] = await Promise.all([
    server.partner(),
    server.dealer(),
  ]);
  const { request, dealId } = await partner.award(dealer);

  expect(await backOut(partner, request, ' ')).toBe('422 invalid');
  expect(await backOut(await server.partner(), request)).toBe('404 not_found');
  expect(await backOut(partner, await partner.request())).toBe('409 conflict');
  await advanceDeal(server, dealer, dealId, 'delivered');
  expect(await backOut(partner, request)).toBe('409 deal_final');
});
