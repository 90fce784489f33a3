import { expect, onTestFinished, test } from 'vitest';
import { replayWebhooks } from '../../server/src/webhooks/outbox';
import { ok } from '../support/client';
import { useServer } from '../support/server';
import { startReceiver } from '../support/webhookReceiver';

// With one connection, a sender that held it while waiting would stop every call.
const server = useServer({ DATABASE_POOL_SIZE: '1' });

async function listeningPartner(answer = undefined) {
  const receiver = await startReceiver(answer);
  onTestFinished(receiver.stop);
  const partner = await server.partner({
    webhookUrl: receiver.url.replace('//', '//shop:p%40ss@'),
  });
  const dealer = await server.dealer();
  const request = await partner.request();
  return {
    receiver,
    partner,
    dealer,
    request,
    events: () => receiver.verified(partner.webhookSecret),
    outbox: () =>
      server.sql(
        'select attempts, next_attempt_at is null as failed from webhooks where partner_id = $1',
        [partner.id],
      ),
  };
}

test('a partner hears of each step, signed', async () => {
  const { receiver, partner, dealer, request, events, outbox } =
    await listeningPartner();
  await dealer.bid(request);
  await dealer.bid(request, { discount: 1 });
  await ok(dealer.delete(`/requests/${request.id}/bid`));
  const bid = await dealer.bid(request);
  const unwanted = await partner.request();
  await server.sql(
    'update requests set deadline = now() where partner_id = $1',
    [partner.id],
  );
  await expect.poll(events).toHaveLength(6);
  const dealId = await partner.select(bid);
  await ok(
    dealer.patch(`/deals/${dealId}/stage`, {
      from: 'consultation',
      to: 'contract',
    }),
  );
  await expect.poll(outbox).toEqual([]);

  const event = (type, data, { id, externalId } = request) => ({
    type,
    timestamp: expect.stringMatching(/^\d{4}-.+Z$/),
    data: expect.objectContaining({ requestId: id, externalId, ...data }),
  });
  expect(events()).toHaveLength(8);
  expect(events()).toEqual(
    expect.arrayContaining([
      event('bid.submitted', { bidId: bid.id, revision: 1 }),
      event('bid.updated', { revision: 2 }),
      event('bid.withdrawn', { revision: 3 }),
      event('bid.submitted', { revision: 4 }),
      event('request.closed', {}),
      event('request.expired', {}, unwanted),
      event('deal.stage_changed', { dealId, from: null, to: 'consultation' }),
      event('deal.stage_changed', { dealId, to: 'contract' }),
    ]),
  );
  expect(receiver.calls[0].headers.authorization).toBe(
    `Basic ${btoa('shop:p@ss')}`,
  );
});

test('a redirect is a failure: it is retried under one id until the tries run out, and can be replayed', async () => {
  const { receiver, partner, dealer, request, outbox } = await listeningPartner(
    response => response.writeHead(307, { location: '/elsewhere' }).end(),
  );
  await dealer.bid(request);
  await expect.poll(outbox).toEqual([{ attempts: 1, failed: false }]);
  await server.sql('update webhooks set attempts = 100 where partner_id = $1', [
    partner.id,
  ]);
  await expect.poll(outbox).toEqual([{ attempts: 101, failed: true }]);

  // An answer that never ends must not keep the sender reading.
  receiver.answer = response => response.write(Buffer.alloc(1_000_000));
  expect(await server.db.system(tx => replayWebhooks(tx, partner.id))).toBe(1);
  await expect.poll(outbox).toEqual([]);
  const { headers } = receiver.calls[0];
  expect(receiver.calls).toMatchObject(
    Array(3).fill({
      url: '/hooks',
      headers: { 'webhook-id': headers['webhook-id'] },
    }),
  );
});

test('a silent endpoint holds up neither bids nor another partner, and is timed out', async () => {
  const silent = await listeningPartner(() => {});
  const healthy = await listeningPartner();
  await silent.dealer.bid(silent.request);
  await expect.poll(silent.events).toHaveLength(1);

  await silent.dealer.bid(silent.request, { discount: 1 });
  await healthy.dealer.bid(healthy.request);
  await expect.poll(healthy.events).toHaveLength(1);
  expect(await silent.outbox()).toMatchObject([
    { attempts: 0 },
    { attempts: 0 },
  ]);

  silent.receiver.answer = response => response.end();
  await expect.poll(silent.outbox, { timeout: 40_000 }).toEqual([]);
  expect(
    silent
      .events()
      .map(({ data }) => data.revision)
      .sort(),
  ).toEqual([1, 1, 2]);
});
