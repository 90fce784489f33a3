import { useFormState, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { limits } from '@chulgo/domain';
import { FormFailure } from '../../components/FormFailure';
import { Button, type Action } from '../../components/Button';
import { TextField, type TextFieldProps } from '../../components/TextField';
import { layout } from '../../styles';

interface Props<Values extends FieldValues, Output>
  extends TextFieldProps<Values, Output> {
  action: Action & { label: string; disabled: boolean };
}

/** The action sits inside the field, where the keyboard can't cover it. */
export function NoteField<Values extends FieldValues, Output>({
  action,
  ...field
}: Props<Values, Output>) {
  const { isSubmitting } = useFormState({ control: field.control });
  return (
    <View style={layout.tight}>
      <TextField
        {...field}
        multiline
        limit={limits.notes}
        accessory={
          <Button
            {...action}
            kind="quiet"
            loading={isSubmitting}
            style={styles.action}
          />
        }
      />
      <FormFailure control={field.control} />
    </View>
  );
}

const styles = StyleSheet.create({ action: { alignSelf: 'flex-start' } });
