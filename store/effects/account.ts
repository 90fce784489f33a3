import { AppState } from 'react-native';
import { Observable, filter, interval, merge, tap } from 'rxjs';
import type { DealerStatus } from '@chulgo/domain';
import { accountApi } from '../../api/account';
import { api } from '../../api/base';
import { selectOffline } from '../connection';
import { deviceLanguagesRead, selectLanguage } from '../preferences';
import { selectMe } from '../session';
import { clearServerData, expireSession } from '../signOut';
import type { RootState } from '../types';
import { foregrounds, whileSet, type Effect } from './context';

/** These dealers have no stream, so they ask whether a reviewer has decided. */
const pollMs: Partial<Record<DealerStatus, number>> = {
  pending: 4_000,
  suspended: 10_000,
};

const { me: meQuery, setLanguage } = accountApi.endpoints;

function selectPollMs(state: RootState) {
  const me = selectMe(state);
  return me?.role === 'dealer' && pollMs[me.status];
}

/** Changes when the account, or its being suspended, does. */
function selectStanding(state: RootState) {
  const me = selectMe(state);
  return me && `${me.id} ${me.status === 'suspended'}`;
}

/** Keeps the signed-in account as the server has it, and acts on the server's refusals. */
export const followAccount: Effect = ({
  client,
  device,
  dispatch,
  getState,
  watch,
}) => {
  const me = () => selectMe(getState());
  const refreshMe = () => dispatch(api.util.invalidateTags(['Me']));

  const subscribedToMe = new Observable(() => {
    if (me()?.status === 'suspended') {
      void dispatch(clearServerData());
    }
    return dispatch(meQuery.initiate()).unsubscribe;
  });

  return merge(
    client.outcomes.pipe(
      filter(() => me() !== null),
      tap(outcome => {
        if (outcome === 'unauthenticated') {
          void dispatch(expireSession());
        } else if (
          ['suspended', 'not_approved'].includes(outcome) &&
          me()?.status !== 'suspended'
        ) {
          refreshMe();
        }
      }),
    ),
    watch(selectStanding).pipe(whileSet(() => subscribedToMe)),
    watch(selectPollMs).pipe(
      whileSet(period => interval(period)),
      filter(() => AppState.currentState !== 'background'),
      tap(refreshMe),
    ),
    foregrounds.pipe(
      tap(() => dispatch(deviceLanguagesRead(device.languages()))),
    ),
    // Mail follows the app's language. The account's own is not watched, or two phones would take turns.
    watch(
      state =>
        selectMe(state) && !selectOffline(state) && selectLanguage(state),
    ).pipe(
      filter(Boolean),
      filter(language => language !== me()?.language),
      tap(language =>
        dispatch(setLanguage.initiate({ language }, { track: false })),
      ),
    ),
  );
};
