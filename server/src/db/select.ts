import {
  getTableColumns,
  sql,
  type SQL,
  type SQLWrapper,
  type Table,
} from 'drizzle-orm';
import type * as z from 'zod';
import { mediaPath } from '@chulgo/domain';

/** The table's columns that a response schema names, and no others. */
export function columnsIn<From extends Table, Shape extends z.ZodRawShape>(
  table: From,
  schema: { shape: Shape },
) {
  type Columns = From['_']['columns'];
  const named = Object.entries(getTableColumns(table)).filter(
    ([name]) => name in schema.shape,
  );
  return Object.fromEntries(named) as Pick<
    Columns,
    keyof Shape & keyof Columns
  >;
}

/** Like `inArray`, but one statement serves lists of every length. */
export function isAnyOf(column: SQLWrapper, values: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

export function mediaPathOf(id: SQLWrapper): SQL<string | null> {
  return sql`${mediaPath('')} || ${id}::text`;
}

/** For a statement that always gives a row. */
export function only<Row>([row]: Row[]): Row {
  if (row === undefined) {
    throw new Error('The statement gave no row');
  }
  return row;
}
