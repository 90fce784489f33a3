import { exhaustMap, merge, timer } from 'rxjs';
import { selectOffline } from '../connection';
import { sendContacts } from '../contactQueue';
import { selectQueuedContacts } from '../contacts';
import { selectApprovedDealerId } from '../session';
import { sendTicks } from '../tickQueue';
import { selectQueuedTicks } from '../ticks';
import type { AppThunk, RootState } from '../types';
import { whileSet, type Effect } from './context';

const retryMs = 10_000;

const selectCanSend = (state: RootState) =>
  selectApprovedDealerId(state) !== null && !selectOffline(state);

/** Sends queued ticks and contacts whenever the server can be reached. */
export const sendQueues: Effect = ({ dispatch, watch }) => {
  const drain = (
    selectQueue: (state: RootState) => unknown[],
    send: () => AppThunk<Promise<unknown>>,
  ) =>
    watch(state => selectCanSend(state) && selectQueue(state).length > 0).pipe(
      whileSet(() =>
        timer(0, retryMs).pipe(exhaustMap(() => dispatch(send()))),
      ),
    );

  return merge(
    drain(selectQueuedTicks, sendTicks),
    drain(selectQueuedContacts, sendContacts),
  );
};
