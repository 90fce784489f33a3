import {
  and,
  eq,
  gte,
  inArray,
  isNotNull,
  isNull,
  lt,
  notExists,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import { eraseAccount } from '../accounts/eraseAccount';
import {
  accountEvents,
  accounts,
  deals,
  media,
  partners,
  webhooks,
} from '../db/schema';
import { isAnyOf } from '../db/select';
import type { Transaction } from '../db/transaction';
import { eraseMedia } from '../media/eraseMedia';
import type { Settings } from '../settings';
import { hasFailed } from '../webhooks/outbox';
import { eraseCustomerData } from './eraseCustomerData';

/** One kind of data that is kept only for a time. */
export interface Erasure {
  keptFor: keyof Settings & `KEEP_${string}`;
  table: typeof accounts | typeof deals | typeof media | typeof webhooks;
  /** The rows whose time began before `cutoff`. */
  expired(cutoff: SQL, tx: Transaction): SQL | undefined;
  erase(tx: Transaction, ids: string[]): PromiseLike<unknown>;
}

const erasePhotos: Erasure['erase'] = (tx, ids) =>
  eraseMedia(tx, isAnyOf(media.id, ids));

export const erasures: Record<string, Erasure> = {
  idCards: {
    keptFor: 'KEEP_ID_CARD_DAYS',
    table: media,
    expired: (cutoff, tx) =>
      and(
        sql`${media.kind} = 'idCard'`,
        inArray(
          media.ownerId,
          tx
            .select({ id: accounts.id })
            .from(accounts)
            .where(lt(accounts.firstApprovedAt, cutoff)),
        ),
      ),
    erase: erasePhotos,
  },

  unattachedUploads: {
    keptFor: 'KEEP_UNATTACHED_UPLOAD_DAYS',
    table: media,
    expired: cutoff =>
      and(isNull(media.attachedAt), lt(media.createdAt, cutoff)),
    erase: erasePhotos,
  },

  // A pending application waits for a reviewer, so it is never abandoned.
  abandonedApplications: {
    keptFor: 'KEEP_ABANDONED_APPLICATION_DAYS',
    table: accounts,
    expired: (cutoff, tx) =>
      and(
        inArray(accounts.status, ['draft', 'rejected']),
        isNull(accounts.deletedAt),
        lt(accounts.createdAt, cutoff),
        notExists(
          tx
            .select({ id: accountEvents.id })
            .from(accountEvents)
            .where(
              and(
                eq(accountEvents.accountId, accounts.id),
                gte(accountEvents.createdAt, cutoff),
              ),
            ),
        ),
      ),
    async erase(tx, ids) {
      for (const id of ids) {
        await eraseAccount(tx, id);
      }
    },
  },

  customers: {
    keptFor: 'KEEP_CUSTOMER_DATA_DAYS',
    table: deals,
    expired: cutoff =>
      and(
        sql`${deals.stage} in ('delivered', 'cancelled')`,
        isNotNull(deals.customerName),
        lt(deals.stageChangedAt, cutoff),
      ),
    erase: (tx, ids) => eraseCustomerData(tx, isAnyOf(deals.id, ids)),
  },

  // A cancellation's reason may name the customer. A revoked partner's are not tried, so they never fail.
  undeliveredWebhooks: {
    keptFor: 'KEEP_CUSTOMER_DATA_DAYS',
    table: webhooks,
    expired: (cutoff, tx) =>
      and(
        lt(webhooks.createdAt, cutoff),
        or(
          hasFailed,
          inArray(
            webhooks.partnerId,
            tx
              .select({ id: partners.id })
              .from(partners)
              .where(isNull(partners.keyHash)),
          ),
        ),
      ),
    erase: (tx, ids) => tx.delete(webhooks).where(isAnyOf(webhooks.id, ids)),
  },
};
