import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { mediaKinds } from '@chulgo/domain';
import { accounts } from './accounts';
import { id, instant, stamp } from './columns';
import { deals } from './deals';
import { allow, isCaller, pointsToVisible } from './policies';

export const media = pgTable(
  'media',
  {
    id: id(),
    ownerId: uuid()
      .notNull()
      .references(() => accounts.id),
    kind: text({ enum: mediaKinds }).notNull(),
    contentHash: text().notNull(),
    dealId: uuid().references(() => deals.id),
    /** `null` while nothing uses the photo. Such a photo is soon erased. */
    attachedAt: instant(),
    createdAt: stamp(),
  },
  table => [
    index().on(table.ownerId, table.attachedAt),
    index().on(table.dealId),
    index('media_unattached')
      .on(table.createdAt)
      .where(sql`attached_at is null`),
    index('media_id_cards')
      .on(table.ownerId)
      .where(sql`kind = 'idCard'`),
    allow('dealer', 'all', isCaller(table.ownerId)),
    allow('reviewer', 'select', sql`${table.kind} in ('idCard', 'profile')`),
    allow(
      'partner',
      'select',
      sql`${table.attachedAt} is not null and (${
        table.kind
      } = 'profile' or ${pointsToVisible(table.dealId, deals.id)})`,
    ),
  ],
);
