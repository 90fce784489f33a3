import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';

type Scrollable = Parameters<typeof useScrollToTop>[0]['current'];

/** A ref for the scroll view of a tab's first screen. A tap on the open tab takes it to its top. */
export function useReturnToTop<View extends Scrollable>() {
  const ref = useRef<View>(null);
  useScrollToTop(ref);
  return ref;
}
