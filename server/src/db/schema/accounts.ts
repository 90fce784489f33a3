import { sql, type SQL } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import {
  accountEventKinds,
  dealerStatuses,
  languages,
  roles,
  type EarlierApplication,
  type PushOptIn,
} from '@chulgo/domain';
import { id, instant, stamp } from './columns';
import { media } from './media';
import { allow, callerStanding, isCaller } from './policies';

/** Both sides of a search for a dealer, without case, width, spaces or dashes. */
export const folded = (value: SQL) =>
  sql`translate(lower(normalize(${value}, nfkc)), ' -', '')`;

/** Dealers and reviewers. A deleted account keeps an emptied row, for its past bids and deals. */
export const accounts = pgTable(
  'accounts',
  {
    id: id(),
    role: text({ enum: roles }).notNull().default('dealer'),
    status: text({ enum: dealerStatuses }).notNull().default('draft'),
    email: text().notNull(),
    emailConfirmed: boolean().notNull().default(false),
    language: text({ enum: languages }).notNull().default('ko'),
    name: text().notNull(),
    phone: text().notNull().default(''),
    dealership: text().notNull().default(''),
    brandAffiliation: text().notNull().default(''),
    specialtyBrands: text().array().notNull().default([]),
    intro: text().notNull().default(''),
    photoId: uuid().references((): AnyPgColumn => media.id, {
      onDelete: 'set null',
    }),
    idCardId: uuid().references((): AnyPgColumn => media.id, {
      onDelete: 'set null',
    }),
    /** Outlives the image, so that the same card is still noticed on another account. */
    idCardHash: text(),
    revision: integer().notNull().default(0),
    earlierApplication: jsonb().$type<EarlierApplication>(),
    rejectReason: text(),
    suspendReason: text(),
    pushOptIn: jsonb()
      .$type<PushOptIn>()
      .notNull()
      .default({ newRequest: true, selection: true }),
    mailMatchingRequests: boolean().notNull().default(false),
    searchText: text().generatedAlwaysAs(
      folded(
        sql`name || chr(10) || dealership || chr(10) || email || chr(10) || phone`,
      ),
    ),
    consentedAt: instant(),
    submittedAt: instant(),
    firstApprovedAt: instant(),
    deletedAt: instant(),
    createdAt: stamp(),
  },
  table => [
    uniqueIndex('accounts_email')
      .on(table.email)
      .where(sql`deleted_at is null`),
    index('accounts_pending')
      .on(table.submittedAt, table.id)
      .where(sql`status = 'pending'`),
    index().on(table.createdAt, table.id),
    index('accounts_search')
      .using('gin', sql`app.letter_pairs(search_text)`)
      .with({ fastupdate: false }),
    index().on(table.phone),
    index().on(table.idCardHash),
    index().on(table.photoId),
    index().on(table.idCardId),
    allow('dealer', 'select', isCaller(table.id)),
    allow(
      'dealer',
      'update',
      isCaller(table.id),
      sql`${table.status} in ('pending', ${callerStanding})`,
    ),
    // Any other condition would keep a search from using its index.
    allow('reviewer', 'select', sql`true`),
    allow(
      'reviewer',
      'update',
      sql`${table.role} = 'dealer' or ${isCaller(table.id)}`,
    ),
    allow(
      'partner',
      'select',
      sql`${table.role} = 'dealer' and ${table.status} = 'approved' and ${table.deletedAt} is null`,
    ),
  ],
);

/** What a reviewer reads as a dealer's history, beside their deals. */
export const accountEvents = pgTable(
  'account_events',
  {
    id: id(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id),
    kind: text({ enum: accountEventKinds }).notNull(),
    reason: text(),
    from: text(),
    to: text(),
    createdAt: stamp(),
  },
  table => [
    index().on(table.accountId, table.createdAt),
    allow('dealer', 'insert', isCaller(table.accountId)),
    allow('reviewer', 'all', sql`true`),
  ],
);

/** Hashes of the address, phone and ID image of each dealer who deleted a suspended account. */
export const suspensionMarks = pgTable(
  'suspension_marks',
  { hash: text().primaryKey(), salt: text().notNull(), createdAt: stamp() },
  () => [allow('reviewer', 'select', sql`true`)],
);
