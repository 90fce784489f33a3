import { Injectable } from '@nestjs/common';
import type { FeedQuery } from '@chulgo/domain';
import type { Caller } from '../db/caller';
import { Database } from '../db/database';
import { rowsToRead, toPage } from '../db/paging';
import { preparedByShape, type Given } from '../db/prepared';
import { requests } from '../db/schema';
import {
  feedClauses,
  feedValuesOf,
  myBidStatus,
  type FeedValueName,
} from './feed.query';
import { KnownRequests } from './knownRequests.service';
import { requestColumns } from './requestView';

const selectPage = preparedByShape((db, given: Given<FeedValueName>) => {
  const { where, order } = feedClauses(given);
  return db
    .select({ id: requests.id, bidCount: requestColumns.bidCount, myBidStatus })
    .from(requests)
    .where(where)
    .orderBy(...order)
    .limit(rowsToRead);
});

@Injectable()
export class FeedService {
  constructor(
    private readonly db: Database,
    private readonly knownRequests: KnownRequests,
  ) {}

  /** A page of feed rows, as JSON. PostgreSQL chooses the rows, and gives the parts that change. */
  async page(caller: Caller, query: FeedQuery): Promise<Buffer> {
    const values = feedValuesOf(query);
    const [rows] = await this.db.batch(caller, tx => [selectPage(tx, values)]);
    const known = await this.knownRequests.load(
      caller,
      rows.map(row => row.id),
    );
    const sortedBy = values.closingFirst ? 'deadline' : 'createdAt';
    const { items, nextCursor } = toPage(
      rows,
      query.limit,
      row => known(row.id).facts[sortedBy],
    );

    const parts: Uint8Array[] = [];
    let text = '{"items":[';
    for (const [index, row] of items.entries()) {
      parts.push(Buffer.from(text + (index ? ',{' : '{')), known(row.id).json);
      text = `,"status":"open","bidCount":${
        row.bidCount
      },"myBidStatus":${JSON.stringify(row.myBidStatus)}}`;
    }
    return Buffer.concat([
      ...parts,
      Buffer.from(`${text}],"nextCursor":${JSON.stringify(nextCursor)}}`),
    ]);
  }
}
