import notifee, {
  EventType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';
import { concat, defer, Subject } from 'rxjs';
import type { PushMessage } from '../device/push';

const heard = new Subject<PushMessage>();
const reported = new Set<string>();
let unheard: PushMessage[] = [];

/** A tap that launches the app comes before the session is restored, so the last one waits. */
export const taps = concat(
  defer(() => unheard.splice(0)),
  heard,
);

/** The message travels in its notification, which can outlive the process. */
export function tapData(message: PushMessage) {
  return { message: JSON.stringify(message) };
}

function report(notification: Notification | undefined) {
  const carried = notification?.data?.message;
  if (typeof carried !== 'string') {
    return;
  }
  const message: PushMessage = JSON.parse(carried);
  // A launch is told twice: as an event, and as the initial notification.
  if (reported.has(message.id)) {
    return;
  }
  reported.add(message.id);
  if (heard.observed) {
    heard.next(message);
  } else {
    unheard = [message];
  }
}

async function onEvent({ type, detail }: Event) {
  if (type === EventType.PRESS) {
    report(detail.notification);
  }
}

export function listenForTaps() {
  notifee.onBackgroundEvent(onEvent);
  notifee.onForegroundEvent(onEvent);
  notifee
    .getInitialNotification()
    .then(initial => report(initial?.notification))
    .catch(console.warn);
}
