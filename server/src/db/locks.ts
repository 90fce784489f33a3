import { sql } from 'drizzle-orm';
import { prepared } from './prepared';
import { callerId } from './schema';
import type { Transaction } from './transaction';

const lockSubject = prepared(db =>
  db
    .select({ locked: sql`true` })
    .from(
      sql`pg_advisory_xact_lock(hashtext(${sql.placeholder(
        'subject',
      )}), hashtext(${callerId}::text))`,
    ),
);

/** Makes one caller's transactions on a subject take turns, so that a count checked in one still holds. */
export function takeTurn(tx: Transaction, subject: string) {
  return lockSubject(tx, { subject });
}
