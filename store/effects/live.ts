import {
  asyncScheduler,
  buffer,
  distinctUntilChanged,
  exhaustMap,
  filter,
  map,
  merge,
  share,
  startWith,
  switchMap,
  tap,
  throttleTime,
  timer,
  type Observable,
} from 'rxjs';
import { api, refreshQueries } from '../../api/base';
import { requestStream, type StreamSignal } from '../../api/stream';
import { selectOffline } from '../connection';
import { loadFeed } from '../feed/load';
import { requestClosed, requestsArrived } from '../feed/slice';
import { selectApprovedDealerId } from '../session';
import type { AppDispatch } from '../types';
import { reconnections } from './connection';
import {
  foregrounds,
  whileSet,
  type Effect,
  type EffectContext,
} from './context';
import { createPushRelay } from './push';

const arrivalBatchMs = 500;
const pollMs = 10_000;

function apply(signal: StreamSignal, dispatch: AppDispatch) {
  switch (signal.event) {
    case 'connected':
    case 'resync':
      void dispatch(loadFeed('refresh'));
      dispatch(refreshQueries());
      break;
    case 'requestChanged':
      dispatch(requestClosed(signal.data.id));
      dispatch(
        api.util.invalidateTags([{ type: 'Request', id: signal.data.id }]),
      );
      break;
    case 'selection':
    case 'review':
    case 'dealCancelled':
      dispatch(refreshQueries());
      break;
  }
}

/** A lone arrival shows at once. A burst reaches the list twice a second. */
function batchArrivals(signals: Observable<StreamSignal>) {
  const arrivals = signals.pipe(
    filter(signal => signal.event === 'newRequest'),
    map(signal => signal.data),
  );
  return arrivals.pipe(
    buffer(
      arrivals.pipe(
        throttleTime(arrivalBatchMs, asyncScheduler, { trailing: true }),
      ),
    ),
  );
}

/** A poll also brings out why the stream was refused: a 401, a suspension or no network. */
function pollWhileDropped(
  signals: Observable<StreamSignal>,
  { dispatch, getState }: EffectContext,
) {
  return signals.pipe(
    filter(({ event }) => event === 'connected' || event === 'dropped'),
    map(({ event }) => event === 'dropped'),
    distinctUntilChanged(),
    whileSet(() => timer((Math.random() * pollMs) / 2, pollMs)),
    filter(() => !selectOffline(getState())),
    exhaustMap(() => dispatch(loadFeed('refresh'))),
  );
}

/** Holds an approved dealer's stream open, and acts on its events. */
export const followServer: Effect = context => {
  const { client, device, dispatch, watch } = context;
  const relayPush = createPushRelay(context);

  return watch(selectApprovedDealerId).pipe(
    whileSet(() => {
      // After a sleep or a lost network, a connection can look open and be dead.
      const signals = merge(foregrounds, reconnections(context)).pipe(
        startWith(null),
        switchMap(() =>
          requestStream(device.apiUrl, client.authorization() ?? ''),
        ),
        share(),
      );
      return merge(
        signals.pipe(tap(signal => apply(signal, dispatch))),
        batchArrivals(signals).pipe(
          tap(rows => dispatch(requestsArrived(rows))),
        ),
        pollWhileDropped(signals, context),
        relayPush(signals),
      );
    }),
  );
};
