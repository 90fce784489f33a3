import { StyleSheet } from 'react-native';
import { spacing, touchTarget } from './theme';

/** Layout that any screen may use. What needs a colour goes in a `makeStyles` beside its component. */
export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1, minWidth: 0 },
  tight: { gap: spacing.xs },
  stack: { gap: spacing.md },
  form: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  /** Pushes two things apart, and drops the second below when large text leaves no room. */
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  /** A row that is tapped as a whole. */
  control: {
    minHeight: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  /** Buttons side by side, each with `buttonShare`. They stack when they don't fit. */
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  buttonShare: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
  /** A card that holds only rows to tap. */
  menu: { gap: spacing.xs, paddingVertical: spacing.sm },
  centered: { alignItems: 'center', justifyContent: 'center' },
  centeredText: { textAlign: 'center' },
  gutter: { paddingHorizontal: spacing.lg },
  /** The content of whatever scrolls the length of a screen. */
  page: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
  },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
