import { Switch, useTheme } from '@rneui/themed';
import { View } from 'react-native';
import { layout } from '../styles';
import { spacing } from '../theme';
import { RowText } from './RowText';

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

export function SwitchRow({ label, detail, value, onChange, disabled }: Props) {
  const { colors } = useTheme().theme;
  return (
    <View style={layout.control}>
      <RowText label={label} detail={detail} />
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        hitSlop={spacing.md}
        color={colors.surface}
        thumbColor={colors.surface}
        trackColor={{ true: colors.primary, false: colors.outline }}
        ios_backgroundColor={colors.outline}
      />
    </View>
  );
}
