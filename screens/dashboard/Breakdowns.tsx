import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Metrics } from '@chulgo/domain';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import { layout } from '../../styles';
import { Bar } from './Bar';
import { rateText } from './useReading';

/** What wins: how the period's own bids have fared, cut three ways. */
export function Breakdowns({ metrics }: { metrics: Metrics }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Breakdown
        title={t('dashboard.wins.bySpeed')}
        rows={metrics.bySpeed}
        labelOf={speed => t(`dashboard.wins.speed.${speed}`)}
      />
      <Breakdown
        title={t('dashboard.wins.byProduct')}
        rows={metrics.byProduct}
        labelOf={product => t(`labels.product.${product}`)}
      />
      <Breakdown
        title={t('dashboard.wins.byBrand')}
        rows={metrics.byBrand}
        labelOf={format.brand}
      />
      <Text variant="caption" color="muted">
        {t('dashboard.wins.note')}
      </Text>
    </>
  );
}

interface Props<Key> {
  title: string;
  rows: (Metrics['byBrand'][number] & { key: Key })[];
  labelOf(key: Key): string;
}

function Breakdown<Key extends string>({ title, rows, labelOf }: Props<Key>) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card title={title} style={layout.stack}>
      {rows.map(({ key, bids, selected, conversionRate }) => (
        <View key={key} accessible style={layout.tight}>
          <View style={layout.spread}>
            <Text style={[layout.grow, layout.shrink]}>{labelOf(key)}</Text>
            <View style={[layout.spread, layout.shrink]}>
              <Text variant="caption" color="muted">
                {t('dashboard.wins.counts', {
                  selected: format.number(selected),
                  bids: format.number(bids),
                })}
              </Text>
              <Text variant="figure" style={styles.rate}>
                {rateText(conversionRate, format)}
              </Text>
            </View>
          </View>
          <Bar thin value={selected} full={bids} color="success" />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  rate: { minWidth: 48, textAlign: 'right' },
});
