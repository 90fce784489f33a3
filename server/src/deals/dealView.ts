import { and, desc, eq, ne, sql, type SQL } from 'drizzle-orm';
import {
  dealSchema,
  limits,
  timelineEntrySchema,
  type Deal,
} from '@chulgo/domain';
import { audit } from '../audit/audit';
import { bidColumns, withFigures } from '../bids/bidView';
import { prepared } from '../db/prepared';
import { bids, callerId, deals, requests, timelineEntries } from '../db/schema';
import { columnsIn } from '../db/select';
import type { Transaction } from '../db/transaction';
import { found } from '../http/refusal';
import { requestColumns } from '../requests/requestView';
import { dealPhotoPaths } from './dealPhotoPaths';

export const isMyDeal = eq(deals.dealerId, callerId);

const dealId = sql.placeholder('id');

const selectDeal = prepared(db =>
  db
    .select({
      deal: columnsIn(deals, dealSchema),
      photoPaths: dealPhotoPaths,
      bid: bidColumns,
      request: requestColumns,
    })
    .from(deals)
    .innerJoin(bids, eq(bids.id, deals.bidId))
    .innerJoin(requests, eq(requests.id, deals.requestId))
    .where(and(isMyDeal, eq(deals.id, dealId))),
);

// Notes are limited apart, so that no number of calls and moves pushes one out.
const selectTimeline = prepared(db => {
  const latest = (kind: SQL) =>
    db
      .select(columnsIn(timelineEntries, timelineEntrySchema))
      .from(timelineEntries)
      .where(and(eq(timelineEntries.dealId, dealId), kind))
      .orderBy(desc(timelineEntries.createdAt))
      .limit(limits.dealTimeline);
  return latest(eq(timelineEntries.kind, 'note'))
    .unionAll(latest(ne(timelineEntries.kind, 'note')))
    .orderBy(sql`created_at desc, id`);
});

/** The only way to a customer's contact, so every such answer is in the audit log. */
export async function revealDeal(tx: Transaction, id: string): Promise<Deal> {
  const [rows, timeline] = await Promise.all([
    selectDeal(tx, { id }),
    selectTimeline(tx, { id }),
  ]);
  const { deal, photoPaths, bid, request } = found(rows);
  if (deal.customerPhone !== null) {
    await audit(tx, 'readContact', id);
  }
  return {
    ...deal,
    productType: request.productType,
    brand: request.brand,
    model: request.model,
    trim: request.trim,
    monthlyPayment: bid.monthlyPayment,
    photoPaths,
    timeline,
    bid: withFigures(bid, request),
    request,
  };
}
