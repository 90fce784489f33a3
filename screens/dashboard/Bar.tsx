import { useTheme } from '@rneui/themed';
import { View } from 'react-native';
import { BarChart } from 'react-native-svg-charts';
import { makeStyles } from '../../components/makeStyles';
import { layout } from '../../styles';
import { radius, type ColorName } from '../../theme';

interface Props {
  value: number;
  /** The value that would fill the track. */
  full: number;
  color: ColorName;
  thin?: boolean;
}

/** One of a thousand must still show. */
const leastShare = 0.01;

export function Bar({ value, full, color, thin }: Props) {
  const { colors } = useTheme().theme;
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.track, thin && styles.thin]}>
      {value > 0 && (
        <BarChart
          horizontal
          data={[Math.max(value / full, leastShare)]}
          yMin={0}
          yMax={1}
          spacingInner={0}
          spacingOuter={0}
          svg={{ fill: colors[color] }}
          style={layout.fill}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    height: 18,
    overflow: 'hidden',
    pointerEvents: 'none',
    borderRadius: radius.field,
    backgroundColor: colors.field,
  },
  thin: { height: 6 },
}));
