import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Banner } from './Banner';
import { useErrorView } from './firstError';

/** Why the last submission failed, when no one field is to blame. */
export function FormFailure<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const message = useFormState({ control }).errors.root?.message;
  const ref = useErrorView(Boolean(message));
  return message ? (
    <View ref={ref}>
      <Banner tone="error" message={message} />
    </View>
  ) : null;
}
