import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { accounts } from './accounts';
import { stamp } from './columns';

// No caller's role can reach these tables.

export const passwords = pgTable('passwords', {
  accountId: uuid()
    .primaryKey()
    .references(() => accounts.id),
  hash: text().notNull(),
}).enableRLS();

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id),
    lastUsedAt: stamp(),
  },
  table => [index().on(table.accountId)],
).enableRLS();
