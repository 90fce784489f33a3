import { Injectable } from '@nestjs/common';
import { and, eq, gte, ne, type SQL } from 'drizzle-orm';
import {
  periodStart,
  type BidListQuery,
  type BidWithRequest,
  type Page,
  type Period,
  type PreviousBid,
} from '@chulgo/domain';
import type { Caller } from '../db/caller';
import { readClock } from '../db/clock';
import { Database } from '../db/database';
import { keyset, toPage } from '../db/paging';
import { bids, callerId, requests } from '../db/schema';
import { isAnyOf } from '../db/select';
import type { Transaction } from '../db/transaction';
import { RequestsService } from '../requests/requests.service';
import { requestColumns } from '../requests/requestView';
import { bidColumns, bidStatus, withFigures } from './bidView';

const newestFirst = keyset(bids.submittedAt, bids.id, 'desc');
const isStanding = ne(bids.status, 'withdrawn');

@Injectable()
export class MyBidsService {
  constructor(
    private readonly db: Database,
    private readonly requestsService: RequestsService,
  ) {}

  list(
    caller: Caller,
    { status, period, cursor, limit }: BidListQuery,
  ): Promise<Page<BidWithRequest>> {
    return this.db.as(caller, async tx => {
      const rows = await this.newest(tx, limit + 1, [
        newestFirst.after(cursor),
        status?.length ? isAnyOf(bidStatus, status) : undefined,
        period && (await this.countedIn(tx, period)),
      ]);
      return toPage(rows, limit, bid => bid.submittedAt);
    });
  }

  async previous(caller: Caller, requestId: string): Promise<PreviousBid> {
    const { brand, model, productType } = await this.requestsService.read(
      caller,
      requestId,
    );
    const [bid = null] = await this.db.as(caller, tx =>
      this.newest(tx, 1, [
        isStanding,
        ne(bids.requestId, requestId),
        eq(requests.brand, brand),
        eq(requests.model, model),
        eq(requests.productType, productType),
      ]),
    );
    return { bid };
  }

  private async countedIn(tx: Transaction, period: Period) {
    const start = periodStart(period, Date.parse(await readClock(tx)));
    return and(
      isStanding,
      gte(bids.submittedAt, new Date(start).toISOString()),
    );
  }

  private async newest(
    tx: Transaction,
    limit: number,
    conditions: (SQL | undefined)[],
  ): Promise<BidWithRequest[]> {
    const rows = await tx
      .select({ bid: bidColumns, request: requestColumns })
      .from(bids)
      .innerJoin(requests, eq(requests.id, bids.requestId))
      .where(and(eq(bids.dealerId, callerId), ...conditions))
      .orderBy(...newestFirst.order)
      .limit(limit);
    return rows.map(({ bid, request }) => ({
      ...withFigures(bid, request),
      request,
    }));
  }
}
