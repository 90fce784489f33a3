import { useDeferredValue, type ReactNode } from 'react';

/** Draws its children in the background when it first appears, so the tap that opened it is answered at once. */
export function Deferred({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}
