import { Injectable } from '@nestjs/common';
import { and, eq, isNull, not } from 'drizzle-orm';
import {
  notificationSchema,
  type Inbox,
  type PageQuery,
  type ReadInput,
} from '@chulgo/domain';
import type { Caller } from '../db/caller';
import { now } from '../db/clock';
import { Database } from '../db/database';
import { keyset, toPage } from '../db/paging';
import { callerId, notifications } from '../db/schema';
import { columnsIn } from '../db/select';
import { found } from '../http/refusal';

const isMine = eq(notifications.accountId, callerId);
const isUnread = and(isMine, isNull(notifications.readAt));
const newestFirst = keyset(notifications.createdAt, notifications.id, 'desc');
const oldestFirst = keyset(notifications.createdAt, notifications.id, 'asc');

@Injectable()
export class InboxService {
  constructor(private readonly db: Database) {}

  async list(caller: Caller, { cursor, limit }: PageQuery): Promise<Inbox> {
    const [rows, unreadCount] = await this.db.batch(caller, tx => [
      tx
        .select(columnsIn(notifications, notificationSchema))
        .from(notifications)
        .where(and(isMine, newestFirst.after(cursor)))
        .orderBy(...newestFirst.order)
        .limit(limit + 1),
      tx.$count(notifications, isUnread),
    ]);
    return { ...toPage(rows, limit, row => row.createdAt), unreadCount };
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
