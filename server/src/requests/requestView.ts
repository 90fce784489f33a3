import { and, eq, sql } from 'drizzle-orm';
import { limits, quoteRequestSchema, type RequestStatus } from '@chulgo/domain';
import { now } from '../db/clock';
import { bids, callerId, requests } from '../db/schema';
import { columnsIn } from '../db/select';

// In hours, which no time zone stretches.
const selectionWindow = sql.raw(
  `interval '${limits.selectionDays * 24} hours'`,
);

export const isPastChoosing = sql`${requests.deadline} <= ${now} - ${selectionWindow}`;

/** The status by the clock, whether or not the sweep has stored it yet. */
export const requestStatus = sql<RequestStatus>`case
  when ${requests.status} in ('selected', 'expired') or ${requests.deadline} > ${now} then ${requests.status}
  when ${requests.bidCount} = 0 or ${isPastChoosing} then 'expired'
  else 'closed' end`;

// The literal lets a prepared statement use the indexes of open requests.
export const isStoredAsOpen = sql`${requests.status} = 'open'`;

export const isOpen = sql`${isStoredAsOpen} and ${requests.deadline} > ${now}`;

export const requestColumns = {
  ...columnsIn(requests, quoteRequestSchema),
  status: requestStatus,
};

export const pricingColumns = {
  productType: requests.productType,
  priceMax: requests.priceMax,
  downPayment: requests.downPayment,
  downPaymentKind: requests.downPaymentKind,
};

export const isMyBidOnRequest = and(
  eq(bids.requestId, requests.id),
  eq(bids.dealerId, callerId),
);
