import {
  Observable,
  defer,
  distinctUntilChanged,
  map,
  merge,
  switchMap,
} from 'rxjs';
import { restoreSession } from '../signIn';
import type { AppDispatch, RootState, Services } from '../types';
import { followAccount } from './account';
import { followConnection } from './connection';
import type { EffectContext } from './context';
import { keepFeed } from './feed';
import { endLeftSessions } from './leftSessions';
import { followServer } from './live';
import { keepOfflineCopies } from './offlineCopies';
import { persist } from './persist';
import { sendQueues } from './queues';

const effects = [
  persist,
  keepOfflineCopies,
  followConnection,
  followAccount,
  keepFeed,
  followServer,
  sendQueues,
  endLeftSessions,
];

interface Store {
  dispatch: AppDispatch;
  getState(): RootState;
  subscribe(listener: () => void): () => void;
}

export function runEffects(
  { dispatch, getState, subscribe }: Store,
  services: Services,
): () => void {
  const changes = new Observable<void>(subscriber => {
    subscriber.add(subscribe(() => subscriber.next()));
    subscriber.next();
  });
  const context: EffectContext = {
    ...services,
    dispatch,
    getState,
    watch: select =>
      changes.pipe(
        map(() => select(getState())),
        distinctUntilChanged(),
      ),
  };
  const running = defer(() => dispatch(restoreSession()))
    .pipe(switchMap(() => merge(...effects.map(effect => effect(context)))))
    .subscribe();
  return () => running.unsubscribe();
}
