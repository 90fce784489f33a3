import { and, gte, lte, sql, type SQLWrapper } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';
import {
  regionKey,
  searchWords,
  type BidStatus,
  type FeedQuery,
} from '@chulgo/domain';
import { keyset, pageValuesOf } from '../db/paging';
import { unlessEmpty } from '../db/prepared';
import { bids, requests } from '../db/schema';
import { isMyBidOnRequest, isOpen, isStoredAsOpen } from './requestView';

const containing = (word: string) => `%${word.replace(/[\\%_]/g, '\\$&')}%`;

/** The values that the feed's SQL takes. A filter that is not in use is `undefined`. */
export function feedValuesOf(query: FeedQuery) {
  return {
    closingFirst: query.sort === 'closing' || undefined,
    productTypes: unlessEmpty(query.productType),
    brands: unlessEmpty(query.brand),
    minPrice: query.minPrice,
    maxPrice: query.maxPrice,
    regions: unlessEmpty(query.region?.map(regionKey)),
    patterns: unlessEmpty(searchWords(query.q ?? '').map(containing)),
    unbid: query.unbid || undefined,
    ...pageValuesOf(query),
  };
}

export type FeedValueName = keyof ReturnType<typeof feedValuesOf>;

export const myBidStatus = sql<BidStatus | null>`${new QueryBuilder()
  .select({ status: bids.status })
  .from(bids)
  .where(isMyBidOnRequest)}`;

/** For a query on `requests`. */
export function feedClauses(given: Partial<Record<FeedValueName, SQLWrapper>>) {
  const sorted = given.closingFirst
    ? keyset(requests.deadline, requests.id, 'asc')
    : keyset(requests.createdAt, requests.id, 'desc');
  const filters = and(
    isOpen,
    given.productTypes &&
      sql`${requests.productType} = any(${given.productTypes})`,
    given.brands && sql`${requests.brand} = any(${given.brands})`,
    given.minPrice && gte(requests.priceMax, given.minPrice),
    given.maxPrice && lte(requests.priceMin, given.maxPrice),
    given.regions && sql`${requests.regionKey} ^@ any(${given.regions})`,
    given.patterns && sql`${requests.searchText} like all(${given.patterns})`,
    given.unbid && sql`${myBidStatus} is distinct from 'submitted'`,
  );
  const where = and(
    isStoredAsOpen,
    sorted.after(given),
    // Hidden from the planner, which would guess that few rows pass and sort them all.
    // This way it walks the index in order, and stops when the page is full.
    sql`coalesce(${filters}, false)`,
  );
  return { where, order: sorted.order };
}
