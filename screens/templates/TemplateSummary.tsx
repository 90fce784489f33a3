import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { BidTemplate } from '@chulgo/domain';
import { Badge } from '../../components/Badge';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import { layout } from '../../styles';

const line = (parts: unknown[]) => parts.filter(Boolean).join(' · ');

export function TemplateSummary({ template }: { template: BidTemplate }) {
  const { t } = useTranslation();
  const { won, months, percent } = useFormat();
  const {
    productType,
    monthlyPayment,
    termMonths,
    residualPct,
    residualValue,
    discount,
  } = template;
  const price = line([
    monthlyPayment && t('bids.perMonth', { payment: won(monthlyPayment) }),
    termMonths && months(termMonths),
  ]);
  const rest = line([
    residualPct && t('templates.residual', { amount: percent(residualPct) }),
    residualValue && t('templates.residual', { amount: won(residualValue) }),
    discount && t('templates.discount', { amount: won(discount) }),
    ...template.services.map(({ type }) => t(`labels.service.${type}`)),
    template.comment,
  ]);
  return (
    <View style={layout.tight}>
      <View style={layout.spread}>
        <Text variant="title" style={layout.shrink}>
          {template.name}
        </Text>
        <Badge
          label={
            productType
              ? t(`labels.product.${productType}`)
              : t('templates.anyProduct')
          }
        />
      </View>
      {price ? <Text variant="figure">{price}</Text> : null}
      {rest ? (
        <Text variant="caption" color="muted" numberOfLines={3}>
          {rest}
        </Text>
      ) : null}
    </View>
  );
}
