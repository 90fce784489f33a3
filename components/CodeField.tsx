import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { toastFailure } from './failures';
import { TextField, type TextFieldProps } from './TextField';
import { showToast } from './toast';

interface Props<Values extends FieldValues, Output>
  extends Omit<TextFieldProps<Values, Output>, 'label'> {
  onResend(): Promise<unknown>;
}

/** Takes a mailed code, and can ask for a new one. */
export function CodeField<Values extends FieldValues, Output>({
  onResend,
  ...field
}: Props<Values, Output>) {
  const { t } = useTranslation();
  const [sending, setSending] = useState(false);

  async function resend() {
    setSending(true);
    await onResend().then(() => showToast(t('auth.code.resent')), toastFailure);
    setSending(false);
  }

  return (
    <TextField
      inputMode="numeric"
      autoComplete="one-time-code"
      {...field}
      label={t('auth.code.label')}
      accessory={
        <Button
          kind="quiet"
          title={t('auth.code.resend')}
          loading={sending}
          onPress={resend}
        />
      }
    />
  );
}
