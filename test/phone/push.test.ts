import { Platform } from 'react-native';
import { EventType } from 'react-native-notify-kit';
import { Subject } from 'rxjs';
import { relayPush } from '../../device/relayPush';
import { native, relaunch, setLanguages } from './native';
import { centre, sendEvent } from './native/notifications';

const won = {
  id: 'won-1',
  type: 'selection',
  title: 'Your bid was selected',
  body: 'Kia Sorento',
  requestId: 'request-1',
  dealId: 'deal-1',
};
const arrived = { ...won, id: 'new-1', type: 'newRequest', dealId: null };

const settled = () => new Promise(resolve => setImmediate(resolve));

function launch() {
  relaunch();
  require('../../phone/notificationTaps').listenForTaps();
  const { notificationTray } = require('../../phone/notificationTray');
  const backend = new Subject();
  const gateway = relayPush(notificationTray)(backend);
  return {
    gateway,
    listen() {
      const handler = jest.fn();
      return { heard: handler.mock.calls, stop: gateway.onMessage(handler) };
    },
    send(...messages) {
      messages.forEach(message => backend.next(message));
      return settled();
    },
  };
}

async function notified(message) {
  const app = launch();
  const { heard } = app.listen();
  await app.send(message);
  return { heard, notification: centre.shown.get(message.id) };
}

test.each([
  [1, 'granted'],
  [2, 'granted'],
  [0, 'denied'],
  [-1, 'denied'],
])('an authorization status of %i is %s', async (answer, expected) => {
  centre.answer = answer;
  expect(await launch().gateway.register()).toBe(expected);
});

test('permission is asked once, and a change in settings is seen', async () => {
  centre.answer = 0;
  const { gateway } = launch();
  await Promise.all([gateway.register(), gateway.register()]);
  expect(await launch().gateway.register()).toBe('denied');

  centre.status = 1;
  expect(await launch().gateway.register()).toBe('granted');
  expect(centre.prompts).toBe(1);
});

test('a wanted message is shown once, however many listen', async () => {
  const app = launch();
  const [first, second] = [app.listen(), app.listen()];
  app.gateway.setOptIn({ newRequest: false, selection: true });
  await app.send(arrived, won, won);
  app.gateway.setOptIn({ newRequest: true, selection: false });
  await app.send({ ...won, id: 'won-2' }, arrived);

  expect([...centre.shown.keys()]).toEqual([won.id, arrived.id]);
  expect(first.heard).toEqual([
    [won, 'received'],
    [arrived, 'received'],
  ]);
  expect(second.heard).toEqual(first.heard);
});

test('the last handler to leave clears the tray, even of a message on its way', async () => {
  const app = launch();
  const [first, second] = [app.listen(), app.listen()];
  await app.send(won);
  first.stop();
  await settled();
  expect(centre.shown.size).toBe(1);

  const onItsWay = app.send(arrived);
  second.stop();
  await onItsWay;
  await app.send({ ...won, id: 'won-2' });
  expect(centre.shown.size).toBe(0);
});

test("text stays text, on a channel named in the phone's language", async () => {
  setLanguages('ko-KR');
  const { notification } = await notified({ ...won, body: '<b>K5</b> & K8' });
  expect({
    body: notification.body,
    channel: centre.channels.get(notification.android?.channelId)?.name,
  }).toEqual(
    Platform.select({
      ios: { body: '<b>K5</b> & K8' },
      android: {
        body: '&lt;b&gt;K5&lt;/b&gt; &amp; K8',
        channel: '고객 선택 결과',
      },
    }),
  );
});

test('a message that the system refuses is still heard, and the next is shown', async () => {
  const refusal = new Error('Notifications are not allowed');
  jest
    .spyOn(native.NotifeeApiModule, 'displayNotification')
    .mockRejectedValueOnce(refusal);
  const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const app = launch();
  const { heard } = app.listen();
  await app.send(won, arrived);

  expect(heard).toHaveLength(2);
  expect([...centre.shown.keys()]).toEqual([arrived.id]);
  expect(warn).toHaveBeenCalledWith(refusal);
});

test.each(['active', 'background'])(
  'only a tap opens a message while the app is %s',
  async state => {
    const { heard, notification } = await notified(arrived);
    sendEvent(state, EventType.DELIVERED, notification);
    sendEvent(state, EventType.DISMISSED, notification);
    sendEvent(state, EventType.PRESS, { id: 'not ours' });
    expect(heard).toEqual([[arrived, 'received']]);

    sendEvent(state, EventType.PRESS, notification);
    expect(heard.slice(1)).toEqual([[arrived, 'opened']]);
  },
);

test.each([
  { asEvent: true, asInitial: false },
  { asEvent: false, asInitial: true },
  { asEvent: true, asInitial: true },
])(
  'a tap that launches the app waits for the first handler: %j',
  async ({ asEvent, asInitial }) => {
    const { notification } = await notified(won);
    centre.launchedBy = asInitial ? notification : null;
    const app = launch();
    if (asEvent) {
      sendEvent('background', EventType.PRESS, notification);
    }

    const first = app.listen();
    await settled();
    expect(first.heard).toEqual([[won, 'opened']]);
    first.stop();
    expect(app.listen().heard).toEqual([]);
  },
);
