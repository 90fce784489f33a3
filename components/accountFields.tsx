import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from './TextField';

// Each brings its label, keypad and autofill hint. A prop replaces any of them.
type Props<Values extends FieldValues, Output> = Omit<
  TextFieldProps<Values, Output>,
  'label'
> & { label?: string };

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

export function EmailField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
) {
  const { t } = useTranslation();
  return (
    <TextField
      {...verbatim}
      label={t('auth.email')}
      inputMode="email"
      autoComplete="username"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
) {
  const { t } = useTranslation();
  return (
    <TextField
      {...verbatim}
      secureTextEntry
      label={t('auth.password')}
      autoComplete="current-password"
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
) {
  const { t } = useTranslation();
  return (
    <PasswordField
      label={t('auth.newPassword')}
      hint={t('auth.passwordHint')}
      autoComplete="new-password"
      {...props}
    />
  );
}

export function PhoneField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('application.phone')}
      inputMode="tel"
      autoComplete="tel"
      {...props}
    />
  );
}

export function DealershipField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('application.dealership')}
      autoComplete="organization"
      autoCorrect={false}
      {...props}
    />
  );
}
