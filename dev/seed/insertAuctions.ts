import {
  bids,
  deals,
  media,
  notifications,
  requests,
  timelineEntries,
} from '../../server/src/db/schema';
import type { Transaction } from '../../server/src/db/transaction';
import type { playDeal } from './deal';
import { insertAll } from './rows';

interface AuctionRows {
  request: typeof requests.$inferInsert;
  bids: (typeof bids.$inferInsert)[];
  notifications?: (typeof notifications.$inferInsert)[];
  won?: ReturnType<typeof playDeal>;
}

export async function insertAuctions(tx: Transaction, auctions: AuctionRows[]) {
  const all = <Row>(rowsOf: (each: AuctionRows) => Row | Row[] | undefined) =>
    auctions.flatMap(each => rowsOf(each) ?? []);
  const parentsFirst = [
    [requests, all(each => each.request)],
    [bids, all(each => each.bids)],
    [deals, all(each => each.won?.deal)],
    [timelineEntries, all(each => each.won?.timeline)],
    [media, all(each => each.won?.photos)],
    [notifications, all(each => each.notifications)],
  ] as const;
  for (const [table, rows] of parentsFirst) {
    await insertAll(tx, table, rows);
  }
}
