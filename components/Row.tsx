import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../styles';
import type { ColorName } from '../theme';
import { Text } from './Text';

interface Props {
  label: string;
  /** Text, or an element such as a badge or a countdown. */
  value: ReactNode;
  /** Sets the value in tabular figures. */
  figure?: boolean;
  color?: ColorName;
}

/** Gives a long email address a place to wrap other than mid-word. */
const wrapBeforeAt = (text: string) => text.replace('@', '\u200B@');

export function Row({ label, value, figure, color }: Props) {
  return (
    <View accessible style={[layout.spread, styles.row]}>
      <Text color="muted" style={layout.shrink}>
        {label}
      </Text>
      {typeof value === 'object' ? (
        value
      ) : (
        <Text
          variant={figure ? 'figure' : 'strong'}
          color={color}
          style={styles.value}
        >
          {typeof value === 'string' ? wrapBeforeAt(value) : value}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 2 },
  value: { flexGrow: 1, flexShrink: 1, minWidth: 0, textAlign: 'right' },
});
