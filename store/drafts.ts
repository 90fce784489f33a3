import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { sessionOpened, signedOut } from './lifecycle';

const maxDrafts = 200;

/** A form's values are held as JSON, since only the form knows their shape. */
export const draftSchema = z.object({
  key: z.string(),
  json: z.string(),
  /** After this instant the form can't be sent, and the next launch drops it. */
  until: z.string().optional(),
});
type Draft = z.infer<typeof draftSchema>;

/** The latest comes first. */
const initialState: Draft[] = [];

const without = (drafts: Draft[], key: string) =>
  drafts.filter(draft => draft.key !== key);

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftSaved: (drafts, { payload }: PayloadAction<Draft>) =>
      [payload, ...without(drafts, payload.key)].slice(0, maxDrafts),
    draftDropped: (drafts, { payload: key }: PayloadAction<string>) =>
      without(drafts, key),
  },
  extraReducers: builder =>
    builder
      .addCase(sessionOpened, (_drafts, { payload }) => payload.unsent.drafts)
      .addCase(signedOut, () => initialState),
});

export const { draftSaved, draftDropped } = draftsSlice.actions;
