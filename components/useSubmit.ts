import { useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { showFailureIn, type Wording } from './failures';
import { refusals } from './firstError';

/** Validates, sends once however often it is tapped, and shows a failure in the form. */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  send: (values: Output) => Promise<unknown>,
  wording?: Wording,
) {
  const busy = useRef(false);
  return async function submit() {
    if (busy.current) {
      return;
    }
    busy.current = true;
    let taken = false;
    try {
      await form.handleSubmit(values =>
        send(values).then(
          () => (taken = true),
          error => showFailureIn(form, error, wording),
        ),
      )();
      if (!taken) {
        refusals.next();
      }
    } finally {
      busy.current = false;
    }
  };
}
