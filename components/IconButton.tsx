import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import { layout } from '../styles';
import { radius, spacing, touchTarget, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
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

export function shortCount(count: number): string {
  return count > 99 ? '99+' : String(count);
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  count = 0,
  disabled,
}: Props) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, layout.centered, disabled && layout.disabled]}
    >
      <Icon name={icon} size={24} color={color} />
      {count > 0 && (
        <View style={styles.count}>
          <Text variant="tag" color="onPrimary" allowFontScaling={false}>
            {shortCount(count)}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: { width: touchTarget, height: touchTarget },
  count: {
    position: 'absolute',
    top: 2,
    right: 0,
    minWidth: 16,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
