import { randomUUID } from 'node:crypto';
import { Subject } from 'rxjs';
import { relayPush } from '../../../device/relayPush';

/** What a phone keeps between launches, and the device that the store reaches it through. */
export function createMemoryDevice(apiUrl) {
  const phone = {
    token: null,
    stored: new Map(),
    files: new Map(),
    folder: 'first',
    pickedBytes: 1_000,
    tray: [],
    permission: 'granted',
    taps: new Subject(),
    network: new Subject(),
  };
  const uriOf = async name => `file:///${phone.folder}/${name}`;

  const device = {
    apiUrl,
    languages: () => ['en-US'],
    randomUuid: randomUUID,
    storage: {
      getItem: async key => phone.stored.get(key) ?? null,
      setItem: async (key, value) => void phone.stored.set(key, value),
      removeItem: async key => void phone.stored.delete(key),
      getAllKeys: async () => [...phone.stored.keys()],
    },
    secrets: {
      readToken: async () => phone.token,
      saveToken: async token => void (phone.token = token),
      clearToken: async () => void (phone.token = null),
    },
    connectivity: {
      subscribe(listener) {
        const listening = phone.network.subscribe(listener);
        return () => listening.unsubscribe();
      },
    },
    files: {
      uriOf,
      async keep(uri, name) {
        phone.files.set(name, uri);
        return { bytes: phone.pickedBytes };
      },
      async formOf(name) {
        const form = new FormData();
        form.append('file', {
          uri: await uriOf(name),
          name,
          type: 'image/jpeg',
        });
        return form;
      },
      remove: async name => void phone.files.delete(name),
    },
    createPushGateway: relayPush({
      register: async () => phone.permission,
      show: message => phone.tray.push(message),
      clear: () => (phone.tray = []),
      taps: phone.taps,
    }),
  };
  return { phone, device };
}
