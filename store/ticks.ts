import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import {
  serviceTypes,
  type ChecklistItem,
  type DealSummary,
} from '@chulgo/domain';
import { failureSchema, type Failure } from '../api/failure';
import { sessionOpened, signedOut } from './lifecycle';

export const tickSchema = z.object({
  dealId: z.string(),
  type: z.enum(serviceTypes),
  done: z.boolean(),
});
type Tick = z.infer<typeof tickSchema>;

export const refusedTickSchema = tickSchema.extend({ failure: failureSchema });

interface TicksState {
  queued: Tick[];
  /** Kept until the dealer has been told. */
  refused: z.infer<typeof refusedTickSchema>[];
}

const initialState: TicksState = { queued: [], refused: [] };

const sameItem = (a: Tick, b: Tick) =>
  a.dealId === b.dealId && a.type === b.type;

export const ticksSlice = createSlice({
  name: 'ticks',
  initialState,
  reducers: {
    tickQueued(state, { payload }: PayloadAction<Tick>) {
      state.queued = [
        ...state.queued.filter(tick => !sameItem(tick, payload)),
        payload,
      ];
    },
    tickAnswered(
      state,
      {
        payload: { sent, failure },
      }: PayloadAction<{ sent: Tick; failure: Failure | null }>,
    ) {
      // The item may have been changed back while this tick was on its way.
      state.queued = state.queued.filter(
        tick => !sameItem(tick, sent) || tick.done !== sent.done,
      );
      if (failure) {
        state.refused.push({ ...sent, failure });
      }
    },
    refusalsSeen(state, { payload: dealId }: PayloadAction<string>) {
      state.refused = state.refused.filter(tick => tick.dealId !== dealId);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionOpened, (_state, { payload: { unsent } }) => ({
        queued: unsent.ticks,
        refused: unsent.refusedTicks,
      }))
      .addCase(signedOut, () => initialState),
  selectors: {
    selectQueuedTicks: state => state.queued,
    selectRefusedTicks: state => state.refused,
  },
});

export const { tickQueued, tickAnswered, refusalsSeen } = ticksSlice.actions;
export const { selectQueuedTicks, selectRefusedTicks } = ticksSlice.selectors;

/** A deal's checklist as the dealer left it, with the ticks that are not sent yet. */
export function checklistWith(
  queued: Tick[],
  deal: Pick<DealSummary, 'id' | 'checklist'>,
): (ChecklistItem & { queued: boolean })[] {
  return deal.checklist.map(item => {
    const tick = queued.find(each =>
      sameItem(each, { ...item, dealId: deal.id }),
    );
    return { ...item, done: tick?.done ?? item.done, queued: Boolean(tick) };
  });
}
