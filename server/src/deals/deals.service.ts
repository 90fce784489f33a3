import { Injectable } from '@nestjs/common';
import { count } from 'drizzle-orm';
import {
  dealCountsSchema,
  stages,
  type Deal,
  type DealCounts,
  type DealListQuery,
  type DealSummary,
  type Page,
} from '@chulgo/domain';
import type { Caller } from '../db/caller';
import { startOf } from '../db/clock';
import { Database } from '../db/database';
import { pageValuesOf, toPage } from '../db/paging';
import { prepared, unlessEmpty } from '../db/prepared';
import { deals } from '../db/schema';
import { listDeals } from './dealList.query';
import { isMyDeal, revealDeal } from './dealView';

const countByStage = prepared(db =>
  db
    .select({ stage: deals.stage, total: count() })
    .from(deals)
    .where(isMyDeal)
    .groupBy(deals.stage),
);

@Injectable()
export class DealsService {
  constructor(private readonly db: Database) {}

  async list(caller: Caller, query: DealListQuery): Promise<Page<DealSummary>> {
    const { wonIn, deliveredIn } = query;
    const values = {
      ...pageValuesOf(query),
      stages: unlessEmpty(query.stage),
      wonSince: wonIn && (await this.db.as(caller, tx => startOf(tx, wonIn))),
      deliveredSince:
        deliveredIn &&
        (await this.db.as(caller, tx => startOf(tx, deliveredIn))),
    };
    const [rows] = await this.db.batch(caller, tx => [
      listDeals(tx, values, query.q),
    ]);
    return toPage(rows, query.limit, deal => deal.createdAt);
  }

  async counts(caller: Caller): Promise<DealCounts> {
    const [rows] = await this.db.batch(caller, tx => [countByStage(tx)]);
    const totals = new Map(rows.map(({ stage, total }) => [stage, total]));
    return dealCountsSchema.parse(
      Object.fromEntries(stages.map(stage => [stage, totals.get(stage) ?? 0])),
    );
  }

  read(caller: Caller, id: string): Promise<Deal> {
    return this.db.as(caller, tx => revealDeal(tx, id));
  }
}
