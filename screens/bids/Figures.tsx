import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { quoteFigures, type Pricing } from '@chulgo/domain';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import { layout } from '../../styles';
import { useBidFields, useFinancing } from './bidValues';
import { termsSchema } from './terms/values';

// The figures share the room above the keyboard with the field being typed in.
const modestScale = { maxFontSizeMultiplier: 1.2 };

/** What the payment comes to, as it is typed. */
export function Figures({ request }: { request: Pricing }) {
  const { t } = useTranslation();
  const { won, percent } = useFormat();
  const { control } = useBidFields();
  const financing = useFinancing(request);
  const typed = useWatch({ control, name: 'monthlyPayment' });
  const monthlyPayment = termsSchema.shape.monthlyPayment.safeParse(typed).data;
  if (!financing || !monthlyPayment) {
    return null;
  }
  const { totalCost, impliedRatePct: rate } = quoteFigures(
    { ...financing, monthlyPayment },
    request,
  );
  return (
    <View style={layout.spread}>
      <View accessible>
        <Text variant="caption" color="muted" {...modestScale}>
          {t('bids.figures.totalCost')}
        </Text>
        <Text variant="figure" {...modestScale}>
          {won(totalCost)}
        </Text>
      </View>
      {request.productType !== 'rental' && (
        <View accessible style={styles.rate}>
          <Text variant="caption" color="muted" {...modestScale}>
            {t('bids.figures.impliedRate')}
          </Text>
          <Text
            variant="figure"
            color={rate === null ? 'warning' : 'text'}
            {...modestScale}
          >
            {rate === null ? t('bids.figures.noRate') : percent(rate)}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rate: { marginLeft: 'auto', alignItems: 'flex-end' },
});
