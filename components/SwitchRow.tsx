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
  const { colors, mode } = useTheme().theme;
  // The thumb overhangs its track, and in the dark no shadow sets it off from the card.
  const thumb = mode === 'dark' ? colors.text : colors.surface;
  return (
    <View style={layout.control}>
      <RowText label={label} detail={detail} />
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        hitSlop={spacing.md}
        color={thumb}
        thumbColor={thumb}
        trackColor={{ true: colors.primary, false: colors.outline }}
        ios_backgroundColor={colors.outline}
      />
    </View>
  );
}
