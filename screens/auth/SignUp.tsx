import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { signUpInputSchema } from '@chulgo/domain';
import { useSignUpMutation } from '../../api/auth';
import { EmailField, NewPasswordField } from '../../components/accountFields';
import { ApplicantFields } from '../../components/ApplicantFields';
import { Card } from '../../components/Card';
import { CheckRow } from '../../components/CheckRow';
import { Field } from '../../components/Field';
import { LinkRow } from '../../components/LinkRow';
import { Screen } from '../../components/Screen';
import { SubmitButton } from '../../components/SubmitButton';
import { useLeaveGuard } from '../../components/useLeaveGuard';
import { useSubmit } from '../../components/useSubmit';
import { useFormat } from '../../i18n/useFormat';
import { layout } from '../../styles';

const blank = {
  email: '',
  password: '',
  name: '',
  phone: '',
  dealership: '',
  brandAffiliation: '',
  consent: false,
};

export function SignUp() {
  const { t } = useTranslation();
  const { language, fieldError } = useFormat();
  const navigation = useNavigation();
  const [signUp] = useSignUpMutation();
  const form = useForm({
    resolver: zodResolver(signUpInputSchema),
    defaultValues: blank,
  });
  const { control } = form;
  const submit = useSubmit(form, input =>
    signUp({ ...input, language }).unwrap(),
  );
  useLeaveGuard(form.formState.isDirty);

  return (
    <Screen
      title={t('auth.signUp.title')}
      subtitle={t('auth.signUp.subtitle')}
      footer={
        <SubmitButton
          control={control}
          title={t('auth.signUp.action')}
          onPress={submit}
        />
      }
    >
      <Card style={layout.form}>
        <EmailField
          control={control}
          name="email"
          onNext={() => form.setFocus('password')}
        />
        <NewPasswordField
          control={control}
          name="password"
          label={t('auth.password')}
          onNext={() => form.setFocus('name')}
        />
        <FormProvider {...form}>
          <ApplicantFields />
        </FormProvider>
      </Card>
      <Card style={layout.menu}>
        <Controller
          control={control}
          name="consent"
          render={({ field, fieldState: { error } }) => (
            <Field error={error && fieldError(error.message)}>
              <CheckRow
                label={t('auth.signUp.consent')}
                checked={field.value}
                onChange={field.onChange}
              />
            </Field>
          )}
        />
        <LinkRow
          icon="document-text-outline"
          label={t('auth.signUp.readNotice')}
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
      </Card>
    </Screen>
  );
}
