import { useSyncExternalStore } from 'react';
import { interval, share } from 'rxjs';
import { serverNow } from '../api/clock';

// One timer for the whole app, so that every countdown moves in the same frame.
const ticks = interval(1000).pipe(share());

function subscribe(onTick: () => void) {
  const subscription = ticks.subscribe(onTick);
  return () => subscription.unsubscribe();
}

/** Reads a value off the server's clock each second, and renders only when that value changes. */
export function useServerClock<Value extends string | number | boolean>(
  read: (now: number) => Value,
): Value {
  return useSyncExternalStore(subscribe, () => read(serverNow()));
}

export function useDeadlinePassed(deadline: string): boolean {
  const end = Date.parse(deadline);
  return useServerClock(now => now >= end);
}
