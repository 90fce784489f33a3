import { and, eq, sql } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';
import { limits, quoteRequestSchema, type RequestStatus } from '@chulgo/domain';
import { now } from '../db/clock';
import { prepared } from '../db/prepared';
import { bids, bidTallies, callerId, requests } from '../db/schema';
import { columnsIn } from '../db/select';

// In hours, which no time zone stretches.
const selectionWindow = sql.raw(
  `interval '${limits.selectionDays * 24} hours'`,
);

export const isPastChoosing = sql`${requests.deadline} <= ${now} - ${selectionWindow}`;

const bidCount = sql<number>`${new QueryBuilder()
  .select({ sum: sql`coalesce(sum(${bidTallies.count}), 0)::integer` })
  .from(bidTallies)
  .where(eq(bidTallies.requestId, requests.id))}`;

/** The status by the clock, whether or not the sweep has stored it yet. */
export const requestStatus = sql<RequestStatus>`case
  when ${requests.status} in ('selected', 'expired') or ${requests.deadline} > ${now} then ${requests.status}
  when ${bidCount} = 0 or ${isPastChoosing} then 'expired'
  else 'closed' end`;

// The literal lets a prepared statement use the indexes of open requests.
export const isStoredAsOpen = sql`${requests.status} = 'open'`;

export const isOpen = sql`${isStoredAsOpen} and ${requests.deadline} > ${now}`;

export const requestColumns = {
  ...columnsIn(requests, quoteRequestSchema),
  bidCount,
  status: requestStatus,
};

export const isMyBidOnRequest = and(
  eq(bids.requestId, requests.id),
  eq(bids.dealerId, callerId),
);

export const selectRequest = prepared(db =>
  db
    .select(requestColumns)
    .from(requests)
    .where(eq(requests.id, sql.placeholder('id'))),
);
