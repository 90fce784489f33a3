import { sql } from 'drizzle-orm';
import {
  bidSchema,
  quoteFigures,
  type Bid,
  type BidStatus,
  type Pricing,
  type RequestStatus,
} from '@chulgo/domain';
import { bids } from '../db/schema';
import { columnsIn } from '../db/select';
import { requestStatus } from '../requests/requestView';

export const bidColumns = columnsIn(bids, bidSchema);

/** For filters: the status that `withFigures` will report. It needs `requests` joined. */
export const bidStatus = sql<BidStatus>`case
  when ${bids.status} = 'submitted' and ${requestStatus} = 'expired' then 'lost'
  else ${bids.status} end`;

/** Completes a stored bid. It is lost as soon as its request expires, before the sweep says so. */
export function withFigures(
  bid: Omit<Bid, 'totalCost' | 'impliedRatePct'>,
  request: Pricing & { status?: RequestStatus },
): Bid {
  const lapsed = bid.status === 'submitted' && request.status === 'expired';
  return {
    ...bid,
    ...quoteFigures(bid, request),
    status: lapsed ? 'lost' : bid.status,
  };
}
