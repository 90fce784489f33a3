import { and, eq, ne, sql, type SQLWrapper } from 'drizzle-orm';
import type { Stretch } from '@chulgo/domain';
import { bids, callerId } from '../db/schema';

export const start = sql`${sql.placeholder('start')}::timestamptz`;
export const end = sql`${sql.placeholder('end')}::timestamptz`;

export const toInstant = (milliseconds: number) =>
  new Date(milliseconds).toISOString();

/** Fills the placeholders above. */
export const valuesOf = (stretch: Stretch) => ({
  start: toInstant(stretch.start),
  end: toInstant(stretch.end),
});

export const within = (
  instant: SQLWrapper,
  from: SQLWrapper = start,
  until: SQLWrapper = end,
) => sql`(${instant} >= ${from} and ${instant} < ${until})`;

export const isCountedBid = and(
  eq(bids.dealerId, callerId),
  ne(bids.status, 'withdrawn'),
  within(bids.submittedAt),
);

export const countWhere = (condition?: SQLWrapper) =>
  sql`count(*) filter (where ${condition})`.mapWith(Number);
