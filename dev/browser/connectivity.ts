import { distinctUntilChanged, map } from 'rxjs';
import type { Connectivity } from '../../device/connectivity';
import { controls } from './controls';

export const connectivity: Connectivity = {
  subscribe(listener) {
    const subscription = controls
      .pipe(
        map(({ offline, falseOffline }) => !offline && !falseOffline),
        distinctUntilChanged(),
      )
      .subscribe(listener);
    return () => subscription.unsubscribe();
  },
};
