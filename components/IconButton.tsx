import { StyleSheet } from 'react-native';
import { layout } from '../styles';
import { touchTarget, type ColorName } from '../theme';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  /** Shown on the icon's corner when above zero. Say it in the label too. */
  count?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  count,
  disabled,
}: Props) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, layout.centered, disabled && layout.disabled]}
    >
      <Icon name={icon} size={24} color={color} />
      <CountBadge count={count} style={styles.count} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: touchTarget, height: touchTarget },
  count: { top: 2, right: 0 },
});
