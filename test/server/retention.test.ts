import { expect, test } from 'vitest';
import { erasures } from '../../server/src/retention/erasures';
import { Retention } from '../../server/src/retention/retention.service';
import { ok, outcome } from '../support/client';
import { advanceDeal } from '../support/deals';
import { filesOf, uploadPhoto } from '../support/photos';
import { inSeconds } from '../support/samples';
import { useServer } from '../support/server';

// Short enough that an erased deal still shows on the dashboard.
const server = useServer({ KEEP_CUSTOMER_DATA_DAYS: '20' });

const daysAgo = days => inSeconds(-days * 86_400);

async function sweep() {
  for (const erasure of Object.values(erasures)) {
    await server.app.get(Retention).sweep(erasure);
  }
}

const backdate = (table, column, id, days) =>
  server.sql(`update ${table} set ${column} = $2 where id = $1`, [
    id,
    daysAgo(days),
  ]);

async function applicant(decision = undefined, columns = {}) {
  const dealer = await server.dealer({ status: 'draft', ...columns });
  const card = await uploadPhoto(dealer, 'idCard');
  const { name, phone, dealership, brandAffiliation } = dealer;
  const { revision } = await ok(
    dealer.put('/me/application', {
      name,
      phone,
      dealership,
      brandAffiliation,
      idCardPath: card.path,
    }),
  );
  if (decision) {
    const reviewer = await server.reviewer();
    const reason = decision === 'reject' ? 'Blurry ID' : undefined;
    await ok(
      reviewer.post(`/review/dealers/${dealer.id}/${decision}`, {
        revision,
        reason,
      }),
    );
  }
  return { ...dealer, card };
}

test('an ID image goes 30 days after approval, and an unused upload after a day', async () => {
  const [veteran, newcomer] = [
    await applicant('approve'),
    await applicant('approve'),
  ];
  await backdate('accounts', 'first_approved_at', veteran.id, 30.1);
  await backdate('accounts', 'first_approved_at', newcomer.id, 29.9);
  const [stale, fresh] = [
    await uploadPhoto(veteran),
    await uploadPhoto(veteran),
  ];
  await backdate('media', 'created_at', stale.id, 1.1);
  await backdate('media', 'created_at', fresh.id, 0.9);
  await backdate('media', 'created_at', newcomer.card.id, 40);
  await sweep();

  for (const gone of [veteran.card, stale]) {
    expect(await outcome(veteran.get(gone.path))).toBe('404 not_found');
    await expect.poll(() => filesOf(server, gone)).toEqual([]);
  }
  expect(await ok(veteran.get('/me'))).toMatchObject({
    status: 'approved',
    idCardPath: null,
  });
  expect(await outcome(veteran.get(fresh.path))).toBe('200');
  expect(await outcome(newcomer.get(newcomer.card.path))).toBe('200');
});

test('an application left alone for 30 days is erased, unless it waits for a reviewer', async () => {
  const old = { createdAt: daysAgo(60) };
  const dealers = {
    oldDraft: await server.dealer({ status: 'draft', ...old }),
    newDraft: await server.dealer({ status: 'draft', createdAt: daysAgo(29) }),
    longRejected: await applicant('reject', old),
    justRejected: await applicant('reject', old),
    longPending: await applicant(undefined, old),
    suspended: await server.dealer({ status: 'suspended', ...old }),
  };
  await server.sql(
    'update account_events set created_at = $2 where account_id = any($1)',
    [[dealers.longRejected.id, dealers.longPending.id], daysAgo(31)],
  );
  await sweep();

  const emails = (await server.sql('select email from accounts')).map(
    row => row.email,
  );
  expect(
    Object.keys(dealers).filter(name => !emails.includes(dealers[name].email)),
  ).toEqual(['oldDraft', 'longRejected']);
  await expect
    .poll(() => filesOf(server, dealers.longRejected.card))
    .toEqual([]);
});

test("an ended deal forgets its customer, and the dashboard doesn't change", async () => {
  const [dealer, partner] = [await server.dealer(), await server.partner()];
  const text = '황보라온 asked for this';
  const given = {
    request: { notes: text },
    customer: { familyName: '황보', givenName: '라온', phone: '010-3141-5926' },
  };
  const [delivered, cancelled] = [
    await partner.award(dealer, given),
    await partner.award(dealer, given),
  ];
  const [live, recent] = [
    await partner.award(dealer),
    await partner.award(dealer),
  ];
  const path = `/deals/${delivered.dealId}`;
  const photo = await uploadPhoto(dealer);
  await ok(dealer.patch(path, { consultNotes: text }));
  await ok(dealer.post(`${path}/notes`, { text }));
  await advanceDeal(server, dealer, delivered.dealId, 'photos');
  await ok(dealer.put(`${path}/photos/${photo.id}`));
  await ok(dealer.patch(`${path}/stage`, { from: 'photos', to: 'delivered' }));
  await ok(
    partner.post(`/partner/requests/${cancelled.request.id}/cancellation`, {
      reason: text,
    }),
  );
  await advanceDeal(server, dealer, recent.dealId, 'delivered');
  for (const { dealId } of [delivered, cancelled, live]) {
    await backdate('deals', 'stage_changed_at', dealId, 21);
  }
  const figures = await ok(dealer.get('/metrics?period=3months'));
  await sweep();

  const tables = await server.sql(
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  for (const { tablename } of tables) {
    const rows = await server.sql(`select * from ${tablename}`);
    expect(JSON.stringify(rows), tablename).not.toMatch(/라온|01031415926/);
  }
  expect(await ok(dealer.get(path))).toMatchObject({
    stage: 'delivered',
    customerName: null,
    customerInitial: '',
    photoPaths: [],
  });
  await expect.poll(() => filesOf(server, photo)).toEqual([]);
  for (const { dealId } of [live, recent]) {
    expect((await ok(dealer.get(`/deals/${dealId}`))).customerName).toBe(
      '김민준',
    );
  }
  expect(figures).toMatchObject({ selected: 4, delivered: 2 });
  expect(await ok(dealer.get('/metrics?period=3months'))).toEqual(figures);
});

test('webhooks that failed, or whose partner was revoked, are not kept for good', async () => {
  const [active, revoked] = [await server.partner(), await server.partner()];
  await server.sql('update partners set key_hash = null where id = $1', [
    revoked.id,
  ]);
  for (const [partner, nextAttemptAt, age] of [
    [active, null, 21],
    [revoked, daysAgo(21), 21],
    [revoked, daysAgo(19), 19],
  ]) {
    await server.sql(
      `insert into webhooks (partner_id, type, data, next_attempt_at, created_at)
      values ($1, 'deal.stage_changed', $2, $3, $4)`,
      [partner.id, { age }, nextAttemptAt, daysAgo(age)],
    );
  }
  await sweep();
  expect(await server.sql('select data from webhooks')).toEqual([
    { data: { age: 19 } },
  ]);
});
