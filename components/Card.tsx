import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { layout } from '../styles';
import { radius, spacing } from '../theme';
import { makeStyles } from './makeStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends Pick<ViewProps, 'style' | 'children' | 'testID'> {
  title?: string;
  /** Sits opposite the title: a badge, say. */
  aside?: ReactNode;
  /** Makes the whole card one button, which must then hold no other. */
  onPress?(): void;
  /** What a screen reader says in place of a pressable card's text. */
  label?: string;
}

export function Card({
  title,
  aside,
  onPress,
  label,
  style,
  testID,
  children,
}: Props) {
  const styles = useStyles();
  const frame = { testID, style: [styles.card, style] };
  const content = (
    <>
      {title !== undefined && (
        <View style={layout.spread}>
          <Text
            variant="title"
            role="heading"
            aria-level={2}
            style={layout.shrink}
          >
            {title}
          </Text>
          {aside}
        </View>
      )}
      {children}
    </>
  );
  return onPress ? (
    <Touchable aria-label={label} onPress={() => onPress()} {...frame}>
      {content}
    </Touchable>
  ) : (
    <View {...frame}>{content}</View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
