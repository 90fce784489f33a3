import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { limits, type Me } from '@chulgo/domain';
import { useUpdateProfileMutation } from '../../api/account';
import { DealershipField, PhoneField } from '../../components/accountFields';
import { BrandChips } from '../../components/BrandChips';
import { Field } from '../../components/Field';
import { Screen } from '../../components/Screen';
import { SubmitButton } from '../../components/SubmitButton';
import { TextField } from '../../components/TextField';
import { showToast } from '../../components/toast';
import { useLeaveGuard } from '../../components/useLeaveGuard';
import { useSubmit } from '../../components/useSubmit';
import { useFormat } from '../../i18n/useFormat';
import { useAppSelector } from '../../store/hooks';
import { selectMe } from '../../store/session';
import { layout } from '../../styles';
import { PhotoCard } from './PhotoCard';
import { useProfileForm } from './useProfileForm';

export function EditProfile() {
  const me = useAppSelector(selectMe);
  return me && <ProfileForm me={me} />;
}

function ProfileForm({ me }: { me: Me }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [updateProfile] = useUpdateProfileMutation();
  const form = useProfileForm(me);
  const { control } = form;
  const leaveSaved = useLeaveGuard(form.formState.isDirty);
  const submit = useSubmit(form, async input => {
    await updateProfile(input).unwrap();
    showToast(t('profile.saved'));
    leaveSaved();
  });
  return (
    <Screen
      title={t('profile.edit')}
      subtitle={t('profile.editSubtitle')}
      footer={
        <SubmitButton
          control={control}
          title={t('common.save')}
          onPress={submit}
        />
      }
    >
      <View style={layout.form}>
        <PhotoCard path={me.photoUrl} />
        <Controller
          control={control}
          name="specialtyBrands"
          render={({ field, fieldState: { error } }) => (
            <Field
              hint={t(
                field.value.length ? 'profile.brandsHint' : 'profile.noBrands',
              )}
              error={error && format.fieldError(error.message)}
            >
              <BrandChips
                label={t('profile.brands')}
                value={field.value}
                onChange={field.onChange}
              />
            </Field>
          )}
        />
        <TextField
          multiline
          control={control}
          name="intro"
          label={t('profile.intro')}
          hint={t('profile.introHint')}
          limit={limits.intro}
        />
        <DealershipField
          control={control}
          name="dealership"
          onNext={() => form.setFocus('phone')}
        />
        <PhoneField
          control={control}
          name="phone"
          hint={t('profile.phoneHint')}
        />
      </View>
    </Screen>
  );
}
