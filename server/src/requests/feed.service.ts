import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import type { FeedQuery } from '@chulgo/domain';
import type { Caller } from '../db/caller';
import { Database } from '../db/database';
import { isoInstant, selectJsonPage, toJsonPage } from '../db/jsonPage';
import { preparedByShape, type Given } from '../db/prepared';
import { requests } from '../db/schema';
import {
  feedClauses,
  feedValuesOf,
  myBidStatus,
  type FeedValueName,
} from './feed.query';
import { requestColumns } from './requestView';

const rowColumns = Object.entries({
  ...requestColumns,
  deadline: isoInstant(requests.deadline),
  createdAt: isoInstant(requests.createdAt),
  myBidStatus,
}).map(([name, column]) => [name, sql`${column}`.as(name)] as const);

const selectPage = preparedByShape(
  (db, given: Given<FeedValueName | 'rowsToRead'>) => {
    const { where, order } = feedClauses(given);
    const rows = db
      .select(Object.fromEntries(rowColumns))
      .from(requests)

      .where(where)
      .orderBy(...order)
      .limit(sql.placeholder('rowsToRead'));
    return selectJsonPage(db, rows.as('item'), sql.placeholder('limit'));
  },
);

@Injectable()
export class FeedService {
  constructor(private readonly db: Database) {}

  /** A page of feed rows, already JSON. */
  async page(caller: Caller, query: FeedQuery): Promise<string> {
    const values = { ...feedValuesOf(query), rowsToRead: query.limit + 1 };
    const [page] = await this.db.batch(caller, tx => [selectPage(tx, values)]);
    return toJsonPage(page, values.closingFirst ? 'deadline' : 'createdAt');
  }
}
