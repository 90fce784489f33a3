import { View } from 'react-native';
import { layout } from '../styles';
import { Text } from './Text';

/** Free text under its label, or nothing when there is none. */
export function Paragraph({ label, text }: { label: string; text: string }) {
  return text ? (
    <View style={layout.tight}>
      <Text color="muted">{label}</Text>
      <Text selectable>{text}</Text>
    </View>
  ) : null;
}
