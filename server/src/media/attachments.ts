import { and, eq, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { MediaKind } from '@chulgo/domain';
import { now } from '../db/clock';
import { callerId, media } from '../db/schema';
import type { Transaction } from '../db/transaction';

/** Marks the caller's upload as in use. Gives nothing if it isn't theirs, is of another kind or is on another deal. */
export async function attachMedia(
  tx: Transaction,
  id: string,
  kind: MediaKind,
  dealId?: string,
) {
  const [attached] = await tx
    .update(media)
    .set({ attachedAt: sql`coalesce(${media.attachedAt}, ${now})`, dealId })
    .where(
      and(
        eq(media.id, id),
        eq(media.ownerId, callerId),
        eq(media.kind, kind),
        or(isNull(media.dealId), dealId ? eq(media.dealId, dealId) : undefined),
      ),
    )
    .returning({ contentHash: media.contentHash });
  return attached;
}

/** Leaves the photos to the job that erases unused uploads. */
export function detachMedia(tx: Transaction, ...conditions: [SQL, ...SQL[]]) {
  return tx
    .update(media)
    .set({ attachedAt: null, dealId: null })
    .where(and(...conditions));
}
