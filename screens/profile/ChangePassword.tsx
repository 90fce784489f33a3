import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { passwordInputSchema } from '@chulgo/domain';
import { useChangePasswordMutation } from '../../api/account';
import {
  NewPasswordField,
  PasswordField,
} from '../../components/accountFields';
import { Screen } from '../../components/Screen';
import { SubmitButton } from '../../components/SubmitButton';
import { showToast } from '../../components/toast';
import { useLeaveGuard } from '../../components/useLeaveGuard';
import { useSubmit } from '../../components/useSubmit';
import { layout } from '../../styles';

export function ChangePassword() {
  const { t } = useTranslation();
  const [changePassword] = useChangePasswordMutation();
  const form = useForm({
    resolver: zodResolver(passwordInputSchema),
    defaultValues: { currentPassword: '', password: '' },
  });
  const leaveSaved = useLeaveGuard(form.formState.isDirty);
  const submit = useSubmit(form, async input => {
    await changePassword(input).unwrap();
    showToast(t('profile.password.done'));
    leaveSaved();
  });
  const title = t('profile.password.title');
  return (
    <Screen
      title={title}
      subtitle={t('profile.password.subtitle')}
      footer={
        <SubmitButton control={form.control} title={title} onPress={submit} />
      }
    >
      <View style={layout.form}>
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t('profile.password.current')}
          onNext={() => form.setFocus('password')}
        />
        <NewPasswordField
          control={form.control}
          name="password"
          enterKeyHint="done"
          onSubmitEditing={submit}
        />
      </View>
    </Screen>
  );
}
