import { sql } from 'drizzle-orm';
import type { Notification, RequestStatus } from '@chulgo/domain';
import { prepared } from '../db/prepared';
import type { Transaction } from '../db/transaction';

export const eventChannel = 'chulgo';

/** PostgreSQL carries at most 8,000 bytes for each, so a request travels as its id. */
export type ServerEvent =
  | { type: 'newRequest'; id: string }
  | { type: 'requestChanged'; id: string; status: RequestStatus }
  | { type: 'notification'; accountId: string; notification: Notification }
  /** A session ended or the status changed, so the account's streams are checked again. */
  | { type: 'accessChanged'; accountId: string };

const notifyAll = prepared(db =>
  db
    .select({ sent: sql`pg_notify(${eventChannel}, payload)` })
    .from(sql`unnest(${sql.placeholder('payloads')}::text[]) as payload`),
);

/** Every server hears these when the transaction commits, and none does if it rolls back. */
export function publish(tx: Transaction, ...events: ServerEvent[]) {
  return notifyAll(tx, {
    payloads: events.map(event => JSON.stringify(event)),
  });
}
