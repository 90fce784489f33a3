import { setUpStore } from './rig/storeRig';
import { reconnectDelay } from '@chulgo/domain';
import { selectFeedRows } from '../../store/feed/selectors';
import { languageChosen } from '../../store/preferences';
import { selectOpenedMessage, selectPushDenied } from '../../store/push';
import { signOut } from '../../store/signOut';
import { aRequest, at } from './rig/samples';
import { refuse } from './rig/scriptedServer';
import { eventually, pass } from './rig/time';

const rig = setUpStore();
const models = state => selectFeedRows(state).map(row => row.model);
const connections = () => rig.server.callsTo('GET /requests/stream').length;

test('an event that is split across chunks arrives whole', async () => {
  await rig.signIn();
  const row = aRequest({ model: '그랜저', notes: 'one\n\ndata: two' });
  const bytes = Buffer.from(
    `event: newRequest\ndata: ${JSON.stringify(row)}\n\n`,
  );
  for (let from = 0; from < bytes.length; from += 7) {
    rig.server.write(bytes.subarray(from, from + 7));
    await pass(50);
  }
  await rig.shows(selectFeedRows, [row]);

  rig.server.emit('requestChanged', { id: row.id, status: 'selected' });
  await rig.shows(selectFeedRows, []);
  expect(connections()).toBe(1);
});

test('a dropped stream is polled for, backs off, and stops the polling when it is back', async () => {
  await rig.signIn();
  const { routes } = rig.server;
  const stream = routes['GET /requests/stream'];
  routes['GET /requests/stream'] = refuse('unavailable');
  rig.server.dropStreams();
  rig.server.requests = [aRequest({ model: 'Polled' })];
  await rig.shows(models, ['Polled']);
  await eventually(() => expect(connections()).toBeGreaterThan(2));

  routes['GET /requests/stream'] = stream;
  await eventually(() => expect(rig.server.streams.size).toBe(1));
  await pass(2_000);
  rig.server.calls = [];
  await pass(25_000);
  expect(rig.server.calls).toEqual([]);
});

test('10,000 phones come back spread out, and none waits over half a minute', () => {
  for (const failures of [1, 2, 3, 2_000]) {
    const perSecond = Array(30).fill(0);
    for (let phone = 0; phone < 10_000; phone++) {
      perSecond[Math.floor(reconnectDelay(failures, phone / 10_000) / 1000)]++;
    }
    expect(perSecond).toHaveLength(30);
    expect(Math.max(...perSecond)).toBeLessThan(1_700);
  }
});

test('heartbeats keep a connection, and silence replaces it and fetches what was missed', async () => {
  await rig.signIn();
  for (let beat = 0; beat < 4; beat++) {
    await pass(15_000);
    rig.server.write(':\n\n');
  }
  expect(connections()).toBe(1);

  rig.server.requests = [aRequest({ model: 'Missed' })];
  await eventually(() => expect(connections()).toBe(2));
  await rig.shows(models, ['Missed']);
});

test('a connection is replaced after a megabyte', async () => {
  await rig.signIn();
  rig.server.write(`:${'x'.repeat(1_000)}\n\n`.repeat(1_001));
  await pass(5_000);
  expect([connections(), rig.server.streams.size]).toEqual([2, 1]);
});

test('a resync, a damaged event and a return to the app each fetch again', async () => {
  await rig.signIn();
  const causes = {
    Resync: () => rig.server.emit('resync', {}),
    Damaged: () => rig.server.write('event: newRequest\ndata: {"id\n\n'),
    Foreground: rig.foreground,
  };
  for (const [model, cause] of Object.entries(causes)) {
    rig.server.requests = [aRequest({ model })];
    cause();
    await pass(10_000);
    expect(rig.select(models)).toEqual([model]);
  }
});

test('pushes follow the specialty brands, the toggles and the language', async () => {
  const me = await rig.signIn();
  const titles = () => rig.phone.tray.map(message => message.title);
  rig.server.emit('newRequest', aRequest({ brand: 'Kia', model: 'K8' }));
  rig.server.emit('newRequest', aRequest());
  await eventually(() =>
    expect(titles()).toEqual(['New request: Hyundai Grandeur']),
  );

  me.pushOptIn = { newRequest: false, selection: true };
  rig.phone.permission = 'denied';
  rig.dispatch(languageChosen('ko'));
  rig.foreground();
  await rig.shows(selectPushDenied, true);
  await pass(2_000);
  const { id, brand, model } = aRequest();
  rig.server.emit('newRequest', aRequest());
  rig.server.emit('selection', {
    id: 'won',
    result: 'selected',
    requestId: id,
    dealId: 'deal',
    brand,
    model,
    createdAt: at(0),
  });
  await eventually(() => expect(titles().slice(1)).toEqual(['낙찰됐어요']));
  expect(rig.server.callsTo('PUT /me/language')).toMatchObject([
    { body: { language: 'ko' } },
  ]);

  rig.phone.taps.next(rig.phone.tray[1]);
  expect(rig.select(selectOpenedMessage)).toMatchObject({ dealId: 'deal' });

  await rig.dispatch(signOut());
  expect([titles(), rig.select(selectOpenedMessage)]).toEqual([[], null]);
  await eventually(() => expect(rig.server.streams.size).toBe(0));
});
