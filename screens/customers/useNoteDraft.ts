import * as z from 'zod';
import { useDraft } from '../../store/useDraft';

export const noteKinds = ['consultation', 'note'] as const;
export type NoteKind = (typeof noteKinds)[number];

const draftSchema = z.object({ text: z.string(), id: z.string().optional() });

export function useNoteDraft(kind: NoteKind, dealId: string) {
  return useDraft(`${kind}/${dealId}`, draftSchema);
}
