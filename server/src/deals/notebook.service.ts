import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import {
  afterContact,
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
import { lockLiveDeal, touch, type LockedDeal } from './lockedDeal';

type NewEntry =
  | ContactInput
  | (NoteInput & { kind: 'note'; startedAt?: never });

/** A phone's clock may be wrong, so its word counts only within the deal's life. */
function withinLife(deal: LockedDeal, instant = deal.now): string {
  const sinceWon = Math.max(Date.parse(instant), Date.parse(deal.createdAt));
  return new Date(Math.min(sinceWon, Date.parse(deal.now))).toISOString();
}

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
    { id = crypto.randomUUID(), startedAt, ...entry }: NewEntry,
  ): Promise<Deal> {
    const onDeal = eq(timelineEntries.dealId, dealId);
    const isSaved = (tx: Transaction) =>
      tx.$count(timelineEntries, and(onDeal, eq(timelineEntries.id, id)));

    return this.db.as(caller, async tx => {
      const deal = await lockLiveDeal(tx, dealId);
      const createdAt = withinLife(deal, startedAt);
      const [[added], notes] = await Promise.all([
        tx
          .insert(timelineEntries)
          .values({ ...entry, id, dealId, createdAt })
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
        const { followUpDate } = afterContact(deal, createdAt);
        await touch(tx, deal, { followUpDate });
      } else if (!(await isSaved(tx))) {
        throw new Refusal('not_found');
      }
      return revealDeal(tx, dealId);
    });
  }
}
