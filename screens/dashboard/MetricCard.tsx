import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { Metrics } from '@chulgo/domain';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { makeStyles } from '../../components/makeStyles';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import { layout } from '../../styles';
import { spacing } from '../../theme';
import { useReading, type Change, type MetricName } from './useReading';

interface Props {
  name: MetricName;
  metrics: Metrics;
  onPress(): void;
}

const largestTextForTwoColumns = 1.3;

/** A large sum in large text shrinks, rather than break between its digits. */
const unbroken = { numberOfLines: 1, adjustsFontSizeToFit: true };

export function MetricCard({ name, metrics, onPress }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { figure, change } = useReading(name, metrics);
  const title = t(`dashboard.metric.${name}.title`);
  const allTime =
    name === 'expectedRevenue' && format.won(metrics.expectedRevenueAllTime);
  const isWide = allTime || fontScale > largestTextForTwoColumns;
  const spoken = [
    title,
    figure,
    change.words,
    allTime && `${t('dashboard.allTime')} ${allTime}`,
  ];
  return (
    <Card
      label={spoken.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.card, isWide && styles.wide]}
    >
      <View style={[layout.grow, styles.heading]}>
        <Text variant="label" color="muted" style={layout.fill}>
          {title}
        </Text>
        <Icon name="information-circle-outline" size={16} color="muted" />
      </View>
      <Text variant="hero" color="primary" {...(allTime && unbroken)}>
        {figure}
      </Text>
      <ChangeLine {...change} />
      {allTime && (
        <View style={[layout.spread, styles.allTime]}>
          <Text variant="caption" color="muted">
            {t('dashboard.allTime')}
          </Text>
          <Text variant="figure">{allTime}</Text>
        </View>
      )}
    </Card>
  );
}

function ChangeLine({ direction, isBetter, words }: Change) {
  if (direction === 'same' || direction === 'unknown') {
    return (
      <Text variant="caption" color="muted">
        {words}
      </Text>
    );
  }
  const color = isBetter ? 'success' : 'warning';
  return (
    <View style={[layout.row, layout.tight]}>
      <Icon name={`caret-${direction}`} size={12} color={color} />
      <Text variant="label" color={color} style={layout.shrink}>
        {words}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { flexGrow: 1, flexBasis: '40%', gap: spacing.xs },
  wide: { flexBasis: '100%' },
  heading: { flexDirection: 'row', gap: spacing.xs },
  allTime: {
    marginTop: spacing.sm,
    marginBottom: -spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
