import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import {
  afterContact,
  contactInputSchema,
  type Deal,
  type DealSummary,
  type TimelineEntry,
} from '@chulgo/domain';
import { sessionOpened, signedOut } from './lifecycle';

export const contactSchema = contactInputSchema
  .required()
  .extend({ dealId: z.string() });
type Contact = z.infer<typeof contactSchema>;

const initialState: Contact[] = [];

/** Calls and texts that the server has not heard of yet, the oldest first. Neither needs a data connection. */
export const contactsSlice = createSlice({
  name: 'contacts',
  initialState,
  reducers: {
    contactQueued: (state, { payload }: PayloadAction<Contact>) => [
      ...state,
      payload,
    ],
    contactAnswered: (state, { payload: id }: PayloadAction<string>) =>
      state.filter(contact => contact.id !== id),
  },
  extraReducers: builder =>
    builder
      .addCase(sessionOpened, (_state, { payload }) => payload.unsent.contacts)
      .addCase(signedOut, () => initialState),
  selectors: { selectQueuedContacts: state => state },
});

export const { contactQueued, contactAnswered } = contactsSlice.actions;
export const { selectQueuedContacts } = contactsSlice.selectors;

/** A deal as it will be once the server has its queued contacts. */
export function dealWith(queued: Contact[], deal: DealSummary): DealSummary {
  const latest = queued.filter(({ dealId }) => dealId === deal.id).pop();
  return latest ? { ...deal, ...afterContact(deal, latest.startedAt) } : deal;
}

/** A deal's timeline, under the contacts that are not sent yet. */
export function timelineWith(queued: Contact[], deal: Deal): TimelineEntry[] {
  const unsent = queued
    .filter(({ dealId }) => dealId === deal.id)
    .filter(({ id }) => !deal.timeline.some(entry => entry.id === id))
    .map(({ id, kind, startedAt }) => ({
      id,
      kind,
      text: '',
      from: null,
      to: null,
      createdAt: startedAt,
    }));
  return [...unsent.reverse(), ...deal.timeline];
}
