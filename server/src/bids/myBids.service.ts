import { Injectable } from '@nestjs/common';
import { and, eq, gte, ne, sql, type SQL } from 'drizzle-orm';
import type {
  BidListQuery,
  BidWithRequest,
  Page,
  PreviousBid,
} from '@chulgo/domain';
import type { Caller } from '../db/caller';
import { startOf } from '../db/clock';
import { Database } from '../db/database';
import {
  keyset,
  pageValuesOf,
  rowsToRead,
  toPage,
  type PageValueName,
} from '../db/paging';
import {
  prepared,
  preparedByShape,
  unlessEmpty,
  type Given,
} from '../db/prepared';
import { bids, callerId, requests } from '../db/schema';
import type { Transaction } from '../db/transaction';
import { RequestsService } from '../requests/requests.service';
import { requestColumns } from '../requests/requestView';
import { bidColumns, bidStatus, withFigures } from './bidView';

const newestFirst = keyset(bids.submittedAt, bids.id, 'desc');
const isStanding = ne(bids.status, 'withdrawn');

function myNewest(db: Transaction, ...conditions: (SQL | undefined)[]) {
  return db
    .select({ bid: bidColumns, request: requestColumns })
    .from(bids)
    .innerJoin(requests, eq(requests.id, bids.requestId))
    .where(and(eq(bids.dealerId, callerId), ...conditions))
    .orderBy(...newestFirst.order);
}

const selectPage = preparedByShape(
  (db, given: Given<PageValueName | 'statuses' | 'countedSince'>) =>
    myNewest(
      db,
      newestFirst.after(given),
      given.statuses && sql`${bidStatus} = any(${given.statuses})`,
      given.countedSince &&
        and(isStanding, gte(bids.submittedAt, given.countedSince)),
    ).limit(rowsToRead),
);

const selectPrevious = prepared(db =>
  myNewest(
    db,
    isStanding,
    ne(bids.requestId, sql.placeholder('id')),
    eq(requests.brand, sql.placeholder('brand')),
    eq(requests.model, sql.placeholder('model')),
    eq(requests.productType, sql.placeholder('productType')),
  ).limit(1),
);

type Row = Awaited<ReturnType<typeof myNewest>>[number];

function toBid({ bid, request }: Row): BidWithRequest {
  return { ...withFigures(bid, request), request };
}

@Injectable()
export class MyBidsService {
  constructor(
    private readonly db: Database,
    private readonly requestsService: RequestsService,
  ) {}

  async list(
    caller: Caller,
    query: BidListQuery,
  ): Promise<Page<BidWithRequest>> {
    const { period } = query;
    const values = {
      ...pageValuesOf(query),
      statuses: unlessEmpty(query.status),
      countedSince:
        period && (await this.db.as(caller, tx => startOf(tx, period))),
    };
    const [rows] = await this.db.batch(caller, tx => [selectPage(tx, values)]);
    return toPage(rows.map(toBid), query.limit, bid => bid.submittedAt);
  }

  async previous(caller: Caller, requestId: string): Promise<PreviousBid> {
    const request = await this.requestsService.read(caller, requestId);
    const [[row]] = await this.db.batch(caller, tx => [
      selectPrevious(tx, request),
    ]);
    return { bid: row ? toBid(row) : null };
  }
}
