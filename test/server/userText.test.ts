import { beforeAll, describe, expect, test, vi } from 'vitest';
import { ok } from '../support/client';
import { useServer } from '../support/server';

const server = useServer();

const texts = [
  `O'Neil "A"); select $1 --`,
  '%',
  '__',
  'C:\\%41\\',
  '{"a",NULL} $& ${x} {{y}}',
  '<b onclick=x>&amp;</b>🚗',
  'a\r\nBcc: b@example.com\r\n.\r\nc',
  'a\n\nevent: resync\ndata: {}\n\nb\u2028c',
];

describe.each(texts)('%j', text => {
  let partner, reviewer, dealer, stream;

  const found = async (actor, list) =>
    (await ok(actor.get(`${list}?q=${encodeURIComponent(text)}`))).items;

  beforeAll(async () => {
    [partner, reviewer, dealer] = await Promise.all([
      server.partner(),
      server.reviewer(),
      server.dealer(),
      // Rows that a wildcard would find.
      server.dealer(),
    ]);
    stream = await dealer.stream();
    await partner.request();
    await partner.award(dealer);
    await vi.waitUntil(
      () => stream.events.at(-1)?.event === 'selection',
      15_000,
    );
    stream.events.length = 0;
  });

  test('stays text from a request to its deal, in searches, the stream and mail', async () => {
    const asked = { model: text, trim: text, notes: text };
    const request = await partner.request(asked);
    await expect.poll(() => stream.events).toHaveLength(1);
    expect(await found(dealer, '/requests')).toMatchObject([asked]);

    const terms = { comment: text, services: [{ type: 'ppf', note: text }] };
    const bid = await dealer.bid(request, terms);
    const id = await partner.select(bid, { givenName: text });
    expect(await found(dealer, '/deals')).toMatchObject([{ id }]);

    await ok(dealer.patch(`/deals/${id}`, { consultNotes: text }));
    await ok(dealer.post(`/deals/${id}/notes`, { text }));
    await ok(
      partner.post(`/partner/requests/${request.id}/cancellation`, {
        reason: text,
      }),
    );
    expect(await ok(dealer.get(`/deals/${id}`))).toMatchObject({
      customerName: `김 ${text}`,
      consultNotes: text,
      cancelReason: text,
      timeline: [{ kind: 'stage' }, { text }],
      request: asked,
      bid: terms,
    });

    await expect
      .poll(() => stream.events)
      .toMatchObject([
        { event: 'newRequest', data: asked },
        { event: 'requestChanged' },
        { event: 'selection', data: { model: text } },
        { event: 'dealCancelled', data: { reason: text } },
      ]);

    const mail = await server.nextMail(dealer.email, /Reason/);
    expect(mail.to).toEqual([dealer.email]);
    expect(mail.subject).toContain(text.replace(/\r?\n/g, ' '));
    expect(mail.text).toContain(`Reason: ${text.replaceAll('\r\n', '\n')}\n`);
  });

  test('stays text in a template, a profile and the reviewer’s search', async () => {
    const template = { name: text, comment: text };
    expect(await ok(dealer.post('/templates', template))).toMatchObject(
      template,
    );
    const profile = { dealership: text, intro: text, specialtyBrands: [text] };
    await ok(dealer.patch('/me/profile', profile));
    expect(await found(reviewer, '/review/dealers')).toMatchObject([profile]);
  });
});
