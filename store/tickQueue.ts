import type { StageInput } from '@chulgo/domain';
import { dealsApi } from '../api/deals';
import { failureIn, isPassing, type Failure } from '../api/failure';
import { selectQueuedTicks, tickAnswered } from './ticks';
import type { AppThunk } from './types';

const { setTick, changeStage } = dealsApi.endpoints;

/** Sends the queue in order. Gives the failure that stopped it, if one did. */
export const sendTicks =
  (): AppThunk<Promise<Failure | null>> =>
  (dispatch, getState, { tickTurns }) =>
    tickTurns(async () => {
      const next = () => selectQueuedTicks(getState())[0];
      for (let sent = next(); sent; sent = next()) {
        const failure = failureIn(
          await dispatch(setTick.initiate(sent, { track: false })),
        );
        if (failure && isPassing(failure)) {
          return failure;
        }
        dispatch(tickAnswered({ sent, failure }));
      }
      return null;
    });

/** Changes a deal's stage, once the server has every tick. */
export const moveDeal =
  (move: StageInput & { dealId: string }): AppThunk<Promise<Failure | null>> =>
  async dispatch =>
    (await dispatch(sendTicks())) ??
    failureIn(await dispatch(changeStage.initiate(move, { track: false })));
