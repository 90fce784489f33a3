import { and, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { bidTermsSchema, type BidTerms } from '@chulgo/domain';
import { prepared } from '../db/prepared';
import { bids, callerId } from '../db/schema';
import { bidColumns } from './bidView';

const requestId = sql.placeholder('requestId');
const isMine = and(eq(bids.requestId, requestId), eq(bids.dealerId, callerId));

/** The moment at which `app.admit_bid` judged this write. */
const admittedAt = sql`current_setting('app.admitted_at')::timestamptz`;

const termNames = bidTermsSchema.keyof().options;

function eachTerm<Value>(valueOf: (name: keyof BidTerms) => Value) {
  return Object.fromEntries(
    termNames.map(name => [name, valueOf(name)]),
  ) as Record<keyof BidTerms, Value>;
}

const sent = alias(bids, 'excluded');
const isUnchanged = and(
  eq(bids.status, sent.status),
  ...termNames.map(name => eq(bids[name], sent[name])),
);

/** Locks the request, then reads the clock, and refuses a late or closed one. The policies on `bids` require it. */
export const admitBid = prepared(db =>
  db.select({ admitted: sql`true` }).from(sql`app.admit_bid(${requestId})`),
);

export const saveBid = prepared(db =>
  db
    .insert(bids)
    .values({
      ...eachTerm(sql.placeholder),
      requestId,
      dealerId: callerId,
      submittedAt: admittedAt,
      updatedAt: admittedAt,
    })
    .onConflictDoUpdate({
      target: [bids.requestId, bids.dealerId],
      set: {
        ...eachTerm(name => sql`${sent[name]}`),
        status: 'submitted',
        revision: sql`${bids.revision} + case when ${isUnchanged} then 0 else 1 end`,
        updatedAt: sql`case when ${isUnchanged} then ${bids.updatedAt} else ${sent.updatedAt} end`,
      },
    })
    .returning(bidColumns),
);

const wasStanding = eq(bids.status, 'submitted');

/** One statement finds and withdraws, so a bid that commits meanwhile is never confirmed as withdrawn. */
export const withdrawBid = prepared(db =>
  db
    .update(bids)
    .set({
      status: 'withdrawn',
      revision: sql`${bids.revision} + case when ${wasStanding} then 1 else 0 end`,
      updatedAt: sql`case when ${wasStanding} then ${admittedAt} else ${bids.updatedAt} end`,
    })
    .where(isMine)
    .returning({ id: bids.id }),
);
