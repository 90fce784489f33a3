import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import type { applicantSchema } from '@chulgo/domain';
import { BrandField } from './BrandField';
import { inputKinds } from './inputKinds';
import { TextField } from './TextField';

/** What a reviewer checks against the ID. Sign-up and the application both ask for it, under a `FormProvider`. */
export function ApplicantFields() {
  const { t } = useTranslation();
  const { control, setFocus } =
    useFormContext<z.input<typeof applicantSchema>>();
  return (
    <>
      <TextField
        {...inputKinds.name}
        control={control}
        name="name"
        label={t('application.name')}
        hint={t('application.nameHint')}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('phone')}
      />
      <TextField
        {...inputKinds.phone}
        control={control}
        name="phone"
        label={t('application.phone')}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('dealership')}
      />
      <TextField
        control={control}
        name="dealership"
        label={t('application.dealership')}
        autoComplete="organization"
        autoCorrect={false}
      />
      <BrandField
        control={control}
        name="brandAffiliation"
        label={t('application.brandAffiliation')}
      />
    </>
  );
}
