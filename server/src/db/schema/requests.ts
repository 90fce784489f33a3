import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  downPaymentKinds,
  productTypes,
  requestStatuses,
} from '@chulgo/domain';
import { id, instant, stamp, won } from './columns';
import { partners } from './partners';
import { allow, callerIsApproved, isCaller, pointsToVisible } from './policies';

export const requests = pgTable(
  'requests',
  {
    id: id(),
    partnerId: uuid()
      .notNull()
      .references(() => partners.id),
    deadline: instant().notNull(),
    createdAt: stamp(),
    priceMin: won().notNull(),
    priceMax: won().notNull(),
    downPayment: won().notNull(),
    termMonths: integer().notNull(),
    /** Lags behind the clock until the sweep comes by. Read `requestStatus` instead. */
    status: text({ enum: requestStatuses }).notNull().default('open'),
    productType: text({ enum: productTypes }).notNull(),
    brand: text().notNull(),
    model: text().notNull(),
    trim: text(),
    downPaymentKind: text({ enum: downPaymentKinds }).notNull(),
    annualMileageKm: integer(),
    region: text().notNull(),
    regionKey: text().notNull(),
    searchText: text().notNull(),
    externalId: text().notNull(),
    customerId: text().notNull(),
    selectedBidId: uuid(),
    notes: text().notNull(),
  },
  table => [
    unique('requests_external_id').on(table.partnerId, table.externalId),
    index('requests_newest')
      .on(table.createdAt, table.id)
      .where(sql`status = 'open'`),
    index('requests_closing')
      .on(table.deadline, table.id)
      .where(sql`status = 'open'`),
    index('requests_awaiting_choice')
      .on(table.deadline)
      .where(sql`status = 'closed'`),
    index().on(table.brand, table.createdAt),
    // All that a dashboard asks about a bid's request, in far fewer pages than the table.
    index('requests_for_metrics').on(
      table.id,
      table.createdAt,
      table.productType,
      table.brand,
    ),
    allow('dealer', 'select', callerIsApproved),
    allow('reviewer', 'select', sql`${table.status} = 'selected'`),
    allow('partner', 'all', isCaller(table.partnerId)),
  ],
);

/** Requests for each brand and KST day, kept by a trigger, so that a dashboard need not count the whole market. */
export const requestTallies = pgTable(
  'request_tallies',
  {
    brand: text().notNull(),
    dayStart: instant().notNull(),
    count: integer().notNull(),
  },
  table => [
    primaryKey({ columns: [table.brand, table.dayStart] }),
    allow('dealer', 'select', callerIsApproved),
  ],
);

/**
 * A request's count of bids is the sum of its rows here, kept by a trigger.
 * Bids that arrive together each take a row, so none waits for another's commit.
 */
export const bidTallies = pgTable(
  'bid_tallies',
  { requestId: uuid().notNull(), count: integer().notNull() },
  table => [
    index().on(table.requestId),
    allow('dealer', 'select', callerIsApproved),
    allow('partner', 'select', pointsToVisible(table.requestId, requests.id)),
  ],
);
