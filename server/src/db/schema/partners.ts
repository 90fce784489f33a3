import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { WebhookType } from '@chulgo/domain';
import { id, instant, stamp } from './columns';

export const partners = pgTable('partners', {
  id: id(),
  name: text().notNull(),
  /** `null` once the key is revoked. */
  keyHash: text().unique(),
  webhookUrl: text(),
  webhookSecret: text().notNull(),
  createdAt: stamp(),
}).enableRLS();

/** Webhooks that are not yet delivered. `app.queue_webhook` adds them. */
export const webhooks = pgTable(
  'webhooks',
  {
    id: id(),
    // No foreign key: checking one would make every bid lock its partner's row.
    partnerId: uuid().notNull(),
    type: text().$type<WebhookType>().notNull(),
    data: jsonb().notNull(),
    attempts: integer().notNull().default(0),
    /** `null` once the retries have run out. */
    nextAttemptAt: instant().default(sql`now()`),
    createdAt: stamp(),
  },
  table => [index().on(table.partnerId, table.nextAttemptAt)],
).enableRLS();
