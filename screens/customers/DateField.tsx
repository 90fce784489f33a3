import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { kstDate, type Deal, type DealDateField } from '@chulgo/domain';
import { useUpdateDealMutation } from '../../api/deals';
import { failureOf } from '../../api/failure';
import { failureMessage } from '../../components/failures';
import { Field } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { makeStyles } from '../../components/makeStyles';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useServerClock } from '../../components/useServerClock';
import { useDevice } from '../../device';
import { useFormat } from '../../i18n/useFormat';
import { layout } from '../../styles';
import { radius, spacing } from '../../theme';
import { isThisYear } from './isThisYear';

interface Props {
  deal: Deal;
  field: DealDateField;
  hint?: string;
  accessory?: ReactNode;
}

const notBefore = (date: string, limit?: string | null) =>
  limit && limit > date ? limit : date;

/** The days that the picker offers, and the one that it opens on. */
function choiceOf(deal: Deal, field: DealDateField, today: string) {
  const value = deal[field] ?? today;
  if (field === 'contractDate') {
    const maximum = deal.deliveryDate ?? undefined;
    return { maximum, value: maximum && maximum < value ? maximum : value };
  }
  const earliestDelivery =
    deal.stage === 'deliveryDate'
      ? notBefore(today, deal.contractDate)
      : deal.contractDate ?? undefined;
  const minimum = field === 'deliveryDate' ? earliestDelivery : today;
  return { minimum, value: notBefore(value, minimum) };
}

/** One of a deal's dates. It is saved as soon as it is picked. */
export function DateField({ deal, field, hint, accessory }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { DatePicker } = useDevice();
  const today = useServerClock(kstDate);
  const [picking, setPicking] = useState(false);
  const [update, { error, isLoading, originalArgs }] = useUpdateDealMutation();

  const label = t(`customers.dates.${field}`);
  const date = isLoading ? originalArgs?.[field] : deal[field];
  const inWords = date && isThisYear(date) ? format.weekday : format.date;
  const shown = date ? inWords(date) : t('customers.dates.choose');
  const code = failureOf(error).fields?.[field];

  return (
    <View>
      <Field
        label={label}
        hint={hint}
        error={
          error && (code ? format.fieldError(code) : failureMessage(error))
        }
      >
        <View style={[layout.row, styles.box]}>
          <Touchable
            aria-label={`${label}, ${shown}`}
            disabled={isLoading}
            onPress={() => setPicking(true)}
            style={[layout.control, layout.fill, styles.button]}
          >
            <Icon name="calendar-outline" color="muted" />
            <Text
              color={date && !isLoading ? 'text' : 'muted'}
              style={layout.fill}
            >
              {shown}
            </Text>
          </Touchable>
          {accessory}
        </View>
      </Field>
      {picking && (
        <DatePicker
          {...choiceOf(deal, field, today)}
          language={format.language}
          labels={{
            title: label,
            confirm: t('common.done'),
            cancel: t('common.cancel'),
          }}
          onCancel={() => setPicking(false)}
          onPick={picked => {
            setPicking(false);
            void update({ dealId: deal.id, [field]: picked });
          }}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: { borderRadius: radius.field, backgroundColor: colors.field },
  button: { padding: spacing.md },
}));
