import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import { and, eq, ne } from 'drizzle-orm';
import {
  deadlineError,
  publicProfileSchema,
  type Page,
  type PageQuery,
  type PartnerBid,
  type PartnerRequest,
  type RequestInput,
} from '@chulgo/domain';
import { bidColumns, withFigures } from '../bids/bidView';
import type { Caller } from '../db/caller';
import { readClock } from '../db/clock';
import { Database } from '../db/database';
import { takeTurn } from '../db/locks';
import { keyset, positionOf, toPage } from '../db/paging';
import { accounts, bids, requests } from '../db/schema';
import { columnsIn, mediaPathOf, only } from '../db/select';
import { publish } from '../events/publish';
import { found, invalid, Refusal } from '../http/refusal';
import { expireRequest } from '../requests/expireRequest';
import {
  insertRequest,
  selectByExternalId,
  selectById,
} from './partnerRequests.queries';
import { isOurs, lockRequest, partnerRequestColumns } from './requestRow';

const profileColumns = {
  ...columnsIn(accounts, publicProfileSchema),
  photoUrl: mediaPathOf(accounts.photoId),
};
const oldestFirst = keyset(bids.submittedAt, bids.id, 'asc');

@Injectable()
export class PartnerRequestsService {
  constructor(private readonly db: Database) {}

  post(
    caller: Caller,
    input: RequestInput,
  ): Promise<{ request: PartnerRequest; repeated: boolean }> {
    return this.db.as(caller, async tx => {
      const [, [earlier], clock] = await Promise.all([
        takeTurn(tx, `request ${input.externalId}`),
        selectByExternalId(tx, input.externalId),
        readClock(tx),
      ]);
      if (earlier) {
        if (!isDeepStrictEqual(earlier, { ...earlier, ...input })) {
          throw new Refusal('conflict', {
            message: 'This externalId names a different request',
          });
        }
        return { request: earlier, repeated: true };
      }
      const deadline = deadlineError(input.deadline, clock);
      if (deadline) {
        throw invalid({ deadline });
      }
      const request = only(await insertRequest(tx, input));
      await publish(tx, { type: 'newRequest', id: request.id });
      return { request: { ...request, deal: null }, repeated: false };
    });
  }

  async read(caller: Caller, id: string): Promise<PartnerRequest> {
    const [rows] = await this.db.batch(caller, tx => [selectById(tx, id)]);
    return found(rows);
  }

  withdraw(caller: Caller, id: string): Promise<void> {
    return this.db.as(caller, async tx => {
      const request = await lockRequest(tx, id);
      if (request.status === 'selected') {
        throw new Refusal('already_selected');
      }
      if (request.status === 'open') {
        await publish(tx, { type: 'requestChanged', id, status: 'expired' });
      }
      if (request.status !== 'expired') {
        await expireRequest(tx, request);
      }
    });
  }

  async bids(
    caller: Caller,
    id: string,
    { cursor, limit }: PageQuery,
  ): Promise<Page<PartnerBid>> {
    const [ours, rows] = await this.db.batch(caller, tx => [
      tx
        .select(partnerRequestColumns)
        .from(requests)
        .where(and(isOurs, eq(requests.id, id))),
      tx
        .select({ bid: bidColumns, dealer: profileColumns })
        .from(bids)
        .innerJoin(
          accounts,
          and(eq(accounts.id, bids.dealerId), eq(accounts.status, 'approved')),
        )
        .where(
          and(
            eq(bids.requestId, id),
            ne(bids.status, 'withdrawn'),
            oldestFirst.after(positionOf(cursor)),
          ),
        )
        .orderBy(...oldestFirst.order)
        .limit(limit + 1),
    ]);
    const request = found(ours);
    const offers = rows.map(({ bid, dealer }) => ({
      ...withFigures(bid, request),
      dealer,
    }));
    return toPage(offers, limit, bid => bid.submittedAt);
  }
}
