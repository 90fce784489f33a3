import { and, eq, exists, ne, sql } from 'drizzle-orm';
import { alias, QueryBuilder } from 'drizzle-orm/pg-core';
import {
  dealerFlags,
  liveStages,
  stages,
  type DealerFile,
  type Stage,
} from '@chulgo/domain';
import { dealerColumns, notDeleted } from '../accounts/accountView';
import { bearsSuspensionMark } from '../accounts/suspensionMarks';
import { accounts, deals } from '../db/schema';
import { isAnyOf, only } from '../db/select';
import type { Transaction } from '../db/transaction';
import { found } from '../http/refusal';

export const isDealer = and(eq(accounts.role, 'dealer'), notDeleted);

export const dealerWithId = (id: string) => and(isDealer, eq(accounts.id, id));

const others = alias(accounts, 'others');

function sharedWithAnother(column: 'phone' | 'idCardHash') {
  return exists(
    new QueryBuilder()
      .select({ id: others.id })
      .from(others)
      .where(
        and(eq(others[column], accounts[column]), ne(others.id, accounts.id)),
      ),
  );
}

const countAt = (counted: readonly Stage[]) =>
  sql`count(*) filter (where ${isAnyOf(deals.stage, counted)})`.mapWith(Number);

export async function readDealerFile(
  tx: Transaction,
  id: string,
): Promise<DealerFile> {
  const [rows, counts] = await Promise.all([
    tx
      .select({
        ...dealerColumns,
        earlierApplication: accounts.earlierApplication,
        shared: {
          phoneInUse: sharedWithAnother('phone'),
          idCardInUse: sharedWithAnother('idCardHash'),
        },
      })
      .from(accounts)
      .where(dealerWithId(id)),
    tx
      .select({
        won: countAt(stages),
        live: countAt(liveStages),
        delivered: countAt(['delivered']),
        cancelled: countAt(['cancelled']),
      })
      .from(deals)
      .where(eq(deals.dealerId, id)),
  ]);
  const { shared, ...dealer } = found(rows);
  const raised = {
    ...shared,
    suspendedBefore: await bearsSuspensionMark(tx, id),
  };
  return {
    ...dealer,
    flags: dealerFlags.filter(flag => raised[flag]),
    dealCounts: only(counts),
  };
}
