import { sql, type SQLWrapper, type Subquery } from 'drizzle-orm';
import { cursorAt } from './paging';
import { only } from './select';
import type { Transaction } from './transaction';

/** An instant as the API writes it, for JSON that PostgreSQL builds. */
export function isoInstant(instant: SQLWrapper) {
  return sql<string>`to_char(${instant} at time zone interval '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/**
 * Has PostgreSQL write a page's JSON, which spares Node from reading and then
 * writing every field. `rows` gives `limit + 1`, its columns named as on the wire.
 */
export function selectJsonPage(
  db: Transaction,
  rows: Subquery,
  limit: SQLWrapper,
) {
  const row = sql.identifier(rows._.alias);
  return db
    .select({
      items: sql<string>`array_to_string(page[:${limit}], ',')`,
      lastBeforeMore: sql<
        string | null
      >`case when cardinality(page) > ${limit} then page[${limit}] end`,
    })
    .from(
      sql`(select array(select row_to_json(${row})::text from ${rows}) offset 0) as found(page)`,
    );
}

export function toJsonPage(
  selected: { items: string; lastBeforeMore: string | null }[],
  instantName: string,
): string {
  const { items, lastBeforeMore } = only(selected);
  const last = lastBeforeMore && JSON.parse(lastBeforeMore);
  const nextCursor = last && cursorAt(last[instantName], last.id);
  return `{"items":[${items}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}
