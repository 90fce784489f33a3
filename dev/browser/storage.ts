import type { KeyValueStorage, Secrets } from '../../device/storage';
import { phoneName } from './identity';
import { storageKeys } from './storageKeys';

const { appPrefix, token } = storageKeys(phoneName);

export const storage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(appPrefix + key),
  setItem: async (key, value) => localStorage.setItem(appPrefix + key, value),
  removeItem: async key => localStorage.removeItem(appPrefix + key),
  getAllKeys: async () =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(appPrefix))
      .map(key => key.slice(appPrefix.length)),
};

export const secrets: Secrets = {
  readToken: async () => localStorage.getItem(token),
  saveToken: async value => localStorage.setItem(token, value),
  clearToken: async () => localStorage.removeItem(token),
};
