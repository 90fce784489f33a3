import { and, eq, sql, type Column } from 'drizzle-orm';
import {
  partnerRequestSchema,
  type PartnerRequest,
  type RequestInput,
} from '@chulgo/domain';
import { prepared } from '../db/prepared';
import { callerId, deals, requests } from '../db/schema';
import { columnsIn } from '../db/select';
import type { Transaction } from '../db/transaction';
import { dealPhotoPaths } from '../deals/dealPhotoPaths';
import { isOurs, partnerRequestColumns, requestRowOf } from './requestRow';

function selectBy(column: Column) {
  const select = prepared(db =>
    db
      .select({
        request: partnerRequestColumns,
        deal: columnsIn(deals, partnerRequestSchema.shape.deal.unwrap()),
        photoPaths: dealPhotoPaths,
      })
      .from(requests)
      .leftJoin(deals, eq(deals.requestId, requests.id))
      .where(and(isOurs, eq(column, sql.placeholder('key')))),
  );
  return async (tx: Transaction, key: string): Promise<PartnerRequest[]> =>
    (await select(tx, { key })).map(({ request, deal, photoPaths }) => ({
      ...request,
      deal: deal && { ...deal, photoPaths },
    }));
}

export const selectById = selectBy(requests.id);
export const selectByExternalId = selectBy(requests.externalId);

export function insertRequest(tx: Transaction, input: RequestInput) {
  return tx
    .insert(requests)
    .values({ ...requestRowOf(input), partnerId: callerId })
    .returning(partnerRequestColumns);
}
