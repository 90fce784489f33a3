import { beforeAll, expect, test } from 'vitest';
import { periodStart } from '@chulgo/domain';
import { ok, outcome } from '../support/client';
import { advanceDeal, inDays } from '../support/deals';
import { useServer } from '../support/server';

const server = useServer();
const ids = {};
let partner;
let dealer;

beforeAll(async () => {
  [partner, dealer] = await Promise.all([server.partner(), server.dealer()]);
  for (const [familyName, givenName, phone, brand, model, stage] of [
    ['김', '민준', '010-9876-5432', 'Hyundai', 'Grandeur', 'consultation'],
    ['박', '서준', '010-5432-1115', '기아', '쏘렌토', 'checklist'],
    ["O'Neil", 'Sam', '010-2222-0520', 'BMW', '5 Series', 'delivered'],
  ]) {
    const { dealId } = await partner.award(dealer, {
      request: { brand, model, trim: null },
      customer: { familyName, givenName, phone },
    });
    await advanceDeal(server, dealer, dealId, stage);
    ids[stage] = dealId;
  }
  await partner.award(await server.dealer());
});

const initialsOf = async query =>
  (await ok(dealer.get(`/deals?${new URLSearchParams(query)}`))).items
    .map(deal => deal.customerInitial)
    .join('');

test('lists are paged and counted, and hold no full name or phone', async () => {
  const page = await ok(dealer.get('/deals?limit=2'));
  expect(page.items).toMatchObject([
    { customerInitial: 'S' },
    { customerInitial: '서', brand: 'Kia' },
  ]);
  expect(await initialsOf({ cursor: page.nextCursor })).toBe('민');
  expect(await initialsOf({ stage: 'consultation,delivered' })).toBe('S민');
  expect(JSON.stringify(await ok(dealer.get('/deals')))).not.toMatch(
    /김|박|준|Neil|Sam|"010\d{8}"/,
  );
  expect(await ok(dealer.get('/deals/counts'))).toEqual({
    consultation: 1,
    contract: 0,
    deliveryDate: 0,
    checklist: 1,
    photos: 0,
    delivered: 1,
    cancelled: 0,
  });
});

test.each([
  ['김민준', '민'],
  ['김 민준'.normalize('NFD'), '민'],
  ['김민준 고객님', '민'],
  ['김민준고객님', '민'],
  ['민준님 그랜저', '민'],
  ['준', '서민'],
  ['ㄱㅁㅈ', '민'],
  ['김ㅁ', '민'],
  ['강ㅁ', ''],
  ['ㅄㅈ', '서'],
  ["sam o'neil", 'S'],
  ['5432', '민'],
  ['５４３２', '민'],
  ['9876 5432', '민'],
  ['+82 10-5432-1115', '서'],
  ['그랜저', '민'],
  ['KIA sorento', '서'],
  ['5시리즈', 'S'],
  ['sorento 5', ''],
  ['ㄱㅁㅈ 현대', '민'],
  ['%', ''],
  ['_\\', ''],
])('a search for %s finds "%s"', async (q, initials) => {
  expect(await initialsOf({ q })).toBe(initials);
});

test('a period holds the deals that were won or delivered from its first millisecond', async () => {
  const start = periodStart('3months', Date.now());
  const backdate = (id, wonAt, changedAt) =>
    server.sql(
      'update deals set created_at = $2, stage_changed_at = $3 where id = $1',
      [id, new Date(wonAt), new Date(changedAt)],
    );
  await backdate(ids.checklist, start, start);
  await backdate(ids.delivered, start - 1, start);
  expect(await initialsOf({ wonIn: '3months' })).toBe('민서');
  expect(await initialsOf({ deliveredIn: '3months' })).toBe('S');
  expect(await initialsOf({ deliveredIn: 'month' })).toBe('');
});

test('every answer with a contact is audited, and no other', async () => {
  const { dealId } = await partner.award(dealer);
  const path = `/deals/${dealId}`;
  expect(await ok(dealer.get(path))).toMatchObject({
    customerName: '김민준',
    customerPhone: '01098765432',
  });
  await ok(dealer.patch(path, { consultNotes: '흰색 선호' }));
  await ok(dealer.get('/deals'));
  const rival = await server.dealer();
  expect(await outcome(rival.get(path))).toBe('404 not_found');
  expect(await outcome(rival.patch(path, {}))).toBe('404 not_found');

  expect(
    await server.sql(
      'select actor_id, action from audit_log where subject_id = $1',
      [dealId],
    ),
  ).toEqual(Array(2).fill({ actor_id: dealer.id, action: 'readContact' }));
});

test('a call settles a follow-up that is due, and leaves a later one', async () => {
  const path = `/deals/${(await partner.award(dealer)).dealId}`;
  const afterCall = async followUpDate => {
    await ok(dealer.patch(path, { followUpDate }));
    return (await ok(dealer.post(`${path}/contacts`, { kind: 'call' })))
      .followUpDate;
  };
  const later = inDays(3);
  expect(await afterCall(inDays(0))).toBeNull();
  expect(await afterCall(later)).toBe(later);
});

test('a call reported late keeps its time, within the deal’s life, and settles only what was due then', async () => {
  const { dealId } = await partner.award(dealer);
  const path = `/deals/${dealId}`;
  const noon = days => `${inDays(days)}T03:00:00.000Z`;
  await server.sql('update deals set created_at = $2 where id = $1', [
    dealId,
    noon(-5),
  ]);
  await ok(dealer.patch(path, { followUpDate: inDays(0) }));
  const report = async startedAt => {
    const id = crypto.randomUUID();
    const deal = await ok(
      dealer.post(`${path}/contacts`, { id, kind: 'call', startedAt }),
    );
    return [
      deal.timeline.find(entry => entry.id === id).createdAt,
      deal.followUpDate,
    ];
  };

  expect(await report(noon(-1))).toEqual([noon(-1), inDays(0)]);
  expect(await report(noon(-9))).toEqual([noon(-5), inDays(0)]);
  const [at, followUpDate] = await report(noon(9));
  expect(Date.parse(at)).toBeLessThan(Date.parse(noon(1)));
  expect(followUpDate).toBeNull();
});
