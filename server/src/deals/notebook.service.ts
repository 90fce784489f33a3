import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import {
  dateOrderError,
  dealDateFields,
  limits,
  type ContactInput,
  type Deal,
  type DealPatch,
  type NoteInput,
} from '@chulgo/domain';
import type { Caller } from '../db/caller';
import { now } from '../db/clock';
import { Database } from '../db/database';
import { timelineEntries } from '../db/schema';
import type { Transaction } from '../db/transaction';
import { invalid, Refusal } from '../http/refusal';
import { revealDeal } from './dealView';
import { followedUp, lockLiveDeal, touch } from './lockedDeal';

type NewEntry = ContactInput | (NoteInput & { kind: 'note' });

/** What a dealer writes down about a deal: notes, dates and calls. */
@Injectable()
export class NotebookService {
  constructor(private readonly db: Database) {}

  change(caller: Caller, id: string, patch: DealPatch): Promise<Deal> {
    return this.db.as(caller, async tx => {
      const deal = await lockLiveDeal(tx, id);
      const error = dateOrderError(deal, patch);
      if (error) {
        throw invalid(error);
      }
      const differs = (field: keyof DealPatch) =>
        patch[field] !== undefined && patch[field] !== deal[field];
      const movedDates = dealDateFields.filter(differs);

      if (movedDates.length > 0 || differs('consultNotes')) {
        await Promise.all([
          touch(tx, deal, {
            ...patch,
            ...(differs('deliveryDate') && { deliveryDateAccepted: false }),
          }),
          ...movedDates.map(kind =>
            tx.insert(timelineEntries).values({
              dealId: id,
              kind,
              from: deal[kind],
              to: patch[kind],
              createdAt: now,
            }),
          ),
        ]);
      }
      return revealDeal(tx, id);
    });
  }

  addEntry(
    caller: Caller,
    dealId: string,
    { id = crypto.randomUUID(), ...entry }: NewEntry,
  ): Promise<Deal> {
    const onDeal = eq(timelineEntries.dealId, dealId);
    const isSaved = (tx: Transaction) =>
      tx.$count(timelineEntries, and(onDeal, eq(timelineEntries.id, id)));

    return this.db.as(caller, async tx => {
      const deal = await lockLiveDeal(tx, dealId);
      const [[added], notes] = await Promise.all([
        tx
          .insert(timelineEntries)
          .values({ ...entry, id, dealId, createdAt: now })
          .onConflictDoNothing()
          .returning({ id: timelineEntries.id }),
        tx.$count(
          timelineEntries,
          and(onDeal, eq(timelineEntries.kind, 'note')),
        ),
      ]);
      if (notes > limits.dealTimeline) {
        throw new Refusal('conflict', {
          message: `A deal holds at most ${limits.dealTimeline} notes`,
        });
      }
      if (added) {
        await touch(tx, deal, followedUp(deal));
      } else if (!(await isSaved(tx))) {
        throw new Refusal('not_found');
      }
      return revealDeal(tx, dealId);
    });
  }
}
