import { useEffect, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';
import { dayMs } from '@chulgo/domain';
import { serverNow } from '../api/clock';
import { useAppStore } from './hooks';
import { selectMe } from './session';
import { useDraft } from './useDraft';

// The form may never open again: its template was deleted, or its application decided.
const keptForMs = 7 * dayMs;

/**
 * What is typed outlasts a closed app, an ended session or a suspension, and is
 * back when the form next opens. Leaving the form in any other way drops it.
 */
export function useFormDraft<Values extends FieldValues, Output>(
  { getValues, reset, subscribe }: UseFormReturn<Values, unknown, Output>,
  key: string,
  schema: z.ZodType<Values>,
) {
  const store = useAppStore();
  const [{ untouched, until }] = useState(() => ({
    untouched: JSON.stringify(getValues()),
    until: new Date(serverNow() + keptForMs).toISOString(),
  }));
  const draft = useDraft(key, schema, until);

  useEffect(() => {
    if (draft.saved) {
      reset(draft.saved, { keepDefaultValues: true });
    }
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: ({ values }) =>
        JSON.stringify(values) === untouched
          ? draft.drop()
          : draft.save(values),
    });
    return () => {
      unsubscribe();
      const me = selectMe(store.getState());
      if (me && me.status !== 'suspended') {
        draft.drop();
      }
    };
  }, [draft, reset, store, subscribe, untouched]);
}
