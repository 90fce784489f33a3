import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { Button, type Action } from './Button';
import { FormFailure } from './FormFailure';

interface Props<Values extends FieldValues, Output> extends Action {
  control: Control<Values, unknown, Output>;
  disabled?: boolean;
}

/** A form's main action, with its last failure just above, where the eye already is. */
export function SubmitButton<Values extends FieldValues, Output>({
  control,
  ...button
}: Props<Values, Output>) {
  const { isSubmitting } = useFormState({ control });
  return (
    <>
      <FormFailure control={control} />
      <Button {...button} loading={isSubmitting} />
    </>
  );
}
