import { useState } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';
import { textLength } from '@chulgo/domain';
import { useFormat } from '../i18n/useFormat';
import { Field } from './Field';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

export interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
}

export interface TextFieldProps<Values extends FieldValues, Output>
  extends Bound<Values, Output>,
    Omit<InputProps, 'value' | 'ref'>,
    Pick<ViewProps, 'style'> {
  hint?: string;
  /** Shows a counter. Typing is never cut off: the schema refuses the excess. */
  limit?: number;
  /** Makes the keyboard's return key read "next". It should move the focus on. */
  onNext?(): void;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  limit,
  style,
  secureTextEntry,
  onChangeText,
  onBlur,
  onNext,
  ...props
}: TextFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const format = useFormat();
  const [revealed, setRevealed] = useState(false);
  const { field, fieldState } = useController({ control, name });
  const value: string = field.value ?? '';
  const error = fieldState.error && format.fieldError(fieldState.error.message);
  return (
    <Field
      label={label}
      hint={hint}
      error={error}
      style={style}
      counter={limit && <Counter length={textLength(value)} limit={limit} />}
    >
      <Input
        aria-label={label}
        accessibilityHint={error ?? hint}
        enterKeyHint={onNext && 'next'}
        onSubmitEditing={onNext}
        accessory={
          secureTextEntry && (
            <IconButton
              icon={revealed ? 'eye-off-outline' : 'eye-outline'}
              color="muted"
              label={t(
                revealed ? 'common.hidePassword' : 'common.showPassword',
              )}
              onPress={() => setRevealed(!revealed)}
            />
          )
        }
        {...props}
        ref={field.ref}
        value={value}
        invalid={fieldState.invalid}
        secureTextEntry={secureTextEntry && !revealed}
        onChangeText={text => {
          field.onChange(text);
          onChangeText?.(text);
        }}
        onBlur={event => {
          field.onBlur();
          onBlur?.(event);
        }}
      />
    </Field>
  );
}

function Counter({ length, limit }: { length: number; limit: number }) {
  const { number } = useFormat();
  return (
    <Text variant="caption" color={length > limit ? 'error' : 'muted'}>
      {`${number(length)} / ${number(limit)}`}
    </Text>
  );
}
