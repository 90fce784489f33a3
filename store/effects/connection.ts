import {
  Observable,
  asyncScheduler,
  defer,
  distinctUntilChanged,
  exhaustMap,
  filter,
  map,
  merge,
  repeat,
  skip,
  startWith,
  switchMap,
  tap,
  throttleTime,
  timer,
} from 'rxjs';
import { refreshQueries } from '../../api/base';
import { catchUpAfterSleep } from '../../api/clock';
import { offlineChanged, selectOffline } from '../connection';
import {
  foregrounds,
  whileSet,
  type Effect,
  type EffectContext,
} from './context';

// Each return fetches everything again, so one route that always breaks would make a tight loop.
const steadyForMs = 1_500;
const probeDelay = () => 1_500 + Math.random() * 3_000;

/** Each time that the server can be reached again. */
export const reconnections = ({ watch }: EffectContext) =>
  watch(selectOffline).pipe(
    skip(1),
    filter(offline => !offline),
  );

/**
 * Only a call's outcome says whether the app is offline. The system's view is
 * often wrong, so when it disagrees it merely prompts a call.
 */
export const followConnection: Effect = context => {
  const { client, device, dispatch, getState, watch } = context;
  const probe = () => client.send({ url: '/health/live' });
  const hints = new Observable<boolean | null>(subscriber =>
    device.connectivity.subscribe(connected => subscriber.next(connected)),
  );

  return merge(
    client.outcomes.pipe(
      map(outcome => outcome === 'offline'),
      startWith(false),
      distinctUntilChanged(),
      skip(1),
      throttleTime(steadyForMs, asyncScheduler, { trailing: true }),
      tap(offline => dispatch(offlineChanged(offline))),
    ),
    hints.pipe(
      filter(connected => connected === selectOffline(getState())),
      switchMap(probe),
    ),
    watch(selectOffline).pipe(
      whileSet(() =>
        defer(() => timer(probeDelay())).pipe(exhaustMap(probe), repeat()),
      ),
    ),
    merge(
      foregrounds.pipe(tap(catchUpAfterSleep)),
      reconnections(context),
    ).pipe(tap(() => dispatch(refreshQueries()))),
  );
};
