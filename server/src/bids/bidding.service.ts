import { Injectable } from '@nestjs/common';
import {
  bidErrorsFor,
  bidTermsOf,
  type Bid,
  type BidInput,
} from '@chulgo/domain';
import type { Caller } from '../db/caller';
import { Database } from '../db/database';
import { only } from '../db/select';
import { found, invalid } from '../http/refusal';
import { KnownRequests } from '../requests/knownRequests.service';
import { admitBid, saveBid, withdrawBid } from './bidding.queries';
import { withFigures } from './bidView';

@Injectable()
export class BiddingService {
  constructor(
    private readonly db: Database,
    private readonly knownRequests: KnownRequests,
  ) {}

  async place(
    caller: Caller,
    requestId: string,
    input: BidInput,
  ): Promise<Bid> {
    const known = await this.knownRequests.load(caller, [requestId]);
    const pricing = known(requestId).facts;
    const errors = bidErrorsFor(input, pricing);
    if (Object.keys(errors).length > 0) {
      // There is no use in correcting a bid that is late.
      await this.db.batch(caller, tx => [admitBid(tx, { requestId })]);
      throw invalid(errors);
    }
    const [, saved] = await this.db.batch(caller, tx => [
      admitBid(tx, { requestId }),
      saveBid(tx, { requestId, ...bidTermsOf(input, pricing) }),
    ]);
    return withFigures(only(saved), pricing);
  }

  async withdraw(caller: Caller, requestId: string): Promise<void> {
    const [, mine] = await this.db.batch(caller, tx => [
      admitBid(tx, { requestId }),
      withdrawBid(tx, { requestId }),
    ]);
    found(mine);
  }
}
