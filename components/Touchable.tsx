import { Pressable, type PressableProps, type ViewProps } from 'react-native';
import { layout } from '../styles';

type Props = Omit<PressableProps, 'style'> & Pick<ViewProps, 'style'>;

/** A button of any shape, which dims while it is pressed. */
export function Touchable({ style, ...props }: Props) {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [style, pressed && layout.pressed]}
    />
  );
}
