import escapeHtml from 'escape-html';
import { Platform } from 'react-native';
import { findBestLanguageTag } from 'react-native-localize';
import notifee, {
  AndroidImportance,
  AuthorizationStatus,
} from 'react-native-notify-kit';
import type { PushMessage } from '../device/push';
import type { PushTray } from '../device/relayPush';
import { tapData, taps } from './notificationTaps';
import { installation } from './storage';

// Android lists these in its own settings, so they follow its language and not the app's.
const channelNames = {
  en: { newRequest: 'New requests', selection: 'Selection results' },
  ko: { newRequest: '새 견적 요청', selection: '고객 선택 결과' },
};

function createChannel(type: PushMessage['type']) {
  const language = findBestLanguageTag(['en', 'ko'])?.languageTag ?? 'en';
  return notifee.createChannel({
    id: type,
    name: channelNames[language][type],
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
}

// On Android the library reads a title and a body as HTML.
const literal = (text: string) =>
  Platform.OS === 'android' ? escapeHtml(text) : text;

async function display(message: PushMessage) {
  await createChannel(message.type);
  await notifee.displayNotification({
    id: message.id,
    title: literal(message.title),
    body: literal(message.body),
    data: tapData(message),
    android: {
      channelId: message.type,
      smallIcon: 'ic_notification',
      showTimestamp: true,
    },
    ios: { sound: 'default', threadId: message.type },
  });
}

// Android would ask again after a refusal.
async function askOnce() {
  if (!(await installation.has('askedToNotify'))) {
    await notifee.requestPermission();
    await installation.record('askedToNotify');
  }
}

// One step at a time, so that a clear at sign-out can't overtake a message on its way.
let lastStep = Promise.resolve();

function inTurn(step: () => Promise<void>) {
  lastStep = lastStep.then(step).catch(console.warn);
  return lastStep;
}

export const notificationTray: PushTray = {
  async register() {
    await inTurn(askOnce);
    const { authorizationStatus } = await notifee.getNotificationSettings();
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED
      ? 'granted'
      : 'denied';
  },
  show: message => inTurn(() => display(message)),
  clear: () => inTurn(() => notifee.cancelDisplayedNotifications()),
  taps,
};
