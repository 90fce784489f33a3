import { merge, Subject } from 'rxjs';
import type { CreatePushGateway, PushMessage } from '../../device/push';
import { relayPush, type PushTray } from '../../device/relayPush';
import { showBanner } from './banners';
import { controls } from './controls';
import { timedPushes } from './pushScript';

const onShow = new Map<string, { message: PushMessage; dismiss(): void }>();
const taps = new Subject<PushMessage>();
const emitted = new Subject<PushMessage>();

/** The notification centre: what was shown and is not yet tapped or cleared. */
export function pushes(): PushMessage[] {
  return Array.from(onShow.values(), ({ message }) => message);
}

export function tapPush(id: string): void {
  const shown = onShow.get(id);
  if (shown) {
    shown.dismiss();
    onShow.delete(id);
    taps.next(shown.message);
  }
}

/** The test hook: the message is treated like one from the backend. */
export function emitPush(message: PushMessage): void {
  emitted.next(message);
}

const tray: PushTray = {
  taps,
  register: async () =>
    controls.value.denyNotifications ? 'denied' : 'granted',
  show(message) {
    if (!controls.value.denyNotifications) {
      const dismiss = showBanner(message.title, message.body, () =>
        tapPush(message.id),
      );
      onShow.set(message.id, { message, dismiss });
    }
  },
  clear() {
    onShow.forEach(({ dismiss }) => dismiss());
    onShow.clear();
  },
};

export const createPushGateway: CreatePushGateway = fromBackend =>
  relayPush(tray)(merge(fromBackend, timedPushes, emitted));
