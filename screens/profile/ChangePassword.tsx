import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { passwordInputSchema } from '@chulgo/domain';
import { useChangePasswordMutation } from '../../api/account';
import { inputKinds } from '../../components/inputKinds';
import { Screen } from '../../components/Screen';
import { SubmitButton } from '../../components/SubmitButton';
import { TextField } from '../../components/TextField';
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
        <TextField
          {...inputKinds.password}
          control={form.control}
          name="currentPassword"
          label={t('profile.password.current')}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <TextField
          {...inputKinds.newPassword}
          control={form.control}
          name="password"
          label={t('auth.newPassword')}
          hint={t('auth.passwordHint')}
          enterKeyHint="done"
          onSubmitEditing={submit}
        />
      </View>
    </Screen>
  );
}
