import { weakMapMemoize } from '@reduxjs/toolkit';
import { useTheme } from '@rneui/themed';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { fonts, type ColorName } from '../theme';

const variants = StyleSheet.create({
  heading: {
    fontFamily: fonts.display,
    fontSize: 25,
    lineHeight: 32,
    letterSpacing: -0.4,
  },
  title: { fontFamily: fonts.display, fontSize: 17, lineHeight: 24 },
  hero: {
    fontFamily: fonts.display,
    fontSize: 25,
    lineHeight: 32,
    fontVariant: ['tabular-nums'],
  },
  figure: {
    fontFamily: fonts.display,
    fontSize: 15,
    lineHeight: 22,
    fontVariant: ['tabular-nums'],
  },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: fonts.strong, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.strong, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: fonts.strong, fontSize: 12, lineHeight: 16 },
});

const korean = StyleSheet.create({
  regular: { fontFamily: fonts.koreanRegular },
  strong: { fontFamily: fonts.koreanStrong },
});

const inkOf = weakMapMemoize(
  (color: string) => StyleSheet.create({ ink: { color } }).ink,
);

const hangul = /[\u1100-\u11FF\u3130-\u318F\uAC00-\uD7A3]/;

type TextVariant = keyof typeof variants;

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

/**
 * The face follows the words, not the app's language: a Korean name on an
 * English screen is set in Pretendard, whose Latin letters match Inter's.
 */
export function Text({
  variant = 'body',
  color = 'text',
  style,
  ...props
}: Props) {
  const { theme } = useTheme();
  const hasHangul = [props.children]
    .flat()
    .some(child => typeof child === 'string' && hangul.test(child));
  const weight =
    variant === 'body' || variant === 'caption' ? 'regular' : 'strong';
  const isLarge = variant === 'heading' || variant === 'hero';
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={isLarge ? 1.5 : undefined}
      {...props}
      style={[
        variants[variant],
        hasHangul && korean[weight],
        inkOf(theme.colors[color]),
        style,
      ]}
    />
  );
}
