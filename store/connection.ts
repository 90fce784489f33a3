import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { offline: false },
  reducers: {
    offlineChanged(state, { payload }: PayloadAction<boolean>) {
      state.offline = payload;
    },
  },
  selectors: { selectOffline: state => state.offline },
});

export const { offlineChanged } = connectionSlice.actions;
export const { selectOffline } = connectionSlice.selectors;
