import type { PgInsertValue, PgTable } from 'drizzle-orm/pg-core';
import type { Transaction } from '../../server/src/db/transaction';

export const iso = (instant: number) => new Date(instant).toISOString();

// PostgreSQL takes at most 65,535 values in one statement.
const rowsPerStatement = 1_000;

export async function insertAll<Table extends PgTable>(
  tx: Transaction,
  table: Table,
  rows: PgInsertValue<Table>[],
): Promise<void> {
  for (let start = 0; start < rows.length; start += rowsPerStatement) {
    await tx.insert(table).values(rows.slice(start, start + rowsPerStatement));
  }
}
