import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import type { applicantSchema } from '@chulgo/domain';
import { DealershipField, PhoneField } from './accountFields';
import { BrandField } from './BrandField';
import { TextField } from './TextField';

/** What a reviewer checks against the ID. Sign-up and the application both ask for it, under a `FormProvider`. */
export function ApplicantFields() {
  const { t } = useTranslation();
  const { control, setFocus } =
    useFormContext<z.input<typeof applicantSchema>>();
  return (
    <>
      <TextField
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="name"
        control={control}
        name="name"
        label={t('application.name')}
        hint={t('application.nameHint')}
        onNext={() => setFocus('phone')}
      />
      <PhoneField
        control={control}
        name="phone"
        onNext={() => setFocus('dealership')}
      />
      <DealershipField control={control} name="dealership" />
      <BrandField
        control={control}
        name="brandAffiliation"
        label={t('application.brandAffiliation')}
      />
    </>
  );
}
