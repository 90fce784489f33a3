import { expect, test } from 'vitest';
import { apply, photoRow, signUp } from '../support/applicants';
import { ok, outcome } from '../support/client';
import { advanceDeal } from '../support/deals';
import { useServer } from '../support/server';

const server = useServer();

test('every account reads itself and sets its language', async () => {
  for (const self of [
    await server.dealer({ status: 'suspended' }),
    await server.reviewer(),
  ]) {
    await ok(self.put('/me/language', { language: 'ko' }));
    expect(await ok(self.get('/me'))).toMatchObject({
      id: self.id,
      authId: self.id,
      role: self.role,
      language: 'ko',
      photoUrl: null,
    });
  }
});

test('support is reached at the sender of mail, unless a setting says otherwise', async () => {
  expect(await ok(server.client().get('/operator'))).toMatchObject({
    supportEmail: 'operations@example.com',
    supportPhone: null,
    retentionDays: { idCard: 30, suspensionMark: 365 },
  });
});

test('an application needs the dealer’s own ID photo, and each one raises the revision', async () => {
  const dealer = await server.dealer({ status: 'draft' });
  for (const unfit of [
    await photoRow(server, await server.dealer(), 'idCard'),
    await photoRow(server, dealer, 'profile'),
  ]) {
    expect((await apply(dealer, unfit)).body.fields).toEqual({
      idCardPath: 'invalid',
    });
  }
  const first = await ok(
    apply(dealer, await photoRow(server, dealer, 'idCard')),
  );
  expect(first).toMatchObject({ status: 'pending', revision: 1 });

  const idCardPath = await photoRow(server, dealer, 'idCard');
  expect(
    await ok(apply(dealer, idCardPath, { brandAffiliation: '기아' })),
  ).toMatchObject({
    revision: 2,
    idCardPath,
    specialtyBrands: ['Kia'],
    submittedAt: first.submittedAt,
  });
  expect(
    await server.sql(
      "select '/media/' || id as path from media where owner_id = $1 and attached_at is not null",
      [dealer.id],
    ),
  ).toEqual([{ path: idCardPath }]);
  expect(await outcome(dealer.patch('/me/profile', {}))).toBe(
    '403 not_approved',
  );
});

test('a profile edit changes only what it names', async () => {
  const dealer = await server.dealer({ intro: '10년 경력' });
  const edit = changes => ok(dealer.patch('/me/profile', changes));
  const photoPath = await photoRow(server, dealer, 'profile');
  await Promise.all([
    edit({ pushOptIn: { newRequest: false } }),
    edit({ pushOptIn: { selection: false } }),
    edit({ photoPath, specialtyBrands: ['bmw', '기아', 'KIA'] }),
  ]);
  expect(await edit({})).toMatchObject({
    intro: '10년 경력',
    photoUrl: photoPath,
    specialtyBrands: ['BMW', 'Kia'],
    pushOptIn: { newRequest: false, selection: false },
  });
  expect((await edit({ photoPath: null })).photoUrl).toBeNull();
});

const leave = dealer =>
  outcome(dealer.delete('/me', { password: dealer.password }));

test('deletion waits for live deals, then withdraws bids, erases the person and frees the address', async () => {
  const partner = await server.partner();
  const dealer = await server.dealer({
    name: '남궁탈퇴',
    intro: '탈퇴 전 소개',
  });
  const comment = `남궁탈퇴 ${dealer.phone}`;
  const customer = {
    familyName: '제갈',
    givenName: '고객',
    phone: '01099998888',
  };
  const { dealId } = await partner.award(dealer, {
    bid: { comment },
    customer,
  });
  const request = await partner.request();
  await dealer.bid(request, { comment });
  await ok(dealer.post('/templates', { name: '기본', comment }));
  await ok(
    dealer.patch('/me/profile', {
      phone: '01099997777',
      photoPath: await photoRow(server, dealer, 'profile'),
    }),
  );
  expect(await leave(dealer)).toBe('409 conflict');

  await advanceDeal(server, dealer, dealId, 'delivered');
  expect(await leave(dealer)).toBe('204');
  expect(await outcome(dealer.get('/me'))).toBe('401 unauthenticated');
  expect(
    (await ok(partner.get(`/partner/requests/${request.id}`))).bidCount,
  ).toBe(0);
  expect(
    await server.sql('select from media where owner_id = $1', [dealer.id]),
  ).toEqual([]);
  const [{ everything }] = await server.sql(
    "select schema_to_xml('public', false, false, '') as everything",
  );
  const personal = [
    dealer.email,
    dealer.phone,
    '탈퇴',
    '01099997777',
    '제갈',
    customer.phone,
  ];
  expect(personal.filter(value => everything.includes(value))).toEqual([]);
  expect((await signUp(server, { email: dealer.email })).status).toBe('draft');
});

test('a deletion and a selection at once never leave a customer with no dealer', async () => {
  const partner = await server.partner();
  for (let round = 0; round < 8; round++) {
    const dealer = await server.dealer();
    const bid = await dealer.bid(await partner.request());
    const select = async () => {
      // Each round starts the selection a few round trips later.
      for (let trip = 0; trip < round; trip++) {
        await dealer.get('/me');
      }
      return outcome(partner.trySelect(bid));
    };
    expect([
      ['204', '409 bid_changed'],
      ['409 conflict', '201'],
    ]).toContainEqual(await Promise.all([leave(dealer), select()]));
  }
});

test('a bid that is in flight while its dealer leaves is not left standing', async () => {
  const partner = await server.partner();
  const [dealer, request] = [await server.dealer(), await partner.request()];
  const waiting = () =>
    server.sql(
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    );
  const holder = await server.db.pool.connect();
  await holder.query(
    `begin; select from requests where id = '${request.id}' for update`,
  );
  const bidding = dealer.bid(request);
  await expect.poll(waiting).toHaveLength(1);
  const leaving = leave(dealer);
  await expect.poll(waiting).toHaveLength(2);
  await holder.query('commit');
  holder.release();

  const { id } = await bidding;
  expect(await leaving).toBe('204');
  expect(
    await server.sql(
      'select status, sum(count)::int as bid_count from bids join bid_tallies using (request_id) where id = $1 group by 1',
      [id],
    ),
  ).toEqual([{ status: 'withdrawn', bid_count: 0 }]);
});
