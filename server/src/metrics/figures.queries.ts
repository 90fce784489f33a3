import {
  and,
  count,
  eq,
  lt,
  not,
  notInArray,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';
import { prepared } from '../db/prepared';
import {
  accounts,
  bids,
  callerId,
  deals,
  requests,
  requestTallies,
} from '../db/schema';
import {
  countWhere,
  end,
  isCountedBid,
  isMyDeal,
  start,
  within,
} from './stretch';

const isMe = eq(accounts.id, callerId);
const isSpecialty = (brand: SQLWrapper) =>
  sql`${brand} = any(${accounts.specialtyBrands})`;
const midnightBefore = (instant: SQLWrapper) =>
  sql`app.kst_midnight(${instant})`;

export const responseMinutes = sql`date_part('epoch', ${bids.submittedAt} - ${requests.createdAt}) / 60`;

/** Requests for the dealer's brands since their first approval: whole days from the tallies, then the two edges. */
export const countOffered = prepared(db => {
  const since = sql`least(greatest(${start}, ${accounts.firstApprovedAt}), ${end})`;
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
  const wholeDays = db
    .select({ count: sql`coalesce(sum(${requestTallies.count}), 0)` })
    .from(requestTallies)
    .where(
      and(
        isSpecialty(requestTallies.brand),
        within(
          requestTallies.dayStart,
          midnightBefore(since),
          midnightBefore(end),
        ),
      ),
    );
  return db
    .select({
      offered: sql`${wholeDays} - ${earlierThatDay(since)} + ${earlierThatDay(
        end,
      )}`.mapWith(Number),
    })
    .from(accounts)
    .where(isMe);
});

export const countBids = prepared(db => {
  const matches = sql`(${isSpecialty(requests.brand)} and ${within(
    requests.createdAt,
  )})`;
  return db
    .select({
      bids: count(),
      onMatchingBeforeApproval: countWhere(
        and(matches, lt(requests.createdAt, accounts.firstApprovedAt)),
      ),
      onOthers: countWhere(not(matches)),
      avgResponseMin: sql<number | null>`avg(${responseMinutes})`,
    })
    .from(accounts)
    .innerJoin(bids, isCountedBid)
    .innerJoin(requests, eq(requests.id, bids.requestId))
    .where(isMe);
});

export const countDeals = prepared(db => {
  const isWon = within(deals.createdAt);
  const isContracted = notInArray(deals.stage, ['consultation', 'cancelled']);
  const paymentsWhere = (condition?: SQLWrapper) =>
    sql`coalesce(sum(${bids.monthlyPayment}) filter (where ${condition}), 0)`.mapWith(
      Number,
    );
  return db
    .select({
      selected: countWhere(isWon),
      delivered: countWhere(
        and(eq(deals.stage, 'delivered'), within(deals.stageChangedAt)),
      ),
      expectedRevenue: paymentsWhere(and(isWon, isContracted)),
      expectedRevenueAllTime: paymentsWhere(isContracted),
    })
    .from(deals)
    .innerJoin(bids, eq(bids.id, deals.bidId))
    .where(isMyDeal);
});
