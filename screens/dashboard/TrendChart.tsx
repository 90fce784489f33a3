import { useTheme } from '@rneui/themed';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Circle } from 'react-native-svg';
import { Grid, LineChart, XAxis, YAxis } from 'react-native-svg-charts';
import type { Metrics } from '@chulgo/domain';
import { layout } from '../../styles';
import { fonts, spacing, type Palette } from '../../theme';
import { countAxis, isLabelled } from './axes';

interface Props {
  trend: Metrics['trend'];
  labelOf(start: string): string;
}

/** The lines differ in dash as well as in colour. */
export const seriesIn = (colors: Palette) =>
  [
    { name: 'bids', svg: { stroke: colors.primary, strokeWidth: 2 } },
    {
      name: 'selected',
      svg: { stroke: colors.success, strokeWidth: 2, strokeDasharray: '4 3' },
    },
  ] as const;

const plotHeight = 168;
const labelWidth = 76;
/** The sides leave room for half of a time label. */
const inset = { top: 8, bottom: 8, left: 28, right: 28 };

/** Hidden from screen readers, which have the summary under it. */
export function TrendChart({ trend, labelOf }: Props) {
  const { colors } = useTheme().theme;
  const room = Math.floor(useWindowDimensions().width / labelWidth);
  const lines = seriesIn(colors).map(line => ({
    ...line,
    data: trend.map(point => point[line.name]),
  }));
  const { top, steps } = countAxis(
    Math.max(...lines.flatMap(line => line.data)),
  );
  const times = trend.map(({ start }, index) =>
    isLabelled(index, trend.length, room) ? labelOf(start) : '',
  );
  // Pretendard has the letters of both languages.
  const lettering = {
    fill: colors.muted,
    fontFamily: fonts.koreanRegular,
    fontSize: 12,
  };
  return (
    <View aria-hidden testID="trend" style={styles.chart}>
      <YAxis
        data={[0, top]}
        numberOfTicks={steps}
        contentInset={inset}
        formatLabel={String}
        svg={lettering}
        style={[styles.plot, styles.counts]}
      />
      <View style={layout.fill}>
        <LineChart
          data={lines}
          yMin={0}
          yMax={top}
          numberOfTicks={steps}
          contentInset={inset}
          style={styles.plot}
        >
          <Grid
            belowChart
            direction="HORIZONTAL"
            svg={{ stroke: colors.divider }}
          />
          {lines.map(({ name, data, svg }) => (
            <Dots key={name} counts={data} color={svg.stroke} />
          ))}
        </LineChart>
        <XAxis
          data={trend}
          contentInset={inset}
          formatLabel={(_, index) => times[index] ?? ''}
          svg={{ ...lettering, y: spacing.xs }}
          style={styles.times}
        />
      </View>
    </View>
  );
}

/** The chart hands each of its children the `x` and `y` scales. */
interface DotsProps {
  counts: number[];
  color: string;
  x?(index: number): number;
  y?(count: number): number;
}

function Dots({ counts, color, x, y }: DotsProps) {
  return counts.map(
    (count, index) =>
      count > 0 && (
        <Circle
          key={index}
          cx={x?.(index)}
          cy={y?.(count)}
          r={3}
          fill={color}
        />
      ),
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.xs },
  plot: { height: plotHeight },
  counts: { minWidth: spacing.lg },
  times: { height: 20 },
});
