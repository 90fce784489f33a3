import { combineSlices } from '@reduxjs/toolkit';
import { api } from '../api/base';
import { connectionSlice } from './connection';
import { draftsSlice } from './drafts';
import { feedSlice } from './feed/slice';
import { preferencesSlice } from './preferences';
import { pushSlice } from './push';
import { sessionSlice } from './session';
import { ticksSlice } from './ticks';
import { uploadsSlice } from './uploads';

export const reducer = combineSlices(
  api,
  connectionSlice,
  draftsSlice,
  feedSlice,
  preferencesSlice,
  pushSlice,
  sessionSlice,
  ticksSlice,
  uploadsSlice,
);
