import { Injectable } from '@nestjs/common';
import { and, eq, notInArray } from 'drizzle-orm';
import {
  mediaIdOf,
  type ApplicationInput,
  type EarlierApplication,
  type LanguageInput,
  type Me,
  type MediaKind,
  type ProfileInput,
} from '@chulgo/domain';
import type { Caller } from '../db/caller';
import { now } from '../db/clock';
import { Database } from '../db/database';
import { prepared } from '../db/prepared';
import { accountEvents, accounts, callerId, media } from '../db/schema';
import { only } from '../db/select';
import type { Transaction } from '../db/transaction';
import { invalid, Refusal } from '../http/refusal';
import { attachMedia, detachMedia } from '../media/attachments';
import { isMe, meColumns, notDeleted } from './accountView';

const selectMe = prepared(db =>
  db.select(meColumns).from(accounts).where(isMe),
);

/** Locks the caller's row. A decision or a deletion that came first is obeyed. */
async function lockMe(tx: Transaction, { allowed }: Caller) {
  const [me] = await tx
    .select({ ...meColumns, earlierApplication: accounts.earlierApplication })
    .from(accounts)
    .where(and(isMe, notDeleted))
    .for('no key update');
  if (!me) {
    throw new Refusal('unauthenticated');
  }
  if (!allowed.includes(me.status)) {
    throw new Refusal(me.status === 'suspended' ? 'suspended' : 'conflict');
  }
  return me;
}

function keepOnlyPhotos(
  tx: Transaction,
  kind: MediaKind,
  paths: (string | null | undefined)[],
) {
  return detachMedia(
    tx,
    eq(media.ownerId, callerId),
    eq(media.kind, kind),
    notInArray(
      media.id,
      paths.flatMap(path => (path ? mediaIdOf(path) : [])),
    ),
  );
}

function applicationOf(me: Me): EarlierApplication {
  const { name, phone, dealership, brandAffiliation } = me;
  const { idCardPath, rejectReason } = me;
  return {
    name,
    phone,
    dealership,
    brandAffiliation,
    idCardPath,
    rejectReason,
  };
}

@Injectable()
export class MeService {
  constructor(private readonly db: Database) {}

  async read(caller: Caller): Promise<Me> {
    const [rows] = await this.db.batch(caller, tx => [selectMe(tx)]);
    return only(rows);
  }

  async setLanguage(caller: Caller, input: LanguageInput): Promise<Me> {
    const [rows] = await this.db.batch(caller, tx => [
      tx.update(accounts).set(input).where(isMe).returning(meColumns),
    ]);
    return only(rows);
  }

  apply(caller: Caller, input: ApplicationInput): Promise<Me> {
    const { idCardPath, ...applicant } = input;
    return this.db.as(caller, async tx => {
      const me = await lockMe(tx, caller);
      const idCardId = mediaIdOf(idCardPath);
      const idCard = await attachMedia(tx, idCardId, 'idCard');
      if (!idCard) {
        throw invalid({ idCardPath: 'invalid' });
      }
      const earlierApplication =
        me.status === 'rejected' ? applicationOf(me) : me.earlierApplication;
      const [saved] = await Promise.all([
        tx
          .update(accounts)
          .set({
            ...applicant,
            specialtyBrands: [applicant.brandAffiliation],
            idCardId,
            idCardHash: idCard.contentHash,
            earlierApplication,
            status: 'pending',
            revision: me.revision + 1,
            rejectReason: null,
            // Correcting a waiting application keeps its place in the queue.
            submittedAt: me.status === 'pending' ? me.submittedAt : now,
          })
          .where(isMe)
          .returning(meColumns),
        keepOnlyPhotos(tx, 'idCard', [
          idCardPath,
          earlierApplication?.idCardPath,
        ]),
        tx
          .insert(accountEvents)
          .values({ accountId: me.id, kind: 'submitted', createdAt: now }),
      ]);
      return only(saved);
    });
  }

  editProfile(
    caller: Caller,
    { photoPath, pushOptIn, ...profile }: ProfileInput,
  ): Promise<Me> {
    return this.db.as(caller, async tx => {
      const me = await lockMe(tx, caller);
      const photoId = photoPath && mediaIdOf(photoPath);
      if (photoId && !(await attachMedia(tx, photoId, 'profile'))) {
        throw invalid({ photoPath: 'invalid' });
      }
      const changes = (['dealership', 'phone'] as const)
        .filter(field => (profile[field] ?? me[field]) !== me[field])
        .map(field => ({
          accountId: me.id,
          kind: `${field}Changed` as const,
          from: me[field],
          to: profile[field],
          createdAt: now,
        }));
      const [saved] = await Promise.all([
        tx
          .update(accounts)
          .set({
            ...profile,
            photoId,
            pushOptIn: { ...me.pushOptIn, ...pushOptIn },
          })
          .where(isMe)
          .returning(meColumns),
        photoPath !== undefined && keepOnlyPhotos(tx, 'profile', [photoPath]),
        changes.length > 0 && tx.insert(accountEvents).values(changes),
      ]);
      return only(saved);
    });
  }
}
