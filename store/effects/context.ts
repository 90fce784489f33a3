import { AppState } from 'react-native';
import { EMPTY, Observable, switchMap, type ObservableInput } from 'rxjs';
import type { AppDispatch, RootState, Services } from '../types';

export interface EffectContext extends Services {
  dispatch: AppDispatch;
  getState(): RootState;
  /** A part of the state: its value now, and then each change. */
  watch<Value>(select: (state: RootState) => Value): Observable<Value>;
}

/** Work that goes on for as long as it is subscribed to. */
export type Effect = (context: EffectContext) => Observable<unknown>;

/** Runs `work` while the source's value is set, afresh for each new value. */
export function whileSet<Value, Result>(
  work: (value: Value) => ObservableInput<Result>,
) {
  return switchMap((value: Value | null | undefined | false) =>
    value ? work(value) : EMPTY,
  );
}

/** Each time that the app comes back to the screen. */
export const foregrounds = new Observable<void>(subscriber => {
  const listening = AppState.addEventListener('change', state => {
    if (state === 'active') {
      subscriber.next();
    }
  });
  return () => listening.remove();
});
