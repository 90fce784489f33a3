import {
  distinct,
  filter,
  map,
  merge,
  share,
  tap,
  type Observable,
} from 'rxjs';
import type { PushOptIn } from '@chulgo/domain';
import type { CreatePushGateway, PushGateway, PushMessage } from './push';

/** Where messages are put on show: on a phone, the system's notifications. */
export interface PushTray {
  register: PushGateway['register'];
  show(message: PushMessage): void;
  clear(): void;
  taps: Observable<PushMessage>;
}

/** Makes a gateway that shows each wanted message once on the tray, and reports its taps. */
export function relayPush(tray: PushTray): CreatePushGateway {
  return fromBackend => {
    let optIn: PushOptIn = { newRequest: true, selection: true };

    const received = fromBackend.pipe(
      filter(message => optIn[message.type]),
      distinct(message => message.id),
      tap(message => tray.show(message)),
      map(message => ({ message, how: 'received' as const })),
    );
    const opened = tray.taps.pipe(
      map(message => ({ message, how: 'opened' as const })),
    );
    const events = merge(opened, received).pipe(
      tap({ unsubscribe: () => tray.clear() }),
      share(),
    );

    return {
      register: () => tray.register(),
      onMessage(handler) {
        const listening = events.subscribe(({ message, how }) =>
          handler(message, how),
        );
        return () => listening.unsubscribe();
      },
      setOptIn(flags) {
        optIn = flags;
      },
    };
  };
}
