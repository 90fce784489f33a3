import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import { liveStages } from '@chulgo/domain';
import { endSessions } from '../auth/sessions';
import { now } from '../db/clock';
import {
  accountEvents,
  accounts,
  bids,
  codes,
  deals,
  knownNetworks,
  media,
  notifications,
  passwords,
  requestDigests,
  requests,
  templates,
} from '../db/schema';
import { isAnyOf } from '../db/select';
import type { Transaction } from '../db/transaction';
import { found, Refusal } from '../http/refusal';
import { eraseMedia } from '../media/eraseMedia';
import { eraseCustomerData } from '../retention/eraseCustomerData';
import { hasId } from './accountView';
import { markIfSuspended } from './suspensionMarks';

const emptied = {
  status: 'draft',
  email: '',
  emailConfirmed: false,
  name: '',
  phone: '',
  dealership: '',
  brandAffiliation: '',
  specialtyBrands: [],
  intro: '',
  photoId: null,
  idCardId: null,
  idCardHash: null,
  earlierApplication: null,
  rejectReason: null,
  suspendReason: null,
  mailMatchingRequests: false,
} satisfies typeof accounts.$inferInsert;

const ownTables = [
  accountEvents,
  codes,
  knownNetworks,
  notifications,
  passwords,
  requestDigests,
];

/** Also past the deadline: a bid whose dealer has gone can no longer be chosen. */
function withdrawOpenBids(tx: Transaction, dealerId: string) {
  const isOpen = and(eq(bids.dealerId, dealerId), eq(bids.status, 'submitted'));
  const bidOn = tx.select({ id: bids.requestId }).from(bids).where(isOpen);
  return Promise.all([
    // In one order, so that two deletions can't wait on each other.
    tx
      .select({ id: requests.id })
      .from(requests)
      .where(inArray(requests.id, bidOn))
      .orderBy(requests.id)
      .for('no key update'),
    tx
      .update(bids)
      .set({
        status: 'withdrawn',
        revision: sql`${bids.revision} + 1`,
        updatedAt: now,
      })
      .where(isOpen),
  ]);
}

/**
 * Erases an account's personal data and frees its address, outside row-level
 * security. An emptied row stays, for the bids and deals that point to it.
 */
export async function eraseAccount(tx: Transaction, id: string): Promise<void> {
  // A bid and a selection each hold their dealer, so from here on no new bid or deal can appear.
  found(
    await tx
      .select({ id: accounts.id })
      .from(accounts)
      .where(hasId(id))
      .for('no key update'),
  );
  const isLive = isAnyOf(deals.stage, liveStages);
  if (await tx.$count(deals, and(eq(deals.dealerId, id), isLive))) {
    throw new Refusal('conflict', {
      message: 'Deliver or cancel every live deal first',
    });
  }
  await markIfSuspended(tx, id);
  await withdrawOpenBids(tx, id);
  await eraseCustomerData(tx, eq(deals.dealerId, id));
  await eraseMedia(tx, eq(media.ownerId, id));
  await Promise.all([
    endSessions(tx, id),
    ...ownTables.map(table => tx.delete(table).where(eq(table.accountId, id))),
    tx.delete(templates).where(eq(templates.dealerId, id)),
    // Dealers sign their comments with a name and a number.
    tx
      .update(bids)
      .set({ comment: '' })
      .where(and(eq(bids.dealerId, id), ne(bids.comment, ''))),
    tx
      .update(accounts)
      .set({ ...emptied, deletedAt: now })
      .where(hasId(id)),
  ]);
}
