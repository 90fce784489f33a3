import { exhaustMap, timer } from 'rxjs';
import { selectOffline } from '../connection';
import { selectApprovedDealerId } from '../session';
import { sendTicks } from '../tickQueue';
import { selectQueuedTicks } from '../ticks';
import type { RootState } from '../types';
import { whileSet, type Effect } from './context';

const retryMs = 10_000;

const selectCanSend = (state: RootState) =>
  selectApprovedDealerId(state) !== null &&
  !selectOffline(state) &&
  selectQueuedTicks(state).length > 0;

export const syncTicks: Effect = ({ dispatch, watch }) =>
  watch(selectCanSend).pipe(
    whileSet(() =>
      timer(0, retryMs).pipe(exhaustMap(() => dispatch(sendTicks()))),
    ),
  );
