import { useDeferredValue, type ReactNode } from 'react';

interface Props {
  /** Shown until the children are ready. */
  fallback?: ReactNode;
  children: ReactNode;
}

/** Draws its children in the background when it first appears, so the tap that opened it is answered at once. */
export function Deferred({ fallback, children }: Props) {
  return useDeferredValue(true, false) ? children : fallback;
}
