import { and, count, desc, eq, sql, type SQLWrapper } from 'drizzle-orm';
import { responseSpeedLimits, type ProductType } from '@chulgo/domain';
import { prepared } from '../db/prepared';
import { bids, deals, requests } from '../db/schema';
import { isMyDeal } from '../deals/dealView';
import { responseMinutes } from './figures.queries';
import { countWhere, isCountedBid, within } from './stretch';

/** The place in `starts` of the point that an instant falls in. */
const pointOf = (instant: SQLWrapper) =>
  sql<number>`width_bucket(${instant}, ${sql.placeholder(
    'starts',
  )}::timestamptz[]) - 1`.as('point');

export const countBidsByPoint = prepared(db =>
  db
    .select({ point: pointOf(bids.submittedAt), count: count() })
    .from(bids)
    .where(isCountedBid)
    .groupBy(({ point }) => point),
);

export const countWinsByPoint = prepared(db =>
  db
    .select({ point: pointOf(deals.createdAt), count: count() })
    .from(deals)
    .where(and(isMyDeal, within(deals.createdAt)))
    .groupBy(({ point }) => point),
);

const speed = sql<number | null>`width_bucket(${responseMinutes}, ${sql.raw(
  `'{${responseSpeedLimits}}'`,
)}::float8[])`;

/** The stretch's bids and how many of them won. Each row is for one product, one brand or one speed. */
export const countConversions = prepared(db =>
  db
    .select({
      product: sql<ProductType | null>`${requests.productType}`,
      brand: sql<string | null>`${requests.brand}`,
      speed,
      bids: count(),
      selected: countWhere(eq(bids.status, 'selected')),
    })
    .from(bids)
    .innerJoin(requests, eq(requests.id, bids.requestId))
    .where(isCountedBid)
    .groupBy(
      sql`grouping sets (${requests.productType}, ${requests.brand}, ${speed})`,
    )
    .orderBy(speed, desc(count()), requests.productType, requests.brand),
);
