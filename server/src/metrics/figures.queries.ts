import {
  and,
  count,
  eq,
  lt,
  not,
  notInArray,
  or,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';
import { prepared } from '../db/prepared';
import { bids, deals, requests, requestTallies } from '../db/schema';
import { isMyDeal } from '../deals/dealView';
import { countWhere, end, isCountedBid, start, within } from './stretch';

const isSpecialty = (brand: SQLWrapper) =>
  sql`${brand} = any(${sql.placeholder('specialtyBrands')})`;

export const responseMinutes = sql`date_part('epoch', ${bids.submittedAt} - ${requests.createdAt}) / 60`;

/** Requests for the dealer's brands: whole days from the tallies, then the two edges. */
export const countRequests = prepared(db => {
  const midnightBefore = (instant: SQLWrapper) =>
    sql`app.kst_midnight(${instant})`;
  const earlierThatDay = (instant: SQLWrapper) =>
    db
      .select({ count: count() })
      .from(requests)
      .where(
        and(
          isSpecialty(requests.brand),
          within(requests.createdAt, midnightBefore(instant), instant),
        ),
      );
  return db
    .select({
      offered: sql`coalesce(sum(${requestTallies.count}), 0) - ${earlierThatDay(
        start,
      )} + ${earlierThatDay(end)}`.mapWith(Number),
    })
    .from(requestTallies)
    .where(
      and(
        isSpecialty(requestTallies.brand),
        within(
          requestTallies.dayStart,
          midnightBefore(start),
          midnightBefore(end),
        ),
      ),
    );
});

export const countBids = prepared(db => {
  const matches = sql`(${isSpecialty(requests.brand)} and ${within(
    requests.createdAt,
  )})`;
  return db
    .select({
      bids: count(),
      onMatchingBeforeApproval: countWhere(
        and(matches, lt(requests.createdAt, sql.placeholder('approvedAt'))),
      ),
      onOthers: countWhere(not(matches)),
      avgResponseMin: sql<number | null>`avg(${responseMinutes})`,
    })
    .from(bids)
    .innerJoin(requests, eq(requests.id, bids.requestId))
    .where(isCountedBid);
});

const isContracted = notInArray(deals.stage, ['consultation', 'cancelled']);

const paymentsWhere = (condition?: SQLWrapper) =>
  sql`coalesce(sum(${bids.monthlyPayment}) filter (where ${condition}), 0)`.mapWith(
    Number,
  );

export const countDeals = prepared(db => {
  const isWon = within(deals.createdAt);
  const isDelivered = and(
    eq(deals.stage, 'delivered'),
    within(deals.stageChangedAt),
  );
  return db
    .select({
      selected: countWhere(isWon),
      delivered: countWhere(isDelivered),
      expectedRevenue: paymentsWhere(and(isWon, isContracted)),
    })
    .from(deals)
    .innerJoin(bids, eq(bids.id, deals.bidId))
    .where(and(isMyDeal, or(isWon, isDelivered)));
});

export const sumRevenueAllTime = prepared(db =>
  db
    .select({ expectedRevenueAllTime: paymentsWhere(isContracted) })
    .from(deals)
    .innerJoin(bids, eq(bids.id, deals.bidId))
    .where(isMyDeal),
);
