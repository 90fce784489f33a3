import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import { useTheme } from '@rneui/themed';
import type { ColorName } from '../theme';

export type IconName = IoniconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Always decoration: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'primary' }: Props) {
  const { theme } = useTheme();
  return (
    <Ionicons aria-hidden name={name} size={size} color={theme.colors[color]} />
  );
}
