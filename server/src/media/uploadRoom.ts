import { and, eq, isNull, sql } from 'drizzle-orm';
import { limits } from '@chulgo/domain';
import { now } from '../db/clock';
import { media } from '../db/schema';
import type { Transaction } from '../db/transaction';
import { Refusal } from '../http/refusal';
import { eraseMedia } from './eraseMedia';

// The app attaches an upload at once, so one this old has been given up.
const givenUpAfterSeconds = 600;

export async function hasRoom(
  tx: Transaction,
  ownerId: string,
): Promise<boolean> {
  const unattached = await tx.$count(
    media,
    and(eq(media.ownerId, ownerId), isNull(media.attachedAt)),
  );
  return unattached < limits.unattachedUploads;
}

/** So an account at the limit waits minutes, not until the day's end. */
export function eraseGivenUpUploads(tx: Transaction, ownerId: string) {
  return eraseMedia(
    tx,
    eq(media.ownerId, ownerId),
    isNull(media.attachedAt),
    sql`${media.createdAt} < ${now} - make_interval(secs => ${givenUpAfterSeconds})`,
  );
}

export const noRoom = () =>
  new Refusal('rate_limited', {
    message: `An account holds at most ${limits.unattachedUploads} uploads that are not in use`,
    retryAfterSeconds: givenUpAfterSeconds,
  });
