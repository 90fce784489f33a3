import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { beforeAll, expect, test, vi } from 'vitest';
import { periods, stages } from '@chulgo/domain';
import { hashToken } from '../../server/src/auth/tokens';
import { bids, deals, requests } from '../../server/src/db/schema';
import { newDeal } from '../../server/src/deals/newDeal';
import { MetricsService } from '../../server/src/metrics/metrics.service';
import { requestRowOf } from '../../server/src/partner/requestRow';
import { ok } from '../support/client';
import {
  randomName,
  sampleBid,
  sampleCustomer,
  sampleRequest,
} from '../support/samples';
import { useServer } from '../support/server';
import { expectedMetrics } from './expectedMetrics';

const server = useServer();
const minute = 60_000;
const iso = time => new Date(time).toISOString();
let partner;

beforeAll(async () => {
  partner = await server.partner();
  vi.stubEnv('TZ', 'America/Los_Angeles');
  return vi.unstubAllEnvs;
});

function store(dealer, history) {
  const rows = history.map(({ posted, brand, productType, bid, deal }) => {
    const request = {
      ...requestRowOf(
        sampleRequest({
          brand,
          productType,
          notes: '',
          downPaymentKind: 'prepayment',
        }),
      ),
      id: randomUUID(),
      partnerId: partner.id,
      createdAt: iso(posted),
      status: 'selected',
    };
    const offer = bid && {
      ...sampleBid({ monthlyPayment: bid.payment }),
      residualValue: 0,
      residualUnit: 'pct',
      id: randomUUID(),
      requestId: request.id,
      dealerId: dealer.id,
      status: bid.status,
      submittedAt: iso(bid.at),
    };
    return [
      request,
      offer,
      deal && {
        ...newDeal(offer, sampleCustomer()),
        stage: deal.stage,
        createdAt: iso(deal.at),
        stageChangedAt: iso(deal.changedAt),
      },
    ];
  });
  return server.db.system(async tx => {
    for (const [index, table] of [requests, bids, deals].entries()) {
      await tx
        .insert(table)
        .values(rows.map(row => row[index]).filter(Boolean));
    }
  });
}

/** Most moments fall on a KST midnight or a millisecond before one, and many are recent. */
function histories(now, brands) {
  const midnight = now - ((now + 9 * 60 * minute) % (1440 * minute));
  const moment = fc
    .tuple(
      fc.oneof(fc.nat(2), fc.nat(35), fc.nat(200)),
      fc.oneof(fc.constantFrom(0, -1, 10 * minute), fc.nat(1440 * minute)),
    )
    .map(([days, offset]) =>
      Math.min(now, midnight - days * 1440 * minute + offset),
    );
  const entry = fc
    .record({
      brand: fc.constantFrom(...brands),
      productType: fc.constantFrom('lease', 'rental', 'instalment'),
      status: fc.constantFrom(
        null,
        'withdrawn',
        'lost',
        'selected',
        'selected',
      ),
      stage: fc.constantFrom(...stages),
      payment: fc.integer({ min: 10_000, max: 10_000_000 }),
      times: fc.tuple(moment, moment, moment, moment),
    })
    .map(({ status, stage, payment, times, ...request }) => {
      const [posted, bidAt, wonAt, changedAt] = times.toSorted((a, b) => a - b);
      return {
        ...request,
        posted,
        bid: status && { status, payment, at: bidAt },
        deal: status === 'selected' && { stage, at: wonAt, changedAt },
      };
    });
  return fc.record({
    approvedAt: moment,
    history: fc.array(entry, { minLength: 150, maxLength: 150 }),
  });
}

test.each([
  '2026-01-31T14:59:59.999Z',
  '2026-01-31T15:00:00.000Z',
  '2026-03-08T15:00:00.000Z',
  '2026-03-31T11:20:00.000Z',
  '2026-05-31T03:00:00.000Z',
  '2026-11-01T14:30:00.000Z',
  '2026-12-31T15:30:00.000Z',
  '2024-05-29T08:00:00.000Z',
])('at %s, the metrics equal an independent calculation', async instant => {
  const now = Date.parse(instant);
  const brands = [randomName('a'), randomName('b'), randomName('c')];
  const [{ approvedAt, history }] = fc.sample(histories(now, brands), {
    seed: now,
    numRuns: 1,
    unbiased: true,
  });
  const specialtyBrands = brands.slice(1);
  const dealer = await server.dealer({
    specialtyBrands,
    firstApprovedAt: iso(approvedAt),
  });
  await store(dealer, history);

  for (const period of periods) {
    const metrics = await server.db.as(
      { tokenHash: hashToken(dealer.token), allowed: ['approved'] },
      async tx => {
        await tx.execute(sql`set local time zone 'America/St_Johns'`);
        return server.app.get(MetricsService).asOf(tx, period, now);
      },
    );
    expect(metrics, period).toMatchObject(
      expectedMetrics({ history, specialtyBrands, approvedAt }, period, now),
    );
  }
});

test('a newcomer starts at zero, with no rates', async () => {
  await partner.request();
  const metrics = await ok(
    (await server.dealer()).get('/metrics?period=month'),
  );
  expect(metrics).toMatchObject({
    requestsSeen: 0,
    bids: 0,
    selected: 0,
    delivered: 0,
    expectedRevenue: 0,
    responseRate: null,
    conversionRate: null,
    avgResponseMin: null,
    byBrand: [],
  });
});

test('215 deals of ₩10,000,000 sum to the number 2150000000', async () => {
  const dealer = await server.dealer();
  const at = Date.now() - minute;
  const won = {
    posted: at,
    brand: 'BMW',
    productType: 'lease',
    bid: { status: 'selected', payment: 10_000_000, at },
    deal: { stage: 'contract', at, changedAt: at },
  };
  await store(dealer, Array(215).fill(won));
  expect(await ok(dealer.get('/metrics?period=3months'))).toMatchObject({
    expectedRevenue: 2_150_000_000,
    expectedRevenueAllTime: 2_150_000_000,
  });
});
