import { useTheme } from '@rneui/themed';
import { PureComponent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ShimmerPlaceholder from 'react-native-shimmer-placeholder';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { layout } from '../styles';
import { radius } from '../theme';
import { Card } from './Card';
import { makeStyles } from './makeStyles';

// The shimmer library's types ask for a class.
class Gleam extends PureComponent<{ colors: string[] }> {
  render() {
    const [, light] = this.props.colors;
    return (
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="gleam">
            <Stop offset={0} stopColor={light} stopOpacity={0} />
            <Stop offset={0.5} stopColor={light} stopOpacity={0.6} />
            <Stop offset={1} stopColor={light} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#gleam)" />
      </Svg>
    );
  }
}

/** Shimmering cards that stand where content is about to be. One gleam crosses them all, since each is an animation to run. */
export function Placeholder({ cards = 4 }: { cards?: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme().theme;
  const { width } = useWindowDimensions();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={layout.stack}
    >
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index} style={layout.stack}>
          <View style={[styles.line, styles.label]} />
          <View style={[styles.line, styles.title]} />
          <View style={[styles.line, styles.detail]} />
        </Card>
      ))}
      <ShimmerPlaceholder
        LinearGradient={Gleam}
        width={width}
        isInteraction={false}
        shimmerColors={['transparent', colors.surface]}
        style={[StyleSheet.absoluteFill, styles.gleam]}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  line: { borderRadius: radius.field, backgroundColor: colors.field },
  label: { width: 72, height: 14 },
  title: { width: 220, height: 20 },
  detail: { width: 150, height: 14 },
  gleam: { width: '100%', height: '100%' },
}));
