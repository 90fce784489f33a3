import { secrets } from '../../phone/secrets';
import { storage } from '../../phone/storage';
import { native } from './native';
import { databases, keychain } from './native/storage';

test('the token is kept on this phone alone, until it is cleared', async () => {
  expect(await secrets.readToken()).toBeNull();

  await secrets.saveToken('first');
  await secrets.saveToken('second');
  expect(await secrets.readToken()).toBe('second');
  expect([...keychain.values()]).toMatchObject([
    {
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    },
  ]);

  await secrets.clearToken();
  expect(await secrets.readToken()).toBeNull();
});

test('a token that outlived the app is destroyed at the next install', async () => {
  await secrets.saveToken('old');
  databases.clear();
  expect(await secrets.readToken()).toBeNull();
  expect(keychain.size).toBe(0);
});

test("emptying the app's storage is not taken for a new install", async () => {
  await secrets.saveToken('token');
  await storage.setItem('filters', '{}');
  expect(await storage.getAllKeys()).toEqual(['filters']);
  expect(await storage.getItem('filters')).toBe('{}');

  await storage.removeItem('filters');
  expect(await storage.getItem('filters')).toBeNull();
  expect(await secrets.readToken()).toBe('token');
});

test('a token that cannot be read counts as none, and is left for the next launch', async () => {
  await secrets.saveToken('token');
  jest
    .spyOn(native.RNKeychainManager, 'getGenericPasswordForOptions')
    .mockRejectedValueOnce(new Error('E_STORAGE_ACCESS_ERROR'));
  expect(await secrets.readToken()).toBeNull();
  expect(await secrets.readToken()).toBe('token');
});

test('a save that fails, loudly or quietly, rejects', async () => {
  jest
    .spyOn(native.RNKeychainManager, 'setGenericPasswordForOptions')
    .mockRejectedValueOnce(new Error('E_INTERNAL_ERROR'))
    .mockResolvedValueOnce(false);
  await expect(secrets.saveToken('token')).rejects.toThrow('E_INTERNAL_ERROR');
  await expect(secrets.saveToken('token')).rejects.toThrow('not saved');
});
