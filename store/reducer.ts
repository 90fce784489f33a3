import { combineSlices } from '@reduxjs/toolkit';
import { api } from '../api/base';
import { connectionSlice } from './connection';
import { contactsSlice } from './contacts';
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
  contactsSlice,
  draftsSlice,
  feedSlice,
  preferencesSlice,
  pushSlice,
  sessionSlice,
  ticksSlice,
  uploadsSlice,
);
