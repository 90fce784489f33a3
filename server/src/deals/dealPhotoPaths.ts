import { eq, sql } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';
import { deals, media } from '../db/schema';
import { mediaPathOf } from '../db/select';

/** A column for a query on `deals`: its photos, in the order that they were added. */
export const dealPhotoPaths = sql<string[]>`array${new QueryBuilder()
  .select({ path: mediaPathOf(media.id) })
  .from(media)
  .where(eq(media.dealId, deals.id))
  .orderBy(media.attachedAt, media.id)}`;
