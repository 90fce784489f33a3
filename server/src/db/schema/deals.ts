import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  cancellers,
  stages,
  timelineKinds,
  type ChecklistItem,
} from '@chulgo/domain';
import { accounts } from './accounts';
import { bids } from './bids';
import { id, instant, stamp } from './columns';
import { allow, isApprovedCaller, pointsToVisible } from './policies';
import { requests } from './requests';

export const deals = pgTable(
  'deals',
  {
    id: id(),
    bidId: uuid()
      .notNull()
      .references(() => bids.id),
    requestId: uuid()
      .notNull()
      .unique('deals_one_per_request')
      .references(() => requests.id),
    dealerId: uuid()
      .notNull()
      .references(() => accounts.id),
    createdAt: stamp(),
    stageChangedAt: stamp(),
    stage: text({ enum: stages }).notNull().default('consultation'),
    customerName: text(),
    customerPhone: text(),
    customerInitial: text().notNull(),
    /** The name in its search form, then its initial consonants. */
    customerSearchText: text().notNull(),
    consultNotes: text().notNull().default(''),
    contractDate: date(),
    deliveryDate: date(),
    deliveryDateAccepted: boolean().notNull().default(false),
    followUpDate: date(),
    checklist: jsonb().$type<ChecklistItem[]>().notNull(),
    cancelReason: text(),
    cancelledBy: text({ enum: cancellers }),
    touchedAt: instant(),
  },
  table => [
    index().on(table.dealerId, table.createdAt, table.id),
    index().on(table.dealerId, table.stage, table.stageChangedAt),
    index('deals_to_erase')
      .on(table.stageChangedAt)
      .where(
        sql`stage in ('delivered', 'cancelled') and customer_name is not null`,
      ),
    allow('dealer', 'all', isApprovedCaller(table.dealerId)),
    allow('reviewer', 'all', sql`true`),
    allow('partner', 'all', pointsToVisible(table.requestId, requests.id)),
  ],
);

export const timelineEntries = pgTable(
  'timeline_entries',
  {
    id: id(),
    dealId: uuid()
      .notNull()
      .references(() => deals.id),
    kind: text({ enum: timelineKinds }).notNull(),
    text: text().notNull().default(''),
    from: text(),
    to: text(),
    createdAt: stamp(),
  },
  table => [
    index().on(table.dealId, table.createdAt),
    allow('dealer', 'all', pointsToVisible(table.dealId, deals.id)),
    allow('reviewer', 'insert', pointsToVisible(table.dealId, deals.id)),
    allow('partner', 'insert', pointsToVisible(table.dealId, deals.id)),
  ],
);
