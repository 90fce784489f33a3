import { randomUUID } from 'node:crypto';
import { dayMs, minuteMs, type RequestInput } from '@chulgo/domain';
import type { notifications } from '../../server/src/db/schema';
import { requestRowOf } from '../../server/src/partner/requestRow';
import { sampleBid } from '../sample/bids';
import { between } from '../sample/chance';
import type { Bidder } from './accounts';
import { playDeal } from './deal';
import { iso } from './rows';

export interface Market {
  partnerId: string;
  bidders: Bidder[];
  now: number;
}

/** A request with a bid from each of `bidders` who has had the time to answer. */
export function openAuction(
  { partnerId, bidders, now }: Market,
  input: RequestInput,
  postedAt: number,
) {
  const request = {
    ...requestRowOf(input),
    id: randomUUID(),
    partnerId,
    createdAt: iso(postedAt),
  };
  const bids = bidders
    .map(({ id: dealerId }) => {
      // From 2 minutes to 2 hours, with quick answers the most usual.
      const submittedAt = iso(postedAt + 2 ** between(1, 7) * minuteMs);
      return {
        ...sampleBid(input),
        id: randomUUID(),
        requestId: request.id,
        dealerId,
        submittedAt,
        updatedAt: submittedAt,
      };
    })
    .filter(({ submittedAt }) => submittedAt < iso(now));
  return { request, bids };
}

type Auction = ReturnType<typeof openAuction>;
type SeededBid = Auction['bids'][number];

function placeOf(bid: SeededBid, bids: SeededBid[]) {
  const cheaper = bids.filter(
    other => other.monthlyPayment < bid.monthlyPayment,
  );
  return { rank: cheaper.length + 1, rankOf: bids.length };
}

/** The rows that the server leaves when `winner`, or no one, is chosen at `endedAt`. */
export function endAuction(
  { request, bids }: Auction,
  winner: SeededBid | undefined,
  endedAt: number,
  now: number,
) {
  const won = winner && playDeal(winner, endedAt, now);
  const othersResult = winner ? 'lost' : 'expired';
  return {
    won,
    request: {
      ...request,
      status: winner ? ('selected' as const) : ('expired' as const),
      selectedBidId: winner?.id,
    },
    bids: bids.map(bid => ({
      ...bid,
      ...(winner && placeOf(bid, bids)),
      status: bid === winner ? ('selected' as const) : ('lost' as const),
    })),
    notifications: bids.map((bid): typeof notifications.$inferInsert => ({
      accountId: bid.dealerId,
      type: 'selection',
      result: bid === winner ? 'selected' : othersResult,
      requestId: request.id,
      dealId: bid === winner ? won?.deal.id : null,
      brand: request.brand,
      model: request.model,
      createdAt: iso(endedAt),
      readAt: endedAt < now - dayMs ? iso(endedAt) : null,
    })),
  };
}
