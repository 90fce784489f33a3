import { zodResolver } from '@hookform/resolvers/zod';
import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { resetInputSchema } from '@chulgo/domain';
import {
  useRequestCodeMutation,
  useResetPasswordMutation,
} from '../../api/auth';
import { EmailField, NewPasswordField } from '../../components/accountFields';
import { Card } from '../../components/Card';
import { CodeField } from '../../components/CodeField';
import { Screen } from '../../components/Screen';
import { SubmitButton } from '../../components/SubmitButton';
import { showToast } from '../../components/toast';
import { useSubmit } from '../../components/useSubmit';
import { layout } from '../../styles';

const stepSchema = resetInputSchema.partial({ code: true, password: true });

export function ResetPassword({ route }: StaticScreenProps<{ email: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [requestCode] = useRequestCodeMutation();
  const [resetPassword] = useResetPasswordMutation();
  const [mailedTo, setMailedTo] = useState<string>();
  const form = useForm({
    resolver: zodResolver(stepSchema),
    defaultValues: { email: route.params.email, code: '', password: '' },
    shouldUnregister: true,
  });
  const { control } = form;

  async function mailCode(email: string) {
    await requestCode({ email, purpose: 'reset' }).unwrap();
    setMailedTo(email);
  }

  const submit = useSubmit(
    form,
    async ({ email, code, password }) => {
      if (!code || !password) {
        return mailCode(email);
      }
      await resetPassword({ email, code, password }).unwrap();
      showToast(t('auth.reset.done'));
      navigation.navigate('SignIn', { email }, { pop: true });
    },
    { invalid_credentials: t('errors.field.wrong_code') },
  );

  return (
    <Screen
      title={t('auth.reset.title')}
      subtitle={t('auth.reset.subtitle')}
      footer={
        <SubmitButton
          control={control}
          title={t(mailedTo ? 'auth.reset.action' : 'auth.code.send')}
          onPress={submit}
        />
      }
    >
      <Card style={layout.form}>
        <EmailField
          control={control}
          name="email"
          onChangeText={() => setMailedTo(undefined)}
          onSubmitEditing={submit}
        />
        {mailedTo !== undefined && (
          <>
            <CodeField
              autoFocus
              control={control}
              name="code"
              hint={t('auth.code.sent')}
              onResend={() => mailCode(mailedTo)}
            />
            <NewPasswordField
              control={control}
              name="password"
              onSubmitEditing={submit}
            />
          </>
        )}
      </Card>
    </Screen>
  );
}
