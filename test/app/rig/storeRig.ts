import './network';
import { AppState } from 'react-native';
import { authApi } from '../../../api/auth';
import { createStore } from '../../../store';
import { selectOffline } from '../../../store/connection';
import { selectMe, selectRestored } from '../../../store/session';
import { createMemoryDevice } from './memoryDevice';
import { aDealer, start } from './samples';
import { startScriptedServer } from './scriptedServer';
import { eventually, pass } from './time';

/** Gives each test of a file a newly installed app's store, and a server of its own. */
export function setUpStore() {
  const appStateListeners = new Set();
  let stop = () => {};

  const rig = {
    dispatch: action => rig.store.dispatch(action),
    select: selector => selector(rig.store.getState()),
    shows: (selector, value) =>
      eventually(() => expect(rig.select(selector)).toEqual(value)),
    storedText: () => [...rig.phone.stored].flat().join('\n'),
    foreground: () => appStateListeners.forEach(listener => listener('active')),

    async close() {
      await pass(1_500);
      stop();
      await pass(100);
    },
    async launch() {
      rig.store = createStore(rig.device);
      stop = rig.store.start();
      await rig.shows(selectRestored, true);
    },
    async restart() {
      await rig.close();
      await rig.launch();
    },
    async signIn(me = aDealer()) {
      rig.server.accounts.set(me.id, me);
      rig.server.routes['POST /auth/signin'] = () => ({ token: me.id, me });
      rig.dispatch(authApi.endpoints.signIn.initiate({ email: me.email }));
      await rig.shows(selectMe, me);
      if (me.status === 'approved') {
        await eventually(() => expect(rig.server.streams.size).toBe(1));
      }
      await pass(1_000);
      await rig.shows(state => state.feed.load, null);
      return me;
    },
    async setOnline(online) {
      rig.server.reachable = online;
      rig.server.dropStreams();
      rig.phone.network.next(online);
      await rig.shows(selectOffline, !online);
    },
  };

  jest.setTimeout(120_000);
  beforeEach(async () => {
    jest.useFakeTimers({
      now: start,
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
    });
    AppState.addEventListener = (_change, listener) => {
      appStateListeners.add(listener);
      return { remove: () => appStateListeners.delete(listener) };
    };
    rig.server = await startScriptedServer();
    Object.assign(rig, createMemoryDevice(rig.server.url));
    await rig.launch();
  });
  afterEach(async () => {
    stop();
    rig.server.stop();
    await pass(500);
    jest.useRealTimers();
  });
  return rig;
}
