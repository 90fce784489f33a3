import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { layout } from '../styles';
import { spacing } from '../theme';
import { useErrorView } from './firstError';
import { Text } from './Text';

interface Props extends Pick<ViewProps, 'style' | 'children'> {
  label?: string;
  hint?: string;
  /** Already in words. It takes the hint's place. */
  error?: string;
  counter?: ReactNode;
}

/** Puts a label above any control, and its hint or error below. */
export function Field({ label, hint, error, counter, style, children }: Props) {
  const note = error || hint;
  const ref = useErrorView(Boolean(error));
  return (
    <View ref={ref} style={[styles.field, style]}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {note || counter ? (
        <View style={styles.notes}>
          <Text
            variant="caption"
            color={error ? 'error' : 'muted'}
            role={error ? 'alert' : undefined}
            aria-live="polite"
            style={layout.fill}
          >
            {note}
          </Text>
          {counter}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  notes: { flexDirection: 'row', gap: spacing.sm },
});
