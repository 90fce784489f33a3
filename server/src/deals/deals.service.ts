import { Injectable } from '@nestjs/common';
import { and, count, eq, gte } from 'drizzle-orm';
import {
  dealCountsSchema,
  dealSummarySchema,
  periodStart,
  stages,
  type Deal,
  type DealCounts,
  type DealListQuery,
  type DealSummary,
  type Page,
  type Period,
} from '@chulgo/domain';
import type { Caller } from '../db/caller';
import { readClock } from '../db/clock';
import { Database } from '../db/database';
import { keyset, toPage } from '../db/paging';
import { bids, deals, requests } from '../db/schema';
import { columnsIn, isAnyOf } from '../db/select';
import type { Transaction } from '../db/transaction';
import { matchesSearch } from './dealSearch';
import { isMyDeal, revealDeal } from './dealView';

const newestFirst = keyset(deals.createdAt, deals.id, 'desc');

const summaryColumns = {
  ...columnsIn(deals, dealSummarySchema),
  productType: requests.productType,
  brand: requests.brand,
  model: requests.model,
  trim: requests.trim,
  monthlyPayment: bids.monthlyPayment,
};

async function startOf(tx: Transaction, period: Period): Promise<string> {
  const start = periodStart(period, Date.parse(await readClock(tx)));
  return new Date(start).toISOString();
}

@Injectable()
export class DealsService {
  constructor(private readonly db: Database) {}

  list(
    caller: Caller,
    { stage, q, wonIn, deliveredIn, cursor, limit }: DealListQuery,
  ): Promise<Page<DealSummary>> {
    return this.db.as(caller, async tx => {
      const rows = await tx
        .select(summaryColumns)
        .from(deals)
        .innerJoin(requests, eq(requests.id, deals.requestId))
        .innerJoin(bids, eq(bids.id, deals.bidId))
        .where(
          and(
            isMyDeal,
            newestFirst.after(cursor),
            stage?.length ? isAnyOf(deals.stage, stage) : undefined,
            q ? matchesSearch(q) : undefined,
            wonIn && gte(deals.createdAt, await startOf(tx, wonIn)),
            deliveredIn &&
              and(
                eq(deals.stage, 'delivered'),
                gte(deals.stageChangedAt, await startOf(tx, deliveredIn)),
              ),
          ),
        )
        .orderBy(...newestFirst.order)
        .limit(limit + 1);
      return toPage(rows, limit, deal => deal.createdAt);
    });
  }

  async counts(caller: Caller): Promise<DealCounts> {
    const [rows] = await this.db.batch(caller, tx => [
      tx
        .select({ stage: deals.stage, total: count() })
        .from(deals)
        .where(isMyDeal)
        .groupBy(deals.stage),
    ]);
    const totals = new Map(rows.map(({ stage, total }) => [stage, total]));
    return dealCountsSchema.parse(
      Object.fromEntries(stages.map(stage => [stage, totals.get(stage) ?? 0])),
    );
  }

  read(caller: Caller, id: string): Promise<Deal> {
    return this.db.as(caller, tx => revealDeal(tx, id));
  }
}
