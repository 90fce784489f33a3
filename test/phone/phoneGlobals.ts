/* eslint-disable @react-native/no-deep-imports -- A phone has these as globals, so they are not exported. */
import FormData from 'react-native/Libraries/Network/FormData';
import XMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';
import { limitIntlToHermes } from '../../dev/hermesIntl';
import { intlMissingFromHermes } from '../../dev/missingIntl.js';

/** Replaces Node's globals with those that the app finds on a phone. */
export function installPhoneGlobals() {
  limitIntlToHermes(intlMissingFromHermes);
  delete global.crypto;
  Object.assign(global, {
    FormData,
    XMLHttpRequest,
    // Without it, react-native-get-random-values would not call its native module.
    nativeCallSyncHook() {},
  });
}
