import { BehaviorSubject } from 'rxjs';
import { networkUrl, phoneName } from './identity';
import { storageKeys } from './storageKeys';

/** What a phone's owner would change outside the app. It survives a restart. */
export interface Controls {
  offline: boolean;
  failUploads: boolean;
  denyCamera: boolean;
  denyLibrary: boolean;
  denyNotifications: boolean;
  pushTimer: boolean;
  /** The system says that there is no network, while calls still get through. */
  falseOffline: boolean;
  /** No app takes a call, a text, a mail or a share. */
  noOtherApps: boolean;
  /** `null` follows the browser. */
  language: string | null;
}

const defaults: Controls = {
  offline: false,
  failUploads: false,
  denyCamera: false,
  denyLibrary: false,
  denyNotifications: false,
  pushTimer: false,
  falseOffline: false,
  noOtherApps: false,
  language: null,
};

const key = storageKeys(phoneName).controls;

export const controls = new BehaviorSubject<Controls>({
  ...defaults,
  ...JSON.parse(localStorage.getItem(key) ?? '{}'),
});

/** The network changes first, so the app never hears of a link that isn't there yet. */
export async function setControls(changes: Partial<Controls>): Promise<void> {
  const { offline, failUploads } = { ...controls.value, ...changes };
  await fetch(
    `${networkUrl}/link?offline=${offline}&failUploads=${failUploads}`,
    { method: 'PUT' },
  );
  controls.next({ ...controls.value, ...changes });
  localStorage.setItem(key, JSON.stringify(controls.value));
  if ('denyNotifications' in changes) {
    // A phone's owner leaves the app to change this, and the app looks again on their return.
    document.dispatchEvent(new Event('visibilitychange'));
  }
}
