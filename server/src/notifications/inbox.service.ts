import { Injectable } from '@nestjs/common';
import { and, count, eq, isNull, not } from 'drizzle-orm';
import {
  notificationSchema,
  type Inbox,
  type PageQuery,
  type ReadInput,
} from '@chulgo/domain';
import type { Caller } from '../db/caller';
import { now } from '../db/clock';
import { Database } from '../db/database';
import {
  keyset,
  pageValuesOf,
  rowsToRead,
  toPage,
  type PageValueName,
} from '../db/paging';
import { prepared, preparedByShape, type Given } from '../db/prepared';
import { callerId, notifications } from '../db/schema';
import { columnsIn, only } from '../db/select';
import { found } from '../http/refusal';

const isMine = eq(notifications.accountId, callerId);
const isUnread = and(isMine, isNull(notifications.readAt));
const newestFirst = keyset(notifications.createdAt, notifications.id, 'desc');
const oldestFirst = keyset(notifications.createdAt, notifications.id, 'asc');

const selectPage = preparedByShape((db, given: Given<PageValueName>) =>
  db
    .select(columnsIn(notifications, notificationSchema))
    .from(notifications)
    .where(and(isMine, newestFirst.after(given)))
    .orderBy(...newestFirst.order)
    .limit(rowsToRead),
);

const countUnread = prepared(db =>
  db.select({ unreadCount: count() }).from(notifications).where(isUnread),
);

@Injectable()
export class InboxService {
  constructor(private readonly db: Database) {}

  async list(caller: Caller, query: PageQuery): Promise<Inbox> {
    const [rows, unread] = await this.db.batch(caller, tx => [
      selectPage(tx, pageValuesOf(query)),
      countUnread(tx),
    ]);
    return {
      ...toPage(rows, query.limit, row => row.createdAt),
      ...only(unread),
    };
  }

  markRead(caller: Caller, { upToId }: ReadInput): Promise<void> {
    return this.db.as(caller, async tx => {
      const newestSeen = found(
        await tx
          .select({ at: notifications.createdAt, id: notifications.id })
          .from(notifications)
          .where(eq(notifications.id, upToId)),
      );
      await tx
        .update(notifications)
        .set({ readAt: now })
        .where(and(isUnread, not(oldestFirst.beyond(newestSeen))));
    });
  }
}
