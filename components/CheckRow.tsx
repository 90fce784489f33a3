import { layout } from '../styles';
import type { ColorName } from '../theme';
import { Icon } from './Icon';
import { RowText } from './RowText';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  detail?: string;
  checked: boolean;
  onChange(checked: boolean): void;
  /** The colour of the tick: `success` where it means done. */
  color?: ColorName;
  disabled?: boolean;
}

export function CheckRow({
  label,
  detail,
  checked,
  onChange,
  color = 'primary',
  disabled,
}: Props) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      aria-label={label}
      accessibilityHint={detail}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={layout.control}
    >
      <Icon
        name={checked ? 'checkbox' : 'square-outline'}
        size={24}
        color={checked && !disabled ? color : 'outline'}
      />
      <RowText label={label} detail={detail} />
    </Touchable>
  );
}
