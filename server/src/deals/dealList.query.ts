import { and, eq, gte, sql, type SQL } from 'drizzle-orm';
import { dealSummarySchema } from '@chulgo/domain';
import { keyset, rowsToRead, type PageValueName } from '../db/paging';
import { givenOf, preparedByShape, type Given } from '../db/prepared';
import { bids, deals, requests } from '../db/schema';
import { columnsIn } from '../db/select';
import type { Transaction } from '../db/transaction';
import { matchesSearch } from './dealSearch';
import { isMyDeal } from './dealView';

type ValueName = PageValueName | 'stages' | 'wonSince' | 'deliveredSince';

const newestFirst = keyset(deals.createdAt, deals.id, 'desc');

function pageQuery(db: Transaction, given: Given<ValueName>, search?: SQL) {
  return db
    .select({
      ...columnsIn(deals, dealSummarySchema),
      productType: requests.productType,
      brand: requests.brand,
      model: requests.model,
      trim: requests.trim,
      monthlyPayment: bids.monthlyPayment,
    })
    .from(deals)
    .innerJoin(requests, eq(requests.id, deals.requestId))
    .innerJoin(bids, eq(bids.id, deals.bidId))
    .where(
      and(
        isMyDeal,
        newestFirst.after(given),
        given.stages && sql`${deals.stage} = any(${given.stages})`,
        search,
        given.wonSince && gte(deals.createdAt, given.wonSince),
        given.deliveredSince &&
          and(
            eq(deals.stage, 'delivered'),
            gte(deals.stageChangedAt, given.deliveredSince),
          ),
      ),
    )
    .orderBy(...newestFirst.order)
    .limit(rowsToRead);
}

const selectPage = preparedByShape(pageQuery);

/** A search's SQL depends on its words, so only that is built for each call. */
export function listDeals(
  tx: Transaction,
  values: Record<ValueName, unknown>,
  search?: string,
) {
  return search
    ? pageQuery(tx, givenOf(values), matchesSearch(search)).execute(values)
    : selectPage(tx, values);
}
