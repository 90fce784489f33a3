import { Platform } from 'react-native';

const notAsked = Platform.OS === 'ios' ? -1 : 0;

/** The system's side of notifications. A status of 1 allows them, and 0 refuses. */
export const centre = {
  shown: new Map(),
  channels: new Map(),
  status: notAsked,
  answer: 1,
  prompts: 0,
  launchedBy: null,
  reset() {
    centre.shown.clear();
    centre.channels.clear();
    Object.assign(centre, {
      status: notAsked,
      answer: 1,
      prompts: 0,
      launchedBy: null,
    });
  },
};

const settings = async () => ({ authorizationStatus: centre.status });

export const NotifeeApiModule = {
  addListener() {},
  removeListeners() {},
  getConstants: () => ({ ANDROID_API_LEVEL: Platform.OS === 'ios' ? 0 : 35 }),
  getNotificationSettings: settings,
  requestPermission() {
    centre.prompts += 1;
    centre.status = centre.answer;
    return settings();
  },
  getInitialNotification: async () =>
    centre.launchedBy && { notification: centre.launchedBy },
  createChannel: async channel => centre.channels.set(channel.id, channel),
  displayNotification: async shown => centre.shown.set(shown.id, shown),
  cancelDisplayedNotifications: async () => centre.shown.clear(),
};

const eventName = 'app.notifee.notification-event';

/** Sends an event by the road that the library's native side takes in that state of the app. */
export function sendEvent(appState, type, notification) {
  const { AppRegistry, DeviceEventEmitter } = require('react-native');
  const event = { type, detail: { notification } };
  if (appState === 'active') {
    DeviceEventEmitter.emit(eventName, event);
  } else if (Platform.OS === 'ios') {
    DeviceEventEmitter.emit(`${eventName}-background`, event);
  } else {
    AppRegistry.startHeadlessTask(1, eventName, event);
  }
}
