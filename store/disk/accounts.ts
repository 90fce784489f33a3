import type * as z from 'zod';
import { serverNow } from '../../api/clock';
import type { Files } from '../../device/files';
import type { Disk } from './disk';
import { accountKey, partsOfKey, unsentSchemas, type Unsent } from './format';

export async function readUnsent(
  disk: Disk,
  accountId: string,
): Promise<Unsent> {
  const read = async <Item>(name: keyof Unsent, schema: z.ZodType<Item[]>) =>
    (await disk.read({ key: accountKey(accountId, name), schema })) ?? [];
  const drafts = await read('drafts', unsentSchemas.drafts);
  return {
    drafts: drafts.filter(
      ({ until }) => !until || serverNow() < Date.parse(until),
    ),
    ticks: await read('ticks', unsentSchemas.ticks),
    refusedTicks: await read('refusedTicks', unsentSchemas.refusedTicks),
    contacts: await read('contacts', unsentSchemas.contacts),
    uploads: await read('uploads', unsentSchemas.uploads),
  };
}

/** Erases what accounts have left on the phone, their photos included. */
export async function eraseAccounts(
  disk: Disk,
  files: Files,
  exceptId?: string,
): Promise<void> {
  for (const key of await disk.keys()) {
    const { accountId, name } = partsOfKey(key);
    if (!accountId || accountId === exceptId) {
      continue;
    }
    if (name === 'uploads') {
      const uploads = await disk.read({ key, schema: unsentSchemas.uploads });
      await Promise.allSettled(
        (uploads ?? []).map(({ id }) => files.remove(id)),
      );
    }
    await disk.remove(key);
  }
}
