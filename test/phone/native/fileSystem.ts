import { Platform } from 'react-native';

const isIos = Platform.OS === 'ios';

function failure(code, message) {
  return Object.assign(new Error(message), { code });
}

/** The phone's files, as each one's size by its path. */
export const disk = {
  documents: '',
  files: new Map(),
  folders: new Map(),
  reset() {
    disk.documents = isIos
      ? '/var/mobile/Containers/Data/Application/A/Documents'
      : '/data/user/0/com.chulgo.dealer/files';
    disk.files.clear();
    disk.folders.clear();
  },
};

export const ReactNativeFs = {
  getConstants: () => ({ DocumentDirectoryPath: disk.documents }),
  exists: async path => disk.files.has(path),
  async mkdir(path, options) {
    disk.folders.set(path, options);
  },
  async moveFile(from, to) {
    if (
      !disk.files.has(from) ||
      !disk.folders.has(to.replace(/\/[^/]+$/, ''))
    ) {
      throw failure('ENOENT', 'no such file or directory');
    }
    if (isIos && disk.files.has(to)) {
      throw failure('NSCocoaErrorDomain:516', 'an item with that name exists');
    }
    disk.files.set(to, disk.files.get(from));
    disk.files.delete(from);
  },
  async stat(path) {
    if (!disk.files.has(path)) {
      throw failure('ENOENT', 'no such file or directory');
    }
    return { size: disk.files.get(path) };
  },
  async unlink(path) {
    if (!disk.files.delete(path)) {
      throw failure(isIos ? 'ENOENT' : 'RNFS', 'File does not exist');
    }
  },
};
