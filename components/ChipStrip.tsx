import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { layout } from '../styles';
import { spacing } from '../theme';

/** One row of chips, which scrolls sideways from edge to edge of the screen. */
export function ChipStrip({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={[layout.row, layout.gutter]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexGrow: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
});
