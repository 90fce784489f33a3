/** Deleted with the app. */
export const databases = new Map();

/** On iOS, kept when the app is deleted. */
export const keychain = new Map();

function database(name) {
  if (!databases.has(name)) {
    databases.set(name, new Map());
  }
  return databases.get(name);
}

export const RNAsyncStorage = {
  getKeys: async name => [...database(name).keys()],
  getValues: async (name, keys) =>
    keys.map(key => ({ key, value: database(name).get(key) ?? null })),
  setValues: async (name, entries) =>
    entries.forEach(({ key, value }) => database(name).set(key, value)),
  removeValues: async (name, keys) =>
    keys.forEach(key => database(name).delete(key)),
};

export const RNKeychainManager = {
  getGenericPasswordForOptions: async ({ service }) =>
    keychain.get(service) ?? false,
  async setGenericPasswordForOptions(options, username, password) {
    keychain.set(options.service, { ...options, username, password });
    return { service: options.service, storage: options.storage };
  },
  async resetGenericPasswordForOptions({ service }) {
    keychain.delete(service);
    return true;
  },
};
