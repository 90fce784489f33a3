import { asc, desc, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import * as z from 'zod';
import {
  idSchema,
  instantSchema,
  type Page,
  type PageQuery,
} from '@chulgo/domain';
import { invalid } from '../http/refusal';

const positionSchema = z.tuple([instantSchema.endsWith('Z'), idSchema]);

function cursorAt(at: string | null, id: string): string {
  return Buffer.from(`${at} ${id}`).toString('base64url');
}

/** Where a page starts. Each part is a value or its placeholder, and the first page has neither. */
interface Position {
  afterAt?: unknown;
  afterId?: unknown;
}

export function positionOf(cursor?: string) {
  if (!cursor) {
    return { afterAt: undefined, afterId: undefined };
  }
  const position = positionSchema.safeParse(
    Buffer.from(cursor, 'base64url').toString().split(' '),
  );
  if (!position.success) {
    throw invalid({ cursor: 'invalid' });
  }
  const [afterAt, afterId] = position.data;
  return { afterAt, afterId };
}

export const rowsToRead = sql.placeholder('rowsToRead');

/** What a prepared list takes, besides its filters. */
export const pageValuesOf = ({ cursor, limit }: PageQuery) => ({
  ...positionOf(cursor),
  rowsToRead: limit + 1,
});

export type PageValueName = keyof ReturnType<typeof pageValuesOf>;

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
    after: ({ afterAt, afterId }: Position) =>
      afterAt ? beyond({ at: afterAt, id: afterId }) : undefined,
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
