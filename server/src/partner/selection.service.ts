import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import type { SelectionInput } from '@chulgo/domain';
import { bidColumns } from '../bids/bidView';
import type { Caller } from '../db/caller';
import { Database } from '../db/database';
import { bids, deals, requests } from '../db/schema';
import { only } from '../db/select';
import type { Transaction } from '../db/transaction';
import { newDeal } from '../deals/newDeal';
import { queueStageWebhook } from '../deals/stageWebhook';
import { publish } from '../events/publish';
import { found, Refusal } from '../http/refusal';
import { notify } from '../notifications/notify';
import { lockRequest } from './requestRow';

@Injectable()
export class SelectionService {
  constructor(private readonly db: Database) {}

  select(
    caller: Caller,
    requestId: string,
    { bidId, revision, customer }: SelectionInput,
  ): Promise<{ dealId: string; repeated: boolean }> {
    const isChosen = and(eq(bids.id, bidId), eq(bids.requestId, requestId));
    return this.db.as(caller, async tx => {
      // The dealer first, as an account's deletion takes them, so that neither waits on the other.
      const dealer = found(
        await tx
          .select({
            approved: sql<boolean>`app.hold_approved_dealer(${bids.dealerId})`,
          })
          .from(bids)
          .where(isChosen),
      );
      const { status, selectedBidId, brand, model } = await lockRequest(
        tx,
        requestId,
      );
      const bid = only(await tx.select(bidColumns).from(bids).where(isChosen));

      if (status === 'selected') {
        if (selectedBidId !== bidId || bid.revision !== revision) {
          throw new Refusal('already_selected');
        }
        const deal = only(
          await tx
            .select({ id: deals.id })
            .from(deals)
            .where(eq(deals.requestId, requestId)),
        );
        return { dealId: deal.id, repeated: true };
      }
      if (status === 'expired') {
        throw new Refusal('request_closed');
      }
      if (
        !dealer.approved ||
        bid.status !== 'submitted' ||
        bid.revision !== revision
      ) {
        throw new Refusal('bid_changed');
      }

      const [created, bidders] = await Promise.all([
        tx
          .insert(deals)
          .values(newDeal(bid, customer))
          .returning({ id: deals.id }),
        this.settleBids(tx, requestId, bidId),
        tx
          .update(requests)
          .set({ status: 'selected', selectedBidId: bidId })
          .where(eq(requests.id, requestId)),
        status === 'open' &&
          publish(tx, {
            type: 'requestChanged',
            id: requestId,
            status: 'selected',
          }),
      ]);
      const dealId = only(created).id;
      await queueStageWebhook(tx, requestId, {
        dealId,
        from: null,
        to: 'consultation',
      });
      await notify(
        tx,
        bidders.map(({ accountId }) => ({
          accountId,
          type: 'selection',
          requestId,
          brand,
          model,
          ...(accountId === bid.dealerId
            ? { result: 'selected', dealId }
            : { result: 'lost' }),
        })),
      );
      return { dealId, repeated: false };
    });
  }

  /** Marks the winner and the losers, and places each among the bids with the same term. */
  private settleBids(tx: Transaction, requestId: string, winnerId: string) {
    const places = tx
      .select({
        id: bids.id,
        place:
          sql`rank() over (partition by ${bids.termMonths} order by ${bids.monthlyPayment})`.as(
            'place',
          ),
        rivals: sql`count(*) over (partition by ${bids.termMonths})`.as(
          'rivals',
        ),
      })
      .from(bids)
      .where(and(eq(bids.requestId, requestId), eq(bids.status, 'submitted')))
      .as('places');
    return tx
      .update(bids)
      .set({
        status: sql`case when ${bids.id} = ${winnerId} then 'selected' else 'lost' end`,
        rank: sql`${places.place}`,
        rankOf: sql`${places.rivals}`,
      })
      .from(places)
      .where(eq(bids.id, places.id))
      .returning({ accountId: bids.dealerId });
  }
}
