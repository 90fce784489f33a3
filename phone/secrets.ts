import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Secrets } from '../device/storage';
import { installation } from './storage';

const service = 'com.chulgo.dealer.session';

async function clearToken() {
  await resetGenericPassword({ service });
}

async function tokenOfThisInstallation() {
  // The iOS Keychain outlives the app, but deleting the app must sign its owner out.
  if (!(await installation.has('signedIn'))) {
    await clearToken();
    return null;
  }
  const saved = await getGenericPassword({ service });
  return saved ? saved.password : null;
}

export const secrets: Secrets = {
  // Android's Keystore can lose its key. Signing in again is the only cure.
  readToken: () => tokenOfThisInstallation().catch(() => null),

  async saveToken(token) {
    const saved = await setGenericPassword('session', token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!saved) {
      throw new Error('The session token was not saved');
    }
    await installation.record('signedIn');
  },

  clearToken,
};
