import { and, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import { idSchema } from '@chulgo/domain';
import { media } from '../db/schema';
import type { Transaction } from '../db/transaction';
import { enqueue } from '../jobs/enqueue';

export const erasePhotoFilesJob = {
  name: 'erasePhotoFiles',
  payload: z.object({ id: idSchema, ownerId: idSchema }),
};

/** Erases photos, in a `system` transaction. Their files follow as soon as it commits. */
export async function eraseMedia(
  tx: Transaction,
  ...conditions: [SQL, ...SQL[]]
): Promise<number> {
  const erased = await tx
    .delete(media)
    .where(and(...conditions))
    .returning({ id: media.id, ownerId: media.ownerId });
  await enqueue(tx, erasePhotoFilesJob, ...erased);
  return erased.length;
}
