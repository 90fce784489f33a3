import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Metrics } from '@chulgo/domain';
import { Dialog } from '../../components/Dialog';
import { Row } from '../../components/Row';
import { useFormat } from '../../i18n/useFormat';
import { layout } from '../../styles';
import { useOpenStep } from './useOpenStep';
import { useReading, type MetricName } from './useReading';

interface Props {
  name: MetricName;
  metrics: Metrics;
  onClose(): void;
}

const behind = {
  expectedRevenue: { step: 'selected', counts: [] },
  requestsSeen: { step: 'requestsSeen', counts: ['matchingRequests'] },
  responseRate: { step: 'bids', counts: ['bids', 'matchingRequests'] },
  conversionRate: { step: 'selected', counts: ['selected', 'bids'] },
  avgResponseMin: { step: 'bids', counts: ['bids'] },
} as const;

/** How a metric is worked out, with the dealer's own numbers. */
export function FormulaDialog({ name, metrics, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { figure, previous } = useReading(name, metrics);
  const title = t(`dashboard.metric.${name}.title`);
  const open = useOpenStep(metrics.period);
  const { step, counts } = behind[name];
  return (
    <Dialog
      title={title}
      message={t(`dashboard.metric.${name}.formula`)}
      confirm={t(`dashboard.open.${step}`)}
      cancel={t('common.close')}
      onConfirm={() => {
        onClose();
        open[step]();
      }}
      onCancel={onClose}
    >
      <View style={layout.tight}>
        {counts.map(count => (
          <Row
            key={count}
            figure
            label={t(`dashboard.count.${count}`)}
            value={format.number(metrics[count])}
          />
        ))}
        <Row
          figure
          color="primary"
          label={t(`dashboard.current.${metrics.period}`)}
          value={figure}
        />
        <Row
          figure
          label={t(`dashboard.previous.${metrics.period}`)}
          value={previous}
        />
      </View>
    </Dialog>
  );
}
