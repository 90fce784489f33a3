import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailField, PasswordField } from '../../components/accountFields';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CodeField } from '../../components/CodeField';
import { Screen } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import { SubmitButton } from '../../components/SubmitButton';
import { useAppSelector } from '../../store/hooks';
import { selectSessionExpired } from '../../store/session';
import { layout } from '../../styles';
import { DeliveryDrawing } from './DeliveryDrawing';
import { signInMethods, useSignIn } from './useSignIn';

export function SignIn({
  route: { params },
}: StaticScreenProps<{ email: string } | undefined>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const expired = useAppSelector(selectSessionExpired);
  const { form, method, chooseMethod, resend, forgetCode, submit } =
    useSignIn();
  const { control, setValue } = form;
  const byPassword = method === 'password';

  useEffect(() => {
    if (params) {
      setValue('email', params.email);
    }
  }, [params, setValue]);

  return (
    <Screen
      title={t('common.appName')}
      subtitle={t('auth.tagline')}
      actions={
        <Button
          kind="quiet"
          icon="person-add-outline"
          title={t('auth.signUp.title')}
          onPress={() => navigation.navigate('SignUp')}
        />
      }
      footer={
        <SubmitButton
          control={control}
          title={t(byPassword || resend ? 'auth.signIn' : 'auth.code.send')}
          onPress={submit}
        />
      }
    >
      <DeliveryDrawing />
      {expired && <Banner message={t('auth.sessionEnded')} />}
      <Card style={layout.form}>
        <Segmented
          label={t('auth.method.label')}
          options={signInMethods.map(value => ({
            value,
            label: t(`auth.method.${value}`),
          }))}
          value={method}
          onChange={chooseMethod}
        />
        <EmailField
          control={control}
          name="email"
          enterKeyHint="next"
          onChangeText={forgetCode}
          onSubmitEditing={
            byPassword ? () => form.setFocus('password') : submit
          }
        />
        {byPassword && (
          <PasswordField
            control={control}
            name="password"
            onSubmitEditing={submit}
          />
        )}
        {resend && (
          <CodeField
            autoFocus
            control={control}
            name="code"
            hint={t(byPassword ? 'auth.code.forReviewer' : 'auth.code.sent')}
            onResend={resend}
            onSubmitEditing={submit}
          />
        )}
      </Card>
      {byPassword && (
        <Button
          kind="quiet"
          title={t('auth.forgot')}
          onPress={() =>
            navigation.navigate('ResetPassword', {
              email: form.getValues('email'),
            })
          }
        />
      )}
    </Screen>
  );
}
