import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import type { Caller } from '../db/caller';
import { Database } from '../db/database';
import { deals, requests } from '../db/schema';
import { found, Refusal } from '../http/refusal';
import { cancelLiveDeals } from './cancelLiveDeals';

@Injectable()
export class CancellationService {
  constructor(private readonly db: Database) {}

  /** The customer backs out. Saying so again changes nothing. */
  backOut(caller: Caller, requestId: string, reason: string): Promise<void> {
    const ofRequest = eq(deals.requestId, requestId);
    return this.db.as(caller, async tx => {
      const { dealId } = found(
        await tx
          .select({ dealId: deals.id })
          .from(requests)
          .leftJoin(deals, ofRequest)
          .where(eq(requests.id, requestId)),
      );
      if (!dealId) {
        throw new Refusal('conflict', { message: 'No bid has been selected' });
      }
      await cancelLiveDeals(tx, ofRequest, 'customer', reason);
      const { cancelledBy } = found(
        await tx
          .select({ cancelledBy: deals.cancelledBy })
          .from(deals)
          .where(ofRequest),
      );
      if (cancelledBy !== 'customer') {
        throw new Refusal('deal_final');
      }
    });
  }
}
