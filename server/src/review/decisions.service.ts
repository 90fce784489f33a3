import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import type {
  Dealer,
  DealerFile,
  DealerStatus,
  RejectInput,
} from '@chulgo/domain';
import { dealerColumns } from '../accounts/accountView';
import { audit } from '../audit/audit';
import type { Caller } from '../db/caller';
import { now } from '../db/clock';
import { Database } from '../db/database';
import { accountEvents, accounts, deals } from '../db/schema';
import { only } from '../db/select';
import type { Transaction } from '../db/transaction';
import { cancelLiveDeals } from '../deals/cancelLiveDeals';
import { publish } from '../events/publish';
import { found, Refusal } from '../http/refusal';
import { notify } from '../notifications/notify';
import { dealerWithId, readDealerFile } from './dealerFile';

const decisions = {
  approve: { from: 'pending', to: 'approved', result: 'approved' },
  reject: { from: 'pending', to: 'rejected', result: 'rejected' },
  suspend: { from: 'approved', to: 'suspended', result: 'suspended' },
  reinstate: { from: 'suspended', to: 'approved', result: 'reinstated' },
} as const;

/** Of two reviewers who act at once, the second waits here, then finds that the dealer has moved on. */
async function lockDealerAt(
  tx: Transaction,
  id: string,
  status: DealerStatus,
  revision?: number,
): Promise<void> {
  const dealer = found(
    await tx
      .select({ status: accounts.status, revision: accounts.revision })
      .from(accounts)
      .where(dealerWithId(id))
      .for('no key update'),
  );
  if (dealer.status !== status) {
    throw new Refusal('conflict', {
      message: `The dealer is ${dealer.status}, not ${status}`,
    });
  }
  if (revision !== undefined && revision !== dealer.revision) {
    throw new Refusal('application_changed');
  }
}

@Injectable()
export class DecisionsService {
  constructor(private readonly db: Database) {}

  decide(
    caller: Caller,
    accountId: string,
    decision: keyof typeof decisions,
    { revision, reason }: Partial<RejectInput> = {},
  ): Promise<Dealer> {
    const { from, to, result } = decisions[decision];
    return this.db.as(caller, async tx => {
      await lockDealerAt(tx, accountId, from, revision);
      const [decided] = await Promise.all([
        tx
          .update(accounts)
          .set({
            status: to,
            rejectReason: to === 'rejected' ? reason : null,
            suspendReason: to === 'suspended' ? reason : null,
            ...(decision === 'approve' && {
              firstApprovedAt: now,
              earlierApplication: null,
            }),
          })
          .where(dealerWithId(accountId))
          .returning(dealerColumns),
        tx
          .insert(accountEvents)
          .values({ accountId, kind: result, reason, createdAt: now }),
        audit(tx, decision, accountId),
        notify(tx, [{ accountId, type: 'review', result, reason }]),
      ]);
      await publish(tx, { type: 'accessChanged', accountId });
      return only(decided);
    });
  }

  cancelDeals(caller: Caller, id: string, reason: string): Promise<DealerFile> {
    return this.db.as(caller, async tx => {
      await lockDealerAt(tx, id, 'suspended');
      const dealIds = await cancelLiveDeals(
        tx,
        eq(deals.dealerId, id),
        'reviewer',
        reason,
      );
      await Promise.all(dealIds.map(dealId => audit(tx, 'cancelDeal', dealId)));
      return readDealerFile(tx, id);
    });
  }
}
