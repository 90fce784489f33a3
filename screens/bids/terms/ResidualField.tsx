import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  amountIfManMeant,
  parseWon,
  residualOf,
  type Pricing,
} from '@chulgo/domain';
import { MoneyField } from '../../../components/MoneyField';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { useFormat } from '../../../i18n/useFormat';
import { layout } from '../../../styles';
import { FieldChoices } from './FieldChoices';
import { termsSchema, termsValuesOf, type TermsValues } from './values';

const units = [
  { value: 'pct', label: '%' },
  { value: 'won', label: '₩' },
] as const;
const fieldOf = { pct: 'residualPct', won: 'residualValue' } as const;
const residualSchema = termsSchema.pick({
  residualPct: true,
  residualValue: true,
});

/** Converts a residual that makes sense in its unit. Other text stays: it was typed before the unit was chosen. */
function inOtherUnit(values: TermsValues, request?: Pricing): string {
  const given = residualSchema.safeParse(values).data;
  if (request && given?.residualPct) {
    const { residualValue } = residualOf(given, request);
    return termsValuesOf({ residualValue }).residualValue;
  }
  if (
    request &&
    given?.residualValue &&
    !amountIfManMeant(given.residualValue)
  ) {
    return String(residualOf(given, request).residualPct);
  }
  return values[fieldOf[values.residualUnit]];
}

interface Props {
  request?: Pricing;
  editable: boolean;
}

export function ResidualField({ request, editable }: Props) {
  const { t } = useTranslation();
  const { control, getValues, setValue } = useFormContext<TermsValues>();
  const unit = useWatch({ control, name: 'residualUnit' });

  function changeUnit(next: typeof unit) {
    const changed = {
      shouldValidate: true,
      shouldDirty: true,
      shouldTouch: true,
    };
    const typed = inOtherUnit(getValues(), request);
    setValue(fieldOf[unit], '', changed);
    setValue(fieldOf[next], typed, changed);
    setValue('residualUnit', next);
  }

  /** 2,500만 can't be a percentage, so the unit follows what was typed. */
  function followTypedUnit() {
    const amount = parseWon(getValues('residualPct'));
    if (amount && !amountIfManMeant(amount)) {
      changeUnit('won');
    }
  }

  const field = {
    control,
    name: fieldOf[unit],
    label: t('bids.field.residualValue'),
    editable,
    accessory: (
      <FieldChoices
        label={t('bids.form.residualUnit')}
        options={units}
        value={unit}
        disabled={!editable}
        onChange={changeUnit}
      />
    ),
  };
  return (
    <View style={layout.tight}>
      {unit === 'won' ? (
        <MoneyField {...field} />
      ) : (
        <TextField {...field} inputMode="decimal" onBlur={followTypedUnit} />
      )}
      {request && <InBothUnits request={request} />}
    </View>
  );
}

function InBothUnits({ request }: { request: Pricing }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { control } = useFormContext<TermsValues>();
  const [residualPct, residualValue] = useWatch({
    control,
    name: ['residualPct', 'residualValue'],
  });
  const typed = residualSchema.safeParse({ residualPct, residualValue }).data;
  const residual = residualOf(typed ?? {}, request);
  return residual.residualValue > 0 ? (
    <Text variant="caption" color="muted">
      {t('bids.form.residualShare', {
        percent: format.percent(residual.residualPct),
        price: format.won(request.priceMax),
        amount: format.won(residual.residualValue),
      })}
    </Text>
  ) : null;
}
