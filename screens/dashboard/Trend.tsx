import { useTheme } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { kstTime, type Metrics } from '@chulgo/domain';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import { layout } from '../../styles';
import { seriesIn, TrendChart } from './TrendChart';
import { useOpenStep } from './useOpenStep';

export function Trend({ metrics }: { metrics: Metrics }) {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpenStep(metrics.period);
  const { trend, trendStep } = metrics;
  const title = t('dashboard.trend.title');
  const [busiest] = [...trend].sort((a, b) => b.bids - a.bids);

  if (!busiest?.bids) {
    return (
      <Card title={title}>
        <EmptyState
          icon="analytics-outline"
          title={t('dashboard.trend.empty')}
          message={t('dashboard.trend.emptyDetail')}
          action={{
            title: t('dashboard.open.requestsSeen'),
            onPress: open.requestsSeen,
          }}
        />
      </Card>
    );
  }

  const bidsText = (count: number) =>
    t('dashboard.bids', { count, total: format.number(count) });
  const labelOf = trendStep === 'hour' ? kstTime : format.day;
  return (
    <Card title={title} aside={<Legend />}>
      <Text variant="caption" color="muted">
        {t(`dashboard.trend.unit.${trendStep}`)}
      </Text>
      <TrendChart trend={trend} labelOf={labelOf} />
      <Text variant="caption">
        {t('dashboard.trend.summary', {
          bids: bidsText(metrics.bids),
          selected: format.number(metrics.selected),
          busiest: t(`dashboard.trend.busiest.${trendStep}`, {
            when: labelOf(busiest.start),
            bids: bidsText(busiest.bids),
          }),
        })}
      </Text>
    </Card>
  );
}

function Legend() {
  const { t } = useTranslation();
  const { colors } = useTheme().theme;
  return (
    <View aria-hidden style={[layout.spread, layout.shrink]}>
      {seriesIn(colors).map(({ name, svg }) => (
        <View key={name} style={[layout.row, layout.tight]}>
          <Svg width={18} height={4}>
            <Line x2={18} y1={2} y2={2} {...svg} />
          </Svg>
          <Text variant="caption" color="muted">
            {t(`dashboard.count.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
