import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type { Files } from '../device/files';

// Not among the caches, which the system empties when it wants room.
const folder = `${DocumentDirectoryPath}/uploads`;

const pathOf = (name: string) => `${folder}/${name}`;
const uriOf = (name: string) => `file://${pathOf(name)}`;

async function remove(name: string) {
  try {
    await unlink(pathOf(name));
  } catch (error) {
    // Android gives a missing file no code of its own.
    if (await exists(pathOf(name))) {
      throw error;
    }
  }
}

export const files: Files = {
  async keep(uri, name) {
    await mkdir(folder, { NSURLIsExcludedFromBackupKey: true });
    // iOS refuses to move a file onto another.
    await remove(name);
    // The picker's file is a temporary one of ours. Moving it leaves no stray ID card.
    await moveFile(decodeURIComponent(uri), pathOf(name));
    return { bytes: (await stat(pathOf(name))).size };
  },

  uriOf: async name => uriOf(name),

  async formOf(name) {
    // A missing part would fail later, and look like a lost connection.
    await stat(pathOf(name));
    const form = new FormData();
    // Android sends no part without a type. The server goes by the bytes.
    form.append('file', { uri: uriOf(name), name, type: 'image/jpeg' });
    return form;
  },

  remove,
};
