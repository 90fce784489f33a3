import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { confirmInputSchema, emailInputSchema } from '@chulgo/domain';
import { useChangeEmailMutation } from '../api/account';
import { useConfirmEmailMutation, useRequestCodeMutation } from '../api/auth';
import { useAppSelector } from '../store/hooks';
import { selectMe } from '../store/session';
import { layout } from '../styles';
import { EmailField, PasswordField } from './accountFields';
import { Button } from './Button';
import { Card } from './Card';
import { CodeField } from './CodeField';
import { FormDialog } from './FormDialog';
import { FormFailure } from './FormFailure';
import { Text } from './Text';
import { showToast } from './toast';
import { useSubmit } from './useSubmit';

/** Asks for the mailed code, and is gone once the address is confirmed. */
export function ConfirmEmailCard() {
  const me = useAppSelector(selectMe);
  return me && !me.emailConfirmed ? (
    <CodeCard key={me.email} email={me.email} />
  ) : null;
}

function CodeCard({ email }: { email: string }) {
  const { t } = useTranslation();
  const [confirmEmail, { isLoading }] = useConfirmEmailMutation();
  const [requestCode] = useRequestCodeMutation();
  const [correcting, setCorrecting] = useState(false);
  const form = useForm({
    resolver: zodResolver(confirmInputSchema),
    defaultValues: { code: '' },
  });
  const submit = useSubmit(form, async input => {
    await confirmEmail(input).unwrap();
    showToast(t('auth.confirm.done'));
  });
  return (
    <Card title={t('auth.confirm.title')} style={layout.stack}>
      <Text color="muted">{t('auth.confirm.detail', { email })}</Text>
      <CodeField
        control={form.control}
        name="code"
        onSubmitEditing={submit}
        onResend={() => requestCode({ email, purpose: 'confirm' }).unwrap()}
      />
      <FormFailure control={form.control} />
      <View style={layout.buttons}>
        <Button
          kind="quiet"
          title={t('auth.correct.open')}
          onPress={() => setCorrecting(true)}
          style={layout.buttonShare}
        />
        <Button
          compact
          kind="secondary"
          title={t('auth.confirm.action')}
          loading={isLoading}
          onPress={submit}
          style={layout.buttonShare}
        />
      </View>
      {correcting && (
        <CorrectEmailDialog
          email={email}
          onClose={() => setCorrecting(false)}
        />
      )}
    </Card>
  );
}

function CorrectEmailDialog({
  email,
  onClose,
}: {
  email: string;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const [changeEmail] = useChangeEmailMutation();
  const form = useForm({
    resolver: zodResolver(emailInputSchema),
    defaultValues: { email, password: '' },
  });
  return (
    <FormDialog
      form={form}
      title={t('auth.correct.title')}
      message={t('auth.correct.detail')}
      confirm={t('common.save')}
      onSubmit={async input => {
        await changeEmail(input).unwrap();
        showToast(t('auth.code.resent'));
      }}
      onClose={onClose}
    >
      <EmailField autoComplete="email" control={form.control} name="email" />
      <PasswordField control={form.control} name="password" />
    </FormDialog>
  );
}
