import { Injectable } from '@nestjs/common';
import { and, eq, isNotNull, or, sql } from 'drizzle-orm';
import type { RequestDetail } from '@chulgo/domain';
import { bidColumns, withFigures } from '../bids/bidView';
import type { Caller } from '../db/caller';
import { Database } from '../db/database';
import { prepared } from '../db/prepared';
import { bids, callerId, deals, requests } from '../db/schema';
import { found } from '../http/refusal';
import { isMyBidOnRequest, isOpen, requestColumns } from './requestView';

const selectDetail = prepared(db =>
  db
    .select({ request: requestColumns, bid: bidColumns, myDealId: deals.id })
    .from(requests)
    .leftJoin(bids, isMyBidOnRequest)
    .leftJoin(
      deals,
      and(eq(deals.requestId, requests.id), eq(deals.dealerId, callerId)),
    )
    .where(
      and(
        eq(requests.id, sql.placeholder('id')),
        or(isOpen, isNotNull(bids.id)),
      ),
    ),
);

@Injectable()
export class RequestsService {
  constructor(private readonly db: Database) {}

  async read(caller: Caller, id: string): Promise<RequestDetail> {
    const [rows] = await this.db.batch(caller, tx => [
      selectDetail(tx, { id }),
    ]);
    const { request, bid, myDealId } = found(rows);
    const myBid = bid && withFigures(bid, request);
    return { ...request, myBid, myBidStatus: myBid?.status ?? null, myDealId };
  }
}
