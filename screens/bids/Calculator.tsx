import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';
import {
  calculatePayment,
  downPaymentKindOf,
  maxRatePct,
  typedPercent,
  typedWon,
  wonSchema,
  type Pricing,
} from '@chulgo/domain';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { MoneyField } from '../../components/MoneyField';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import { useFormat } from '../../i18n/useFormat';
import { layout } from '../../styles';
import { spacing } from '../../theme';
import { useBidFields, useFinancing } from './bidValues';

const assumptionsSchema = z.object({
  ratePct: typedPercent.pipe(z.number().min(0).max(maxRatePct)),
  price: typedWon.pipe(wonSchema),
  financedCosts: typedWon.pipe(wonSchema.default(0)),
});

export function Calculator({ request }: { request: Pricing }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const { control } = useForm({
    resolver: zodResolver(assumptionsSchema),
    mode: 'onTouched',
    defaultValues: {
      ratePct: '',
      price: format.number(request.priceMax),
      financedCosts: '',
    },
  });
  return (
    <Card style={styles.card}>
      <Touchable
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={layout.control}
      >
        <Icon name="calculator-outline" />
        <Text variant="strong" color="primary" style={layout.fill}>
          {t('bids.calculator.title')}
        </Text>
        <Icon
          name={open ? 'chevron-up-outline' : 'chevron-down-outline'}
          size={16}
          color="muted"
        />
      </Touchable>
      <Text variant="caption" color="muted">
        {request.productType === 'rental'
          ? t('bids.figures.rentalBasis')
          : t('bids.figures.basis', { price: format.won(request.priceMax) })}
      </Text>
      {open && (
        <View style={[layout.stack, styles.fields]}>
          <TextField
            control={control}
            name="ratePct"
            label={t('bids.calculator.rate')}
            inputMode="decimal"
            suffix="%"
            autoFocus
          />
          <MoneyField
            control={control}
            name="price"
            label={t('bids.calculator.price')}
          />
          <MoneyField
            control={control}
            name="financedCosts"
            label={t('bids.calculator.financedCosts')}
          />
          <Result
            control={control}
            request={request}
            onUsed={() => setOpen(false)}
          />
        </View>
      )}
    </Card>
  );
}

interface ResultProps {
  control: Control<
    z.input<typeof assumptionsSchema>,
    unknown,
    z.output<typeof assumptionsSchema>
  >;
  request: Pricing;
  onUsed(): void;
}

function Result({ control, request, onUsed }: ResultProps) {
  const { t } = useTranslation();
  const { won, months, number } = useFormat();
  const { setValue } = useBidFields();
  const financing = useFinancing(request);
  const assumptions = assumptionsSchema.safeParse(useWatch({ control })).data;
  if (!financing) {
    return <Text color="warning">{t('bids.calculator.needsTerms')}</Text>;
  }
  const payment =
    assumptions && calculatePayment(financing, request, assumptions);

  function quote(amount: number) {
    setValue('monthlyPayment', number(amount), { shouldValidate: true });
    onUsed();
  }

  return (
    <>
      <View>
        <Row
          figure
          label={t('bids.fact.termMonths')}
          value={months(financing.termMonths)}
        />
        <Row
          figure
          label={t('bids.field.discount')}
          value={won(financing.discount)}
        />
        <Row
          figure
          label={t(`labels.downPaymentKind.${downPaymentKindOf(request)}`)}
          value={won(request.downPayment)}
        />
        {request.productType !== 'instalment' && (
          <Row
            figure
            label={t('bids.field.residualValue')}
            value={won(financing.residualValue)}
          />
        )}
      </View>
      <Text variant="caption" color="muted">
        {t(
          request.productType === 'rental'
            ? 'bids.calculator.rentalAssumes'
            : 'bids.calculator.assumes',
        )}
      </Text>
      {payment === null && (
        <Text color="warning">{t('bids.calculator.nothingToPay')}</Text>
      )}
      {payment ? (
        <Button
          compact
          title={t('bids.calculator.use', { payment: won(payment) })}
          onPress={() => quote(payment)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs },
  fields: { marginTop: spacing.lg },
});
