import { asc, desc, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import * as z from 'zod';
import { idSchema, instantSchema, type Page } from '@chulgo/domain';
import { invalid } from '../http/refusal';

const positionSchema = z.tuple([instantSchema.endsWith('Z'), idSchema]);

function cursorAt(at: string | null, id: string): string {
  return Buffer.from(`${at} ${id}`).toString('base64url');
}

export function readCursor(cursor: string): { at: string; id: string } {
  const position = positionSchema.safeParse(
    Buffer.from(cursor, 'base64url').toString().split(' '),
  );
  if (!position.success) {
    throw invalid({ cursor: 'invalid' });
  }
  const [at, id] = position.data;
  return { at, id };
}

/** Orders a list by an instant and an id, so that a page costs the same at any depth. */
export function keyset(
  instant: SQLWrapper,
  id: SQLWrapper,
  direction: 'asc' | 'desc',
) {
  const beyond = (position: { at: unknown; id: unknown }): SQL =>
    sql`(${instant}, ${id}) ${sql.raw(direction === 'asc' ? '>' : '<')} (${
      position.at
    }::timestamptz, ${position.id}::uuid)`;
  return {
    order: [instant, id].map(direction === 'asc' ? asc : desc),
    beyond,
    after: (cursor?: string) =>
      cursor ? beyond(readCursor(cursor)) : undefined,
  };
}

/** Takes the rows of a query for `limit + 1`. The extra one shows that another page follows. */
export function toPage<Row extends { id: string }>(
  rows: Row[],
  limit: number,
  instantOf: (row: Row) => string | null,
): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: last ? cursorAt(instantOf(last), last.id) : null,
  };
}
