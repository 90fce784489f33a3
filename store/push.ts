import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PushMessage } from '../device/push';
import { accessLost } from './lifecycle';

interface PushState {
  denied: boolean;
  /** A tapped notification, until the navigator has shown what it is about. */
  opened: PushMessage | null;
}

const initialState: PushState = { denied: false, opened: null };

export const pushSlice = createSlice({
  name: 'push',
  initialState,
  reducers: {
    permissionRead(state, { payload }: PayloadAction<'granted' | 'denied'>) {
      state.denied = payload === 'denied';
    },
    messageOpened(state, { payload }: PayloadAction<PushMessage>) {
      state.opened = payload;
    },
    messageHandled(state) {
      state.opened = null;
    },
  },
  extraReducers: builder => builder.addCase(accessLost, () => initialState),
  selectors: {
    selectPushDenied: state => state.denied,
    selectOpenedMessage: state => state.opened,
  },
});

export const { permissionRead, messageOpened, messageHandled } =
  pushSlice.actions;
export const { selectPushDenied, selectOpenedMessage } = pushSlice.selectors;
