import {
  configureStore,
  createListenerMiddleware,
  isAnyOf,
} from '@reduxjs/toolkit';
import { Subject } from 'rxjs';
import { accountApi } from '../api/account';
import { authApi } from '../api/auth';
import { api } from '../api/base';
import { createClient } from '../api/client';
import type { Device } from '../device';
import { createCache } from './disk/cache';
import { createDisk } from './disk/disk';
import { runEffects } from './effects';
import { deviceLanguagesRead } from './preferences';
import { reducer } from './reducer';
import { openSession } from './signIn';
import { forgetSession } from './signOut';
import { createTurns } from './turns';
import type { AppDispatch, RootState, Services } from './types';

const signedIn = isAnyOf(
  authApi.endpoints.signIn.matchFulfilled,
  authApi.endpoints.signUp.matchFulfilled,
);

/** Opens and ends the session on the server's word, so no screen has to. */
function sessionListener() {
  const listener = createListenerMiddleware<RootState, AppDispatch>();
  listener.startListening({
    predicate: signedIn,
    async effect({ payload }, { dispatch }) {
      if ('token' in payload) {
        await dispatch(openSession(payload));
      }
    },
  });
  listener.startListening({
    matcher: accountApi.endpoints.deleteAccount.matchFulfilled,
    effect: (_action, { dispatch }) => dispatch(forgetSession()),
  });
  return listener.middleware;
}

export function createStore(device: Device) {
  const disk = createDisk(device.storage);
  const services: Services = {
    device,
    disk,
    client: createClient(device.apiUrl),
    cache: createCache(disk),
    sessionTurns: createTurns(),
    tickTurns: createTurns(),
    leftSessions: new Subject(),
  };
  const store = configureStore({
    reducer,
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: services },
        // Both walk the whole state at each action, and the feed holds thousands of rows.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(sessionListener())
        .concat(api.middleware),
    // The default waits for a frame, and an app in the background draws none.
    enhancers: defaults => defaults({ autoBatch: { type: 'tick' } }),
  });
  store.dispatch(deviceLanguagesRead(device.languages()));

  return {
    ...store,
    /** Restores the session and keeps the store live, until the result is called. */
    start: () => runEffects(store, services),
  };
}
