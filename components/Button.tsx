import { Button as ThemedButton, useTheme } from '@rneui/themed';
import { StyleSheet, type ViewProps } from 'react-native';
import { layout } from '../styles';
import { radius, spacing, touchTarget } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const kinds = {
  primary: { ink: 'onPrimary', ground: 'primary' },
  secondary: { ink: 'primary', ground: 'primaryTint' },
  quiet: { ink: 'primary', ground: null },
  danger: { ink: 'onPrimary', ground: 'error' },
  quietDanger: { ink: 'error', ground: null },
} as const;

export interface Action {
  title: string;
  onPress(): void;
}

interface Props extends Action, Pick<ViewProps, 'style'> {
  kind?: keyof typeof kinds;
  icon?: IconName;
  /** What a screen reader says, when the title alone is not enough. */
  label?: string;
  compact?: boolean;
  loading?: boolean;
  disabled?: boolean;
}

export function Button({
  title,
  onPress,
  kind = 'primary',
  icon,
  label = title,
  compact,
  loading,
  disabled,
  style,
}: Props) {
  const { colors } = useTheme().theme;
  const { ground } = kinds[kind];
  const ink = disabled ? 'muted' : kinds[kind].ink;
  const fill = {
    backgroundColor: ground
      ? colors[disabled ? 'field' : ground]
      : 'transparent',
  };
  return (
    <ThemedButton
      aria-label={label}
      aria-busy={loading}
      onPress={() => onPress()}
      disabled={disabled}
      loading={loading}
      loadingProps={{ color: colors[ink], 'aria-hidden': true }}
      radius={radius.card}
      containerStyle={style}
      buttonStyle={[
        styles.button,
        (compact || !ground) && styles.compact,
        fill,
      ]}
      disabledStyle={fill}
      // Android's ripple takes its colour from here.
      titleStyle={{ color: colors[ink] }}
    >
      {icon && <Icon name={icon} size={18} color={ink} />}
      <Text
        variant="strong"
        color={ink}
        style={[layout.shrink, layout.centeredText]}
      >
        {title}
      </Text>
    </ThemedButton>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 52, gap: spacing.sm, paddingVertical: spacing.sm },
  compact: { minHeight: touchTarget, paddingHorizontal: spacing.md },
});
