import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../styles';
import { spacing, touchTarget } from '../theme';
import { Icon, type IconName } from './Icon';
import { makeStyles } from './makeStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress(): void;
  /** When given, the chip is a checkbox. */
  selected?: boolean;
  /** Shows a cross, and reads as "Remove …". */
  removable?: boolean;
  icon?: IconName;
  disabled?: boolean;
}

export function Chip({
  label,
  onPress,
  selected,
  removable,
  icon,
  disabled,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const ink = selected ? 'onPrimary' : 'primary';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={removable ? t('common.removeItem', { name: label }) : label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.target, disabled && layout.disabled]}
    >
      <View
        style={[
          styles.chip,
          removable && styles.removable,
          selected && styles.selected,
        ]}
      >
        {icon && <Icon name={icon} size={16} color={ink} />}
        <Text variant="label" color={ink} style={layout.shrink}>
          {label}
        </Text>
        {removable && <Icon name="close-outline" size={16} color={ink} />}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: {
    minWidth: touchTarget,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
  },
  chip: {
    minHeight: touchTarget - 2 * spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: 18,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  removable: {
    borderColor: colors.primaryTint,
    backgroundColor: colors.primaryTint,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
