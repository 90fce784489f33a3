import { View } from 'react-native';
import { layout } from '../styles';
import { Text } from './Text';

/** The words of a row: a label, and a quiet line under it. */
export function RowText({ label, detail }: { label: string; detail?: string }) {
  return (
    <View style={layout.fill}>
      <Text>{label}</Text>
      {detail ? (
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}
