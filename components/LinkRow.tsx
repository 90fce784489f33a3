import { layout } from '../styles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress(): void;
  icon?: IconName;
  value?: string;
  danger?: boolean;
}

/** A line of a menu, which leads to a screen or a dialog. */
export function LinkRow({ label, onPress, icon, value, danger }: Props) {
  return (
    <Touchable onPress={() => onPress()} style={layout.control}>
      {icon && <Icon name={icon} color={danger ? 'error' : 'primary'} />}
      <Text color={danger ? 'error' : 'text'} style={layout.fill}>
        {label}
      </Text>
      {value !== undefined && <Text color="muted">{value}</Text>}
      <Icon name="chevron-forward-outline" size={16} color="muted" />
    </Touchable>
  );
}
