import { Injectable } from '@nestjs/common';
import { and, gte, lte, or, sql } from 'drizzle-orm';
import {
  regionKey,
  searchWords,
  type FeedQuery,
  type FeedRow,
  type Page,
} from '@chulgo/domain';
import type { Caller } from '../db/caller';
import { Database } from '../db/database';
import { keyset, toPage } from '../db/paging';
import { bids, requests } from '../db/schema';
import { isAnyOf } from '../db/select';
import { isMyBidOnRequest, isOpen, requestColumns } from './requestView';

@Injectable()
export class FeedService {
  constructor(private readonly db: Database) {}

  async page(caller: Caller, query: FeedQuery): Promise<Page<FeedRow>> {
    const by = query.sort === 'closing' ? 'deadline' : 'createdAt';
    const sorted = keyset(
      requests[by],
      requests.id,
      by === 'deadline' ? 'asc' : 'desc',
    );
    const [rows] = await this.db.batch(caller, tx => [
      tx
        .select({ ...requestColumns, myBidStatus: bids.status })
        .from(requests)
        .leftJoin(bids, isMyBidOnRequest)
        .where(
          and(
            isOpen,
            sorted.after(query.cursor),
            query.productType?.length
              ? isAnyOf(requests.productType, query.productType)
              : undefined,
            query.brand?.length
              ? isAnyOf(requests.brand, query.brand)
              : undefined,
            query.minPrice === undefined
              ? undefined
              : gte(requests.priceMax, query.minPrice),
            query.maxPrice === undefined
              ? undefined
              : lte(requests.priceMin, query.maxPrice),
            or(
              ...(query.region ?? []).map(
                region =>
                  sql`starts_with(${requests.regionKey}, ${regionKey(region)})`,
              ),
            ),
            ...searchWords(query.q ?? '').map(
              word => sql`strpos(${requests.searchText}, ${word}) > 0`,
            ),
            query.unbid
              ? sql`${bids.status} is distinct from 'submitted'`
              : undefined,
          ),
        )
        .orderBy(...sorted.order)
        .limit(query.limit + 1),
    ]);
    return toPage(rows, query.limit, row => row[by]);
  }
}
