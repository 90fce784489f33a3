import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { termChoices } from '@chulgo/domain';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { useFormat } from '../../../i18n/useFormat';
import { layout } from '../../../styles';
import { FieldChoices } from './FieldChoices';
import { termsSchema, type TermsValues } from './values';

const shortcuts = termChoices.map(value => ({ value, label: String(value) }));

interface Props {
  requested?: number;
  editable: boolean;
}

export function TermField({ requested, editable }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { control, setValue } = useFormContext<TermsValues>();
  const typed = useWatch({ control, name: 'termMonths' });
  const months = termsSchema.shape.termMonths.safeParse(typed).data;
  return (
    <View style={layout.tight}>
      <TextField
        control={control}
        name="termMonths"
        label={t('bids.field.termMonths')}
        inputMode="numeric"
        editable={editable}
        accessory={
          <FieldChoices<number>
            label={t('bids.form.termChoices')}
            options={shortcuts}
            value={months}
            disabled={!editable}
            onChange={chosen =>
              setValue('termMonths', String(chosen), {
                shouldValidate: true,
                shouldDirty: true,
              })
            }
          />
        }
      />
      {requested && months && months !== requested ? (
        <Text variant="caption" color="warning" aria-live="polite">
          {t('bids.form.otherTerm', { term: format.months(requested) })}
        </Text>
      ) : null}
    </View>
  );
}
