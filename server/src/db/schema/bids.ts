import { sql } from 'drizzle-orm';
import {
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  bidStatuses,
  productTypes,
  residualUnits,
  type QuoteBasis,
  type ServiceItem,
} from '@chulgo/domain';
import { accounts } from './accounts';
import { id, stamp, won } from './columns';
import { allow, isApprovedCaller, pointsToVisible } from './policies';
import { requests } from './requests';

export const bids = pgTable(
  'bids',
  {
    id: id(),
    requestId: uuid()
      .notNull()
      .references(() => requests.id),
    dealerId: uuid()
      .notNull()
      .references(() => accounts.id),
    submittedAt: stamp(),
    updatedAt: stamp(),
    residualValue: won().notNull(),
    residualPct: doublePrecision().notNull(),
    discount: won().notNull(),
    monthlyPayment: integer().notNull(),
    termMonths: integer().notNull(),
    revision: integer().notNull().default(1),
    status: text({ enum: bidStatuses }).notNull().default('submitted'),
    residualUnit: text({ enum: residualUnits }).notNull(),
    rank: integer(),
    rankOf: integer(),
    services: jsonb().$type<ServiceItem[]>().notNull(),
    comment: text().notNull(),
  },
  table => {
    // Only `app.admit_bid` sets this, with the request locked and its deadline still ahead.
    const admitted = sql`${isApprovedCaller(table.dealerId)} and ${
      table.requestId
    }::text = current_setting('app.admitted_request', true) and ${
      table.status
    } in ('submitted', 'withdrawn')`;
    return [
      unique('bids_one_per_dealer').on(table.requestId, table.dealerId),
      // The last two columns let a dashboard count without visiting the table.
      index('bids_by_dealer').on(
        table.dealerId,
        table.submittedAt,
        table.id,
        table.requestId,
        table.status,
      ),
      allow('dealer', 'select', isApprovedCaller(table.dealerId)),
      allow('dealer', 'insert', admitted),
      allow('dealer', 'update', admitted),
      allow('partner', 'all', pointsToVisible(table.requestId, requests.id)),
    ];
  },
);

export const templates = pgTable(
  'templates',
  {
    id: id(),
    dealerId: uuid()
      .notNull()
      .references(() => accounts.id),
    name: text().notNull(),
    productType: text({ enum: productTypes }),
    monthlyPayment: integer(),
    residualValue: won(),
    residualPct: doublePrecision(),
    discount: won(),
    termMonths: integer(),
    services: jsonb().$type<ServiceItem[]>().notNull().default([]),
    comment: text().notNull().default(''),
    quotedFor: jsonb().$type<QuoteBasis>(),
    updatedAt: stamp(),
  },
  table => [
    index().on(table.dealerId, table.updatedAt, table.id),
    allow('dealer', 'all', isApprovedCaller(table.dealerId)),
  ],
);
