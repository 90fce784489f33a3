import * as z from 'zod';
import { createTurns } from '../turns';
import type { Disk } from './disk';
import { accountKey, maxValueLength, partsOfKey } from './format';

const maxEntries = 300;
const maxTotalLength = 1_500_000;

/** Each entry's key and length, the longest unused first. */
const index = {
  key: 'cacheIndex',
  schema: z.array(z.tuple([z.string(), z.number()])),
};

const keyOf = (accountId: string, name: string) =>
  accountKey(accountId, `cache/${name}`);

/** Copies of the server's answers, for use offline. The longest unused make room for new ones. */
export function createCache(disk: Disk) {
  const inTurn = createTurns();
  let lengths: Map<string, number> | undefined;

  async function entryKeys() {
    return (await disk.keys()).filter(key =>
      partsOfKey(key).name?.startsWith('cache/'),
    );
  }

  async function readIndex() {
    const listed = new Map(await disk.read(index));
    const unlisted = (await entryKeys()).filter(key => !listed.has(key));
    await Promise.all(unlisted.map(disk.remove));
    return listed;
  }

  async function makeRoom(entries: Map<string, number>) {
    let total = [...entries.values()].reduce((sum, length) => sum + length, 0);
    for (const [key, length] of entries) {
      if (entries.size <= maxEntries && total <= maxTotalLength) {
        return;
      }
      total -= length;
      entries.delete(key);
      await disk.remove(key);
    }
  }

  return {
    read: <Value>(accountId: string, name: string, schema: z.ZodType<Value>) =>
      inTurn(() => disk.read({ key: keyOf(accountId, name), schema })),

    /** `undefined` removes the entry, and so does a value that is too long to keep. */
    write: (accountId: string, name: string, value: unknown) =>
      inTurn(async () => {
        const key = keyOf(accountId, name);
        const json = value === undefined ? '' : JSON.stringify(value);
        lengths ??= await readIndex();
        lengths.delete(key);
        if (json && json.length <= maxValueLength) {
          await makeRoom(lengths.set(key, json.length));
          await disk.write(key, json);
        } else {
          await disk.remove(key);
        }
        await disk.write(index.key, JSON.stringify([...lengths]));
      }),

    clear: () =>
      inTurn(async () => {
        lengths = new Map();
        await Promise.all([index.key, ...(await entryKeys())].map(disk.remove));
      }),
  };
}

export type Cache = ReturnType<typeof createCache>;
