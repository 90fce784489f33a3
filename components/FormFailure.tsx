import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { Banner } from './Banner';

/** Why the last submission failed, when no one field is to blame. */
export function FormFailure<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Banner tone="error" message={message} /> : null;
}
