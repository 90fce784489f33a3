import { eq, and } from 'drizzle-orm';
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
import { requestStatus } from '../requests/requestView';

export const partnerRequestColumns = {
  ...columnsIn(requests, partnerRequestSchema),
  status: requestStatus,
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

/** Waits for the bids in flight, keeps out later ones, and only then reads the request's status. */
export async function lockRequest(tx: Transaction, id: string) {
  const isIt = and(isOurs, eq(requests.id, id));
  const [, rows] = await Promise.all([
    tx
      .select({ id: requests.id })
      .from(requests)
      .where(isIt)
      .for('no key update'),
    tx.select(partnerRequestColumns).from(requests).where(isIt),
  ]);
  return found(rows);
}
