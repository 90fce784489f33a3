import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { limits, serviceTypes, type ServiceType } from '@chulgo/domain';
import { CheckRow } from '../../../components/CheckRow';
import { Field } from '../../../components/Field';
import { TextField } from '../../../components/TextField';
import { spacing } from '../../../theme';
import type { TermsValues } from './values';

/** What comes with the price: service items and a comment. */
export function OfferFields({ editable = true }: { editable?: boolean }) {
  const { t } = useTranslation();
  const { control } = useFormContext<TermsValues>();
  return (
    <>
      <Field label={t('bids.field.services')}>
        <View>
          {serviceTypes.map(type => (
            <ServiceField key={type} type={type} editable={editable} />
          ))}
        </View>
      </Field>
      <TextField
        control={control}
        name="comment"
        label={t('bids.field.comment')}
        hint={t('bids.form.commentHint')}
        limit={limits.comment}
        editable={editable}
        multiline
      />
    </>
  );
}

function ServiceField({
  type,
  editable,
}: {
  type: ServiceType;
  editable: boolean;
}) {
  const { t } = useTranslation();
  const { control } = useFormContext<TermsValues>();
  const index = serviceTypes.indexOf(type);
  const { field } = useController({
    control,
    name: `services.${index}.included`,
  });
  const service = t(`labels.service.${type}`);
  return (
    <>
      <CheckRow
        label={service}
        checked={field.value}
        onChange={field.onChange}
        disabled={!editable}
      />
      {field.value && (
        <TextField
          control={control}
          name={`services.${index}.note`}
          label={t('bids.field.serviceNote', { service })}
          placeholder={t(`bids.form.noteHint.${type}`)}
          editable={editable}
          style={styles.note}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Lines up with the label beside the tick box.
  note: { marginLeft: spacing.xl + spacing.md, marginBottom: spacing.sm },
});
