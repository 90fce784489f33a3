import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { limits } from '@chulgo/domain';
import { allPages, ok, outcome } from '../support/client';
import { sampleBid } from '../support/samples';
import { useServer } from '../support/server';

const server = useServer();

test('a template keeps every field through a rename, and holds one residual', async () => {
  const dealer = await server.dealer();
  const fields = sampleBid({
    name: 'Standard 36',
    productType: 'lease',
    comment: '즉시 출고',
    services: [{ type: 'tint', note: '' }],
  });
  const path = `/templates/${(await ok(dealer.post('/templates', fields))).id}`;
  expect(await ok(dealer.patch(path, { name: '기본' }))).toMatchObject({
    ...fields,
    name: '기본',
  });
  expect(
    await ok(dealer.patch(path, { residualValue: 20_000_000 })),
  ).toMatchObject({ residualValue: 20_000_000, residualPct: null });
  expect(
    await ok(dealer.patch(path, { productType: 'instalment' })),
  ).toMatchObject({ residualValue: null, residualPct: null });
  expect((await dealer.patch(path, { termMonths: 18 })).body.fields).toEqual({
    termMonths: 'term_choice',
  });
  expect(await outcome(dealer.delete(path))).toBe('204');
  expect(await allPages(dealer, '/templates')).toEqual([]);
});

test('repeating a named template gives the first, and another dealer cannot reach it', async () => {
  const [owner, other] = [await server.dealer(), await server.dealer()];
  const id = randomUUID();
  const first = await ok(owner.post('/templates', { id, name: 'First' }));
  expect(await ok(owner.post('/templates', { id, name: 'Second' }))).toEqual(
    first,
  );
  const calls = [
    other.post('/templates', { id, name: 'Mine' }),
    other.patch(`/templates/${id}`, {}),
    other.delete(`/templates/${id}`),
  ];
  expect(await Promise.all(calls.map(outcome))).toEqual(
    calls.map(() => '404 not_found'),
  );
  expect(await allPages(owner, '/templates')).toEqual([first]);
});

test('parallel saves stop at the limit', async () => {
  const dealer = await server.dealer();
  await server.sql(
    'insert into templates (dealer_id, name) select $1, n from generate_series(3, $2::int) n',
    [dealer.id, limits.templates],
  );
  const outcomes = await Promise.all(
    [1, 2, 3, 4].map(() =>
      outcome(dealer.post('/templates', { name: 'One more' })),
    ),
  );
  expect(outcomes.sort()).toEqual([
    '201',
    '201',
    '409 conflict',
    '409 conflict',
  ]);
  expect(await allPages(dealer, '/templates')).toHaveLength(limits.templates);
});
