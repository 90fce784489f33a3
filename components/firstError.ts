import { createContext, useContext, useEffect, useRef } from 'react';
import type { HostInstance, ScrollView, View } from 'react-native';
import { Subject } from 'rxjs';
import { spacing } from '../theme';

/** Each time that a form is refused, by its own rules or by the server. */
export const refusals = new Subject<void>();

/** The views that show an error, in the nearest `FormScroll`. */
export const ErrorViews = createContext(new Set<View>());

/** A ref for a view, which a refused form scrolls to while `hasError`. */
export function useErrorView(hasError: boolean) {
  const views = useContext(ErrorViews);
  const ref = useRef<View>(null);

  useEffect(() => {
    const view = ref.current;
    if (hasError && view) {
      views.add(view);
      return () => void views.delete(view);
    }
  }, [hasError, views]);

  return ref;
}

const placeOf = (view: Pick<HostInstance, 'measureInWindow'>) =>
  new Promise<{ top: number; bottom: number }>(resolve =>
    view.measureInWindow((_x, top, _width, height) =>
      resolve({ top, bottom: top + height }),
    ),
  );

/**
 * `origin` marks the top of the content. It is measured because the focus may
 * have just moved the content, and the scroll event comes later.
 */
export async function scrollToFirstError(
  scroll: ScrollView,
  origin: View,
  errorViews: Set<View>,
) {
  const [start, frame, ...errors] = await Promise.all([
    placeOf(origin),
    placeOf(scroll.getNativeScrollRef() ?? origin),
    ...[...errorViews].map(placeOf),
  ]);
  const [first] = errors.sort((a, b) => a.top - b.top);
  if (first) {
    const toItsTop = Math.min(0, first.top - spacing.md - frame.top);
    // A field too tall for the frame shows its foot, where the error is.
    const shift = Math.max(toItsTop, first.bottom + spacing.md - frame.bottom);
    scroll.scrollTo({ y: Math.max(0, frame.top - start.top + shift) });
  }
}
