import { sql, type SQL } from 'drizzle-orm';
import { pgPolicy, pgRole, type AnyPgColumn } from 'drizzle-orm/pg-core';

export const callerRoles = {
  dealer: pgRole('chulgo_dealer').existing(),
  reviewer: pgRole('chulgo_reviewer').existing(),
  partner: pgRole('chulgo_partner').existing(),
};

/** The id of the account or partner that is calling. As a subquery, it is read once for a statement. */
export const callerId = sql<string>`(select app.caller_id())`;

export const callerStanding = sql<string>`current_setting('app.caller_standing', true)`;

// Compared inside the subquery: the planner takes an equality outside it to pass 1 row in 200.
export const callerIsApproved = sql`(select ${callerStanding} = 'approved')`;

export const isCaller = (column: AnyPgColumn) => sql`${column} = ${callerId}`;

export const isApprovedCaller = (column: AnyPgColumn) =>
  sql`${isCaller(column)} and ${callerIsApproved}`;

/**
 * Holds when the row that `column` points to passes its own table's policies.
 * `offset 0` keeps it a lookup: the planner would otherwise hash every visible row.
 */
export const pointsToVisible = (column: AnyPgColumn, key: AnyPgColumn) =>
  sql`exists (select from ${key.table} where ${key} = ${column} offset 0)`;

/** Lets a role at the given rows. The grants in the migrations say which commands and columns. */
export function allow(
  role: keyof typeof callerRoles,
  command: 'all' | 'select' | 'insert' | 'update',
  rows: SQL,
  rowsAfterChange?: SQL,
) {
  return pgPolicy(`${role}_${command}`, {
    to: callerRoles[role],
    for: command,
    ...(command === 'insert'
      ? { withCheck: rows }
      : { using: rows, withCheck: rowsAfterChange }),
  });
}
