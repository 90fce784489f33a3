import { and, eq, sql } from 'drizzle-orm';
import {
  historyEntrySchema,
  type HistoryEntry,
  type Page,
  type PageQuery,
} from '@chulgo/domain';
import { keyset, positionOf, toPage } from '../db/paging';
import { accountEvents, deals, requests } from '../db/schema';
import { columnsIn } from '../db/select';
import type { Transaction } from '../db/transaction';

const blank = {
  reason: null,
  from: null,
  to: null,
  brand: null,
  model: null,
  cancelledBy: null,
};
const vehicle = { brand: requests.brand, model: requests.model };

const byEvent = keyset(accountEvents.createdAt, accountEvents.id, 'desc');
// A win goes by its bid's id and an ending by its deal's, so no two entries share one.
const byWin = keyset(deals.createdAt, deals.bidId, 'desc');
const byEnding = keyset(deals.stageChangedAt, deals.id, 'desc');

const placeOf = ({ createdAt, id }: HistoryEntry) => createdAt + id;

/** A page of each kind of entry, merged, newest first. */
export async function readHistory(
  tx: Transaction,
  dealerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<HistoryEntry>> {
  const position = positionOf(cursor);
  const isTheirs = eq(deals.dealerId, dealerId);
  const itsRequest = eq(requests.id, deals.requestId);
  // One stage at a time, because the index is in order of time only within a stage.
  const endings = (stage: 'delivered' | 'cancelled') =>
    tx
      .select({
        ...vehicle,
        id: deals.id,
        kind: sql<typeof stage>`${deals.stage}`,
        reason: deals.cancelReason,
        cancelledBy: deals.cancelledBy,
        createdAt: deals.stageChangedAt,
      })
      .from(deals)
      .innerJoin(requests, itsRequest)
      .where(and(isTheirs, eq(deals.stage, stage), byEnding.after(position)))
      .orderBy(...byEnding.order)
      .limit(limit + 1);
  const kinds = await Promise.all([
    tx
      .select(columnsIn(accountEvents, historyEntrySchema))
      .from(accountEvents)
      .where(
        and(eq(accountEvents.accountId, dealerId), byEvent.after(position)),
      )
      .orderBy(...byEvent.order)
      .limit(limit + 1),
    tx
      .select({
        ...vehicle,
        id: deals.bidId,
        kind: sql<'won'>`'won'`,
        createdAt: deals.createdAt,
      })
      .from(deals)
      .innerJoin(requests, itsRequest)
      .where(and(isTheirs, byWin.after(position)))
      .orderBy(...byWin.order)
      .limit(limit + 1),
    endings('delivered'),
    endings('cancelled'),
  ]);
  const entries = kinds
    .flat()
    .map((entry): HistoryEntry => ({ ...blank, ...entry }))
    .sort((a, b) => (placeOf(a) < placeOf(b) ? 1 : -1));
  return toPage(entries, limit, entry => entry.createdAt);
}
