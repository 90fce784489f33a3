import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { quoteFigures, type Pricing } from '@chulgo/domain';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import { layout } from '../../styles';
import { spacing } from '../../theme';
import { useBidFields, useFinancing } from './bidValues';
import { Calculator } from './Calculator';
import { termsSchema } from './terms/values';

/** What the typed payment comes to, and the calculator that works the other way round. */
export function Figures({
  request,
  editable,
}: {
  request: Pricing;
  editable: boolean;
}) {
  return (
    <Card style={styles.card}>
      <Meaning request={request} />
      {editable && <Calculator request={request} />}
    </Card>
  );
}

function Meaning({ request }: { request: Pricing }) {
  const { t } = useTranslation();
  const { won, percent } = useFormat();
  const { control } = useBidFields();
  const financing = useFinancing(request);
  const typed = useWatch({ control, name: 'monthlyPayment' });
  const monthlyPayment = termsSchema.shape.monthlyPayment.safeParse(typed).data;
  const figures =
    financing && monthlyPayment
      ? quoteFigures({ ...financing, monthlyPayment }, request)
      : undefined;
  const rate = figures?.impliedRatePct;
  const isRental = request.productType === 'rental';
  const noRateFits = !isRental && rate === null;
  const basis = isRental ? 'rentalBasis' : 'basis';
  return (
    <View style={layout.tight}>
      <Row
        figure
        label={t('bids.figures.totalCost')}
        value={figures ? won(figures.totalCost) : '—'}
      />
      {!isRental && (
        <Row
          figure
          label={t('bids.figures.impliedRate')}
          value={typeof rate === 'number' ? percent(rate) : '—'}
        />
      )}
      <Text variant="caption" color={noRateFits ? 'warning' : 'muted'}>
        {noRateFits
          ? t('bids.figures.noRate')
          : t(`bids.figures.${basis}`, { price: won(request.priceMax) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.md } });
