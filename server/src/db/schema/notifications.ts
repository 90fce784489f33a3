import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { notificationResults, notificationTypes } from '@chulgo/domain';
import { accounts } from './accounts';
import { id, instant, stamp } from './columns';
import { deals } from './deals';
import { allow, isCaller, pointsToVisible } from './policies';
import { requests } from './requests';

export const notifications = pgTable(
  'notifications',
  {
    id: id(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id),
    type: text({ enum: notificationTypes }).notNull(),
    result: text({ enum: notificationResults }).notNull(),
    requestId: uuid().references(() => requests.id),
    dealId: uuid().references(() => deals.id),
    brand: text(),
    model: text(),
    reason: text(),
    createdAt: stamp(),
    readAt: instant(),
  },
  table => [
    index().on(table.accountId, table.createdAt, table.id),
    index('notifications_unread')
      .on(table.accountId)
      .where(sql`read_at is null`),
    index('notifications_with_reason')
      .on(table.dealId)
      .where(sql`reason is not null`),
    allow('dealer', 'all', isCaller(table.accountId)),
    allow('reviewer', 'all', sql`${table.type} <> 'selection'`),
    allow('partner', 'all', pointsToVisible(table.requestId, requests.id)),
  ],
);

/** Where each dealer's mail of matching requests has got to. */
export const requestDigests = pgTable('request_digests', {
  accountId: uuid()
    .primaryKey()
    .references(() => accounts.id),
  /** When the last one was sent, or tried. */
  sentAt: stamp(),
  /** When the newest request that it named was created. */
  coveredUntil: instant(),
}).enableRLS();
