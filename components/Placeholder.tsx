import { useTheme } from '@rneui/themed';
import { PureComponent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ShimmerPlaceholder from 'react-native-shimmer-placeholder';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { layout } from '../styles';
import { radius } from '../theme';
import { Card } from './Card';

// The shimmer library's types ask for a class.
class Gleam extends PureComponent<{ colors: string[] }> {
  render() {
    const { colors } = this.props;
    return (
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="gleam">
            {colors.map((color, index) => (
              <Stop
                key={index}
                offset={index / (colors.length - 1)}
                stopColor={color}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#gleam)" />
      </Svg>
    );
  }
}

function Line({ width, height }: { width: number; height: number }) {
  const { colors } = useTheme().theme;
  return (
    <ShimmerPlaceholder
      LinearGradient={Gleam}
      width={width}
      height={height}
      isInteraction={false}
      shimmerColors={[colors.field, colors.divider, colors.field]}
      style={styles.line}
    />
  );
}

/** Shimmering cards that stand where content is about to be. */
export function Placeholder({ cards = 4 }: { cards?: number }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={layout.stack}
    >
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index} style={layout.stack}>
          <Line width={72} height={14} />
          <Line width={220} height={20} />
          <Line width={150} height={14} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ line: { borderRadius: radius.field } });
