import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import {
  isOneMove,
  limits,
  mediaPath,
  steps,
  type ChecklistItem,
  type Deal,
  type LiveStage,
  type StageInput,
} from '@chulgo/domain';
import type { Caller } from '../db/caller';
import { Database } from '../db/database';
import { media } from '../db/schema';
import type { Transaction } from '../db/transaction';
import { found, invalid, Refusal } from '../http/refusal';
import { attachMedia, detachMedia } from '../media/attachments';
import { revealDeal } from './dealView';
import { enterStage } from './enterStage';
import { followedUp, lockLiveDeal, touch, type LockedDeal } from './lockedDeal';

async function lockDealAt(tx: Transaction, id: string, stage: LiveStage) {
  const deal = await lockLiveDeal(tx, id);
  if (deal.stage !== stage) {
    throw new Refusal('conflict', {
      message: `That changes only at the ${stage} stage`,
    });
  }
  return deal;
}

/** Refuses a step forward that lacks something, or gives what passing changes. */
function passGate(deal: LockedDeal) {
  const missing = steps[deal.stage].missing(deal, deal.today);
  if (missing.length > 0) {
    throw new Refusal('stage_blocked', { missing });
  }
  return {
    ...followedUp(deal),
    ...(deal.stage === 'deliveryDate' && { deliveryDateAccepted: true }),
  };
}

/** A deal's way through its stages. */
@Injectable()
export class ProgressService {
  constructor(private readonly db: Database) {}

  move(
    caller: Caller,
    id: string,
    { from, to, cancelReason }: StageInput,
  ): Promise<Deal> {
    return this.db.as(caller, async tx => {
      const deal = await lockLiveDeal(tx, id);
      if (!isOneMove(from, to)) {
        throw invalid({ to: 'not_next_stage' });
      }
      if (from !== deal.stage) {
        throw new Refusal('stage_changed');
      }
      await Promise.all([
        touch(tx, deal, to === steps[from].next ? passGate(deal) : {}),
        enterStage(tx, deal, {
          stage: to,
          ...(to === 'cancelled' && { cancelReason, cancelledBy: 'dealer' }),
        }),
      ]);
      return revealDeal(tx, id);
    });
  }

  tick(caller: Caller, id: string, tick: ChecklistItem): Promise<Deal> {
    return this.db.as(caller, async tx => {
      const deal = await lockDealAt(tx, id, 'checklist');
      const saved = found(
        deal.checklist.filter(item => item.type === tick.type),
      );
      if (saved.done !== tick.done) {
        await touch(tx, deal, {
          checklist: deal.checklist.map(item => (item === saved ? tick : item)),
        });
      }
      return revealDeal(tx, id);
    });
  }

  attachPhoto(caller: Caller, id: string, mediaId: string): Promise<Deal> {
    return this.db.as(caller, async tx => {
      const deal = await lockDealAt(tx, id, 'photos');
      if (!deal.photoPaths.includes(mediaPath(mediaId))) {
        if (!(await attachMedia(tx, mediaId, 'delivery', id))) {
          throw new Refusal('not_found');
        }
        if (deal.photoPaths.length >= limits.dealPhotos) {
          throw new Refusal('too_many_photos');
        }
        await touch(tx, deal);
      }
      return revealDeal(tx, id);
    });
  }

  removePhoto(caller: Caller, id: string, mediaId: string): Promise<Deal> {
    return this.db.as(caller, async tx => {
      const deal = await lockDealAt(tx, id, 'photos');
      const isThePhoto = eq(media.id, mediaId);
      if (deal.photoPaths.includes(mediaPath(mediaId))) {
        await Promise.all([detachMedia(tx, isThePhoto), touch(tx, deal)]);
      } else {
        // A photo that was just removed is still the dealer's, so a repeat succeeds.
        found(await tx.select({ id: media.id }).from(media).where(isThePhoto));
      }
      return revealDeal(tx, id);
    });
  }
}
