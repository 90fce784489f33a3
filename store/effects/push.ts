import {
  EMPTY,
  Observable,
  Subject,
  catchError,
  defer,
  exhaustMap,
  filter,
  map,
  merge,
  startWith,
  tap,
} from 'rxjs';
import type { StreamSignal } from '../../api/stream';
import type { PushMessage } from '../../device/push';
import { selectLanguage } from '../preferences';
import { messageOpened, permissionRead } from '../push';
import { pushMessageFor } from '../pushWording';
import { selectMe } from '../session';
import { foregrounds, type EffectContext } from './context';

/** Makes the app's one gateway. The result feeds it a session's events while it is subscribed to. */
export function createPushRelay({
  device,
  dispatch,
  getState,
  watch,
}: EffectContext) {
  const fromBackend = new Subject<PushMessage>();
  const gateway = device.createPushGateway(fromBackend);

  const optIn = watch(state => selectMe(state)?.pushOptIn).pipe(
    filter(Boolean),
    tap(flags => gateway.setOptIn(flags)),
  );
  // The dealer may have changed it in the system's settings.
  const permission = foregrounds.pipe(
    startWith(null),
    exhaustMap(() =>
      defer(() => gateway.register()).pipe(catchError(() => EMPTY)),
    ),
    tap(answer => dispatch(permissionRead(answer))),
  );
  const taps = new Observable(() =>
    gateway.onMessage((message, how) => {
      if (how === 'opened') {
        dispatch(messageOpened(message));
      }
    }),
  );

  function worded(signal: StreamSignal) {
    const state = getState();
    return pushMessageFor(
      signal,
      selectMe(state)?.specialtyBrands ?? [],
      selectLanguage(state),
    );
  }

  return (signals: Observable<StreamSignal>) =>
    merge(
      optIn,
      permission,
      taps,
      signals.pipe(
        map(worded),
        filter(Boolean),
        tap(message => fromBackend.next(message)),
      ),
    );
}
