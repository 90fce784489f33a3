import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Metrics } from '@chulgo/domain';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormat } from '../../i18n/useFormat';
import { layout } from '../../styles';
import { Bar } from './Bar';
import { useOpenStep } from './useOpenStep';

const steps = ['requestsSeen', 'bids', 'selected', 'delivered'] as const;

export function Funnel({ metrics }: { metrics: Metrics }) {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpenStep(metrics.period);
  // Each step counts by its own date, so a later one can be the largest.
  const largest = Math.max(...steps.map(step => metrics[step]));
  const counts = {
    requestsSeen: format.number(metrics.requestsSeen),
    bids: format.number(metrics.bids),
    selected: format.number(metrics.selected),
    delivered: format.number(metrics.delivered),
  };
  return (
    <Card title={t('dashboard.funnel.title')} style={layout.stack}>
      {steps.map(step => (
        <Touchable
          key={step}
          aria-label={`${t(`dashboard.funnel.${step}`)}, ${counts[step]}`}
          onPress={open[step]}
          style={layout.tight}
        >
          <View style={layout.row}>
            <Text style={layout.fill}>{t(`dashboard.funnel.${step}`)}</Text>
            <Text variant="figure">{counts[step]}</Text>
            <Icon name="chevron-forward-outline" size={16} color="muted" />
          </View>
          <Bar
            value={metrics[step]}
            full={largest}
            color={
              step === 'selected' || step === 'delivered'
                ? 'success'
                : 'primary'
            }
          />
        </Touchable>
      ))}
      <Text variant="caption">{t('dashboard.funnel.summary', counts)}</Text>
    </Card>
  );
}
