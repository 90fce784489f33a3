// Doubles of native modules, written from their sources. Each library's JavaScript runs for real.
import { randomBytes } from 'node:crypto';
import { disk, ReactNativeFs } from './fileSystem';
import { network, Networking } from './networking';
import { centre, NotifeeApiModule } from './notifications';
import {
  databases,
  keychain,
  RNAsyncStorage,
  RNKeychainManager,
} from './storage';

export const native = {
  Networking,
  NotifeeApiModule,
  ReactNativeFs,
  RNAsyncStorage,
  RNKeychainManager,
  ActionSheetManager: { showShareActionSheetWithOptions: jest.fn() },
  ShareModule: { share: jest.fn() },
  ImagePicker: { launchCamera: jest.fn(), launchImageLibrary: jest.fn() },
  RNPermissions: { request: jest.fn() },
  RNLocalize: { getLocales: jest.fn() },
  RNGetRandomValues: {
    getRandomBase64: length => randomBytes(length).toString('base64'),
  },
  RNCNetInfo: {
    addListener() {},
    removeListeners() {},
    configure() {},
    getCurrentState: jest.fn(),
  },
  RNCDatePicker: { open: jest.fn(), dismiss: jest.fn(async () => true) },
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
};

export function setLanguages(...tags) {
  native.RNLocalize.getLocales.mockReturnValue(
    tags.map(languageTag => {
      const [languageCode, countryCode] = languageTag.split('-');
      return { languageTag, languageCode, countryCode, isRTL: false };
    }),
  );
}

export function linkNativeModules() {
  Object.assign(require('react-native').NativeModules, native);
}

export function resetPhone() {
  jest.clearAllMocks();
  databases.clear();
  keychain.clear();
  disk.reset();
  centre.reset();
  network.reset();
  setLanguages('en-US');
  native.RNPermissions.request.mockResolvedValue('granted');
  native.RNCNetInfo.getCurrentState.mockResolvedValue({ isConnected: null });
}

/** Ends the app's process. What is required next starts afresh, on the same phone. */
export function relaunch() {
  jest.resetModules();
  linkNativeModules();
}
