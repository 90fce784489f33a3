import type { KeyValueStorage } from '../../device/storage';
import { createTurns } from '../turns';
import { formatPrefix, type Slot } from './format';
import { parseStored } from './json';

/**
 * The phone's storage, with every call made in order. A failure, such as a full
 * disk, is logged and the app carries on from memory.
 */
export function createDisk(storage: KeyValueStorage) {
  const turns = createTurns();
  const inTurn = <Result>(task: () => Promise<Result>) =>
    turns(task).catch(error => {
      console.warn(error);
      return undefined;
    });

  return {
    async read<Value>({ key, schema }: Slot<Value>) {
      return parseStored(
        await inTurn(() => storage.getItem(formatPrefix + key)),
        schema,
      );
    },
    write: (key: string, json: string) =>
      inTurn(() => storage.setItem(formatPrefix + key, json)),
    remove: (key: string) =>
      inTurn(() => storage.removeItem(formatPrefix + key)),
    async keys() {
      const keys = (await inTurn(() => storage.getAllKeys())) ?? [];
      return keys
        .filter(key => key.startsWith(formatPrefix))
        .map(key => key.slice(formatPrefix.length));
    },
  };
}

export type Disk = ReturnType<typeof createDisk>;
