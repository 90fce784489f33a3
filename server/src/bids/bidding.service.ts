import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import {
  bidErrorsFor,
  bidTermsOf,
  type Bid,
  type BidInput,
  type Pricing,
} from '@chulgo/domain';
import type { Caller } from '../db/caller';
import { Database } from '../db/database';
import { only } from '../db/select';
import { found, invalid } from '../http/refusal';
import {
  admitBid,
  saveBid,
  selectMyBid,
  selectPricing,
  withdrawBid,
} from './bidding.queries';
import { withFigures } from './bidView';

@Injectable()
export class BiddingService {
  /** A request's pricing never changes. Remembering it makes a bid one round trip. */
  private readonly pricings = new LRUCache<string, Pricing>({ max: 50_000 });

  constructor(private readonly db: Database) {}

  async place(
    caller: Caller,
    requestId: string,
    input: BidInput,
  ): Promise<Bid> {
    const pricing =
      this.pricings.get(requestId) ??
      (await this.readPricing(caller, requestId));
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
    const [, , mine] = await this.db.batch(caller, tx => [
      admitBid(tx, { requestId }),
      withdrawBid(tx, { requestId }),
      selectMyBid(tx, { requestId }),
    ]);
    found(mine);
  }

  private async readPricing(
    caller: Caller,
    requestId: string,
  ): Promise<Pricing> {
    const [rows] = await this.db.batch(caller, tx => [
      selectPricing(tx, { requestId }),
    ]);
    const pricing = found(rows);
    this.pricings.set(requestId, pricing);
    return pricing;
  }
}
