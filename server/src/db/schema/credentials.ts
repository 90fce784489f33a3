import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { CodePurpose } from '@chulgo/domain';
import { accounts } from './accounts';
import { id, instant, stamp } from './columns';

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

/** A reviewer's sign-in code is a use of its own, which no one can order or guess at without the password. */
export type CodeUse = CodePurpose | 'secondStep';

/** The latest order for a code, for each address and use. */
export const codes = pgTable(
  'codes',
  {
    id: id(),
    /** A hash of the address and the use. */
    key: text().notNull().unique(),
    use: text().$type<CodeUse>().notNull(),
    accountId: uuid().references(() => accounts.id),
    /** `null` until the mail job has made the code. */
    hash: text(),
    tries: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  table => [index().on(table.accountId)],
).enableRLS();

/** A wrong guess or a mailed code, for as long as it counts against a quota. */
export const attempts = pgTable(
  'attempts',
  { id: id(), key: text().notNull(), expiresAt: instant().notNull() },
  table => [index().on(table.key, table.expiresAt)],
).enableRLS();

/** Where an account has signed in from, so that guessers elsewhere can't lock it out. */
export const knownNetworks = pgTable(
  'known_networks',
  {
    /** A hash of the account and the network address. */
    key: text().primaryKey(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id),
  },
  table => [index().on(table.accountId)],
).enableRLS();
