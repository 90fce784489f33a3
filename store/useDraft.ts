import { useMemo } from 'react';
import type * as z from 'zod';
import { parseStored } from './disk/json';
import { draftDropped, draftSaved } from './drafts';
import { useAppStore } from './hooks';

/**
 * A form's unsent values. `saved` is what was there when the form opened, so
 * saving at each keystroke renders nothing.
 */
export function useDraft<Values>(
  key: string,
  schema: z.ZodType<Values>,
  until?: string,
) {
  const store = useAppStore();
  return useMemo(() => {
    const found = store.getState().drafts.find(draft => draft.key === key);
    return {
      saved: parseStored(found?.json, schema),
      save(values: Values) {
        store.dispatch(
          draftSaved({ key, json: JSON.stringify(values), until }),
        );
      },
      drop() {
        store.dispatch(draftDropped(key));
      },
    };
  }, [store, key, schema, until]);
}
