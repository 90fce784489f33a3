import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { stages } from '@chulgo/domain';
import { ok, outcome } from '../support/client';
import { advanceDeal, inDays, uploadRow } from '../support/deals';
import { useServer } from '../support/server';

const server = useServer();
let partner;
let dealer;

beforeAll(async () => {
  [partner, dealer] = await Promise.all([server.partner(), server.dealer()]);
});

const services = [
  { type: 'tint', note: '' },
  { type: 'dashcam', note: '' },
];

async function dealAt(stage) {
  const { dealId } = await partner.award(dealer, { bid: { services } });
  const deal = await advanceDeal(server, dealer, dealId, stage);
  const path = `/deals/${dealId}`;
  const move = (from, to, more = {}) =>
    dealer.patch(`${path}/stage`, { from, to, ...more });
  return { ...deal, path, move, read: () => ok(dealer.get(path)) };
}

const isFinal = ({ stage }) => ['delivered', 'cancelled'].includes(stage);
const place = stage => stages.indexOf(stage);

test('no sequence of calls skips a stage, passes a gate unmet or changes a final deal', async () => {
  // Never today, so that a run across midnight judges each date the same way.
  const day = fc.constantFrom(-9, -2, 2, 9).map(inDays);
  const anyStage = fc.constantFrom(...stages);
  const step = by => deal =>
    dealer.patch(`/deals/${deal.id}/stage`, {
      from: deal.stage,
      to: stages[place(deal.stage) + by] ?? deal.stage,
    });
  const patch = body => deal => dealer.patch(`/deals/${deal.id}`, body);
  const tick = (deal, type, done) =>
    dealer.put(`/deals/${deal.id}/checklist/${type}`, { done });
  const attach = async deal =>
    dealer.put(`/deals/${deal.id}/photos/${await uploadRow(server, dealer)}`);
  const detach = deal =>
    dealer.delete(
      `/deals/${deal.id}/photos/${deal.photoPaths[0]?.slice(-36) ?? deal.id}`,
    );
  const doWhatIsNext = deal =>
    ({
      contract: patch({ contractDate: inDays(-9) }),
      deliveryDate: patch({ deliveryDate: inDays(9) }),
      checklist: () =>
        tick(deal, deal.checklist[0].done ? 'dashcam' : 'tint', true),
    }[deal.stage]?.(deal) ?? attach(deal));
  const anyMove = fc
    .record({ from: fc.option(anyStage, { freq: 2 }), to: anyStage })
    .map(
      ({ from, to }) =>
        deal =>
          dealer.patch(`/deals/${deal.id}/stage`, {
            from: from ?? deal.stage,
            to,
            cancelReason: 'Changed plans',
          }),
    );
  const anyTick = fc
    .tuple(fc.constantFrom('tint', 'dashcam', 'ppf'), fc.boolean())
    .map(
      ([type, done]) =>
        deal =>
          tick(deal, type, done),
    );
  const anyDates = fc
    .record(
      { contractDate: fc.option(day), deliveryDate: fc.option(day) },
      { requiredKeys: [] },
    )
    .map(patch);
  const action = fc.oneof(
    { weight: 5, arbitrary: fc.constant(step(1)) },
    { weight: 4, arbitrary: fc.constant(doWhatIsNext) },
    {
      weight: 2,
      arbitrary: fc.constantFrom(step(-1), step(2), attach, detach),
    },
    { weight: 4, arbitrary: fc.oneof(anyMove, anyTick, anyDates) },
  );

  const reached = new Set();
  await fc.assert(
    fc.asyncProperty(
      fc.array(action, { minLength: 36, maxLength: 36 }),
      async actions => {
        const { read } = await dealAt('consultation');
        let before = await read();
        for (const act of actions) {
          const { status } = await act(before);
          const after = await read();
          expect([200, 404, 409, 422]).toContain(status);
          if (status !== 200 || isFinal(before)) {
            expect(status).not.toBe(200);
            expect(after).toEqual(before);
          }
          if (after.stage !== 'cancelled') {
            const past = stage => place(after.stage) > place(stage);
            const met = {
              contract: after.contractDate !== null,
              deliveryDate: after.deliveryDate >= after.contractDate,
              checklist: after.checklist.every(item => item.done),
              photos: after.photoPaths.length > 0,
            };
            expect(
              Object.keys(met).filter(gate => past(gate) && !met[gate]),
            ).toEqual([]);
            expect([-1, 0, 1]).toContain(
              place(after.stage) - place(before.stage),
            );
            if (before.stage === 'deliveryDate' && past('deliveryDate')) {
              expect(after.deliveryDate >= inDays(0)).toBe(true);
            }
          }
          reached.add(after.stage);
          before = after;
        }
      },
    ),
    { seed: 20_270_107, numRuns: 12 },
  );
  expect(reached).toEqual(new Set(stages));
}, 120_000);

test('a blocked step names what is missing, and stepping back keeps what was entered', async () => {
  const { path, move } = await dealAt('contract');
  const missing = async (from, to) => (await move(from, to)).body.missing;

  expect(await missing('contract', 'deliveryDate')).toEqual(['contractDate']);
  await ok(dealer.patch(path, { contractDate: inDays(-5) }));
  await ok(move('contract', 'deliveryDate'));
  await ok(dealer.patch(path, { deliveryDate: inDays(-1) }));
  expect(await missing('deliveryDate', 'checklist')).toEqual(['deliveryDate']);
  await ok(dealer.patch(path, { deliveryDate: inDays(1) }));
  await ok(move('deliveryDate', 'checklist'));
  const ticked = await ok(dealer.put(`${path}/checklist/tint`, { done: true }));
  expect(await missing('checklist', 'photos')).toEqual(['dashcam']);

  expect((await move('checklist', 'delivered')).body.fields).toEqual({
    to: 'not_next_stage',
  });
  expect((await move('checklist', 'cancelled')).body.fields).toEqual({
    cancelReason: 'required',
  });
  expect(await ok(move('checklist', 'deliveryDate'))).toMatchObject({
    deliveryDate: ticked.deliveryDate,
    checklist: ticked.checklist,
  });
  expect(
    await outcome(dealer.put(`${path}/checklist/tint`, { done: false })),
  ).toBe('409 conflict');
});

test('a delivery date that passed once passes again, until it is moved', async () => {
  const { id, path, move } = await dealAt('checklist');
  const yesterday = inDays(-1);
  await server.sql('update deals set delivery_date = $2 where id = $1', [
    id,
    yesterday,
  ]);
  await ok(move('checklist', 'deliveryDate'));
  await ok(dealer.patch(path, { deliveryDate: yesterday }));
  await ok(move('deliveryDate', 'checklist'));

  const fieldsOf = async body => (await dealer.patch(path, body)).body.fields;
  expect(await fieldsOf({ deliveryDate: inDays(-30) })).toEqual({
    deliveryDate: 'before_contract',
  });
  expect(await fieldsOf({ contractDate: inDays(30) })).toEqual({
    contractDate: 'after_delivery',
  });
  expect(await fieldsOf({ deliveryDate: null })).toHaveProperty('deliveryDate');

  const { timeline, deliveryDate } = await ok(
    dealer.patch(path, { deliveryDate: inDays(-3) }),
  );
  expect(timeline[0]).toMatchObject({
    kind: 'deliveryDate',
    from: yesterday,
    to: deliveryDate,
  });
  await ok(move('checklist', 'deliveryDate'));
  expect(await outcome(move('deliveryDate', 'checklist'))).toBe(
    '422 stage_blocked',
  );
});

test('a double tap moves one step, and saves one note', async () => {
  const { path, move, read } = await dealAt('consultation');
  await ok(dealer.patch(path, { contractDate: inDays(0) }));
  const note = { id: crypto.randomUUID(), text: '100% "sure"\n<b>흰색</b>' };
  const thrice = call => Promise.all([1, 2, 3].map(() => outcome(call())));

  expect((await thrice(() => move('consultation', 'contract'))).sort()).toEqual(
    ['200', '409 stage_changed', '409 stage_changed'],
  );
  expect(await thrice(() => dealer.post(`${path}/notes`, note))).toEqual([
    '201',
    '201',
    '201',
  ]);
  expect(await read()).toMatchObject({
    stage: 'contract',
    timeline: [note, { kind: 'stage' }, { kind: 'contractDate' }],
  });
  const other = await dealAt('consultation');
  expect(await outcome(dealer.post(`${other.path}/notes`, note))).toBe(
    '404 not_found',
  );
});

test('parallel attaches never give a sixth photo, or one photo to two deals', async () => {
  const [deal, other] = await Promise.all([dealAt('photos'), dealAt('photos')]);
  const ids = await Promise.all(
    Array.from({ length: 12 }, () => uploadRow(server, dealer)),
  );
  const attach = ({ path }, id) => outcome(dealer.put(`${path}/photos/${id}`));

  const answers = await Promise.all(ids.map(id => attach(deal, id)));
  expect([...answers].sort()).toEqual([
    ...Array(5).fill('200'),
    ...Array(7).fill('409 too_many_photos'),
  ]);
  const attached = ids[answers.indexOf('200')];
  expect(await attach(deal, attached)).toBe('200');
  expect((await deal.read()).photoPaths).toHaveLength(5);

  for (const id of [
    attached,
    await uploadRow(server, dealer, 'idCard'),
    await uploadRow(server, await server.dealer()),
  ]) {
    expect(await attach(other, id)).toBe('404 not_found');
  }
});

test('removing a photo can be repeated, and another dealer’s is not found', async () => {
  const { path } = await dealAt('photos');
  const photoOf = async owner =>
    `${path}/photos/${await uploadRow(server, owner)}`;
  const mine = await photoOf(dealer);
  await ok(dealer.put(mine));
  const removed = await ok(dealer.delete(mine));
  expect(removed.photoPaths).toEqual([]);
  expect(await ok(dealer.delete(mine))).toEqual(removed);
  expect(
    await outcome(dealer.delete(await photoOf(await server.dealer()))),
  ).toBe('404 not_found');
});

test('completing while the last photo is removed never delivers without one', async () => {
  for (let round = 0; round < 4; round++) {
    const { path, move, read } = await dealAt('photos');
    const photo = `${path}/photos/${await uploadRow(server, dealer)}`;
    await ok(dealer.put(photo));
    const calls = [
      () => dealer.delete(photo),
      () => move('photos', 'delivered'),
    ];
    await Promise.all(
      (round % 2 ? calls : calls.reverse()).map(call => call()),
    );
    const { stage, photoPaths } = await read();
    expect(['delivered 1', 'photos 0']).toContain(
      `${stage} ${photoPaths.length}`,
    );
  }
});
