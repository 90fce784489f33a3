import { and, eq, sql } from 'drizzle-orm';
import {
  partnerRequestSchema,
  regionKey,
  vehicleSearchText,
  type RequestInput,
} from '@chulgo/domain';
import { callerId, requests } from '../db/schema';
import { columnsIn } from '../db/select';
import type { Transaction } from '../db/transaction';
import { found } from '../http/refusal';
import { requestColumns } from '../requests/requestView';

export const partnerRequestColumns = {
  ...columnsIn(requests, partnerRequestSchema),
  ...requestColumns,
};

export const isOurs = eq(requests.partnerId, callerId);

/** Adds what searches and filters look through. */
export function requestRowOf(input: RequestInput) {
  return {
    ...input,
    regionKey: regionKey(input.region),
    searchText: vehicleSearchText(input),
  };
}

/** Takes alone the locks that `app.admit_bid` shares, and only then reads the request's status. */
export async function lockRequest(tx: Transaction, id: string) {
  const isIt = and(isOurs, eq(requests.id, id));
  const [, rows] = await Promise.all([
    tx
      .select({
        turn: sql`pg_advisory_xact_lock(uuid_hash_extended(${requests.id}, 0))`,
      })
      .from(requests)
      .where(isIt)
      .for('update'),
    tx.select(partnerRequestColumns).from(requests).where(isIt),
  ]);
  return found(rows);
}
