import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactNode, type RefObject } from 'react';
import { KeyboardAvoidingView, View, type ScrollView } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import { layout } from '../styles';
import { spacing } from '../theme';
import { Deferred } from './Deferred';
import { FetchFailure } from './FetchFailure';
import { FormScroll } from './FormScroll';
import { makeStyles } from './makeStyles';
import { OfflineBanner } from './OfflineBanner';
import type { Query } from './QueryState';
import { ScreenHeader, type HeaderProps } from './ScreenHeader';
import { Text } from './Text';
import { usePullToRefresh } from './usePullToRefresh';

interface Props extends HeaderProps {
  /** The quiet line under the heading. */
  subtitle?: string;
  /** Stays under the heading while the content scrolls: a search field, a period switch. */
  toolbar?: ReactNode;
  /** The main action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False when the child is a list, which scrolls by itself. */
  scroll?: boolean;
  scrollRef?: RefObject<ScrollView | null>;
  /** What the screen shows. A pull fetches it again, and a failure to do so is told. */
  query?: Query;
  children: ReactNode;
}

const aboveTabBar: Edge[] = ['top', 'left', 'right'];

export function Screen({
  subtitle,
  toolbar,
  footer,
  scroll = true,
  scrollRef,
  query,
  children,
  ...header
}: Props) {
  const styles = useStyles();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const refreshControl = usePullToRefresh(query?.refetch);
  const [scrolled, setScrolled] = useState(false);
  const line = subtitle ? (
    <Text
      variant="caption"
      color="muted"
      maxFontSizeMultiplier={1.5}
      style={styles.line}
    >
      {subtitle}
    </Text>
  ) : null;
  // The quiet line scrolls away where it can, which leaves room for a keyboard or large text.
  const lineScrolls = scroll && !toolbar;
  return (
    <SafeAreaView
      edges={hasTabBar ? aboveTabBar : undefined}
      style={layout.fill}
    >
      {/* Android draws edge to edge, so like iOS it leaves making room to the app. */}
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <OfflineBanner />
        <ScreenHeader {...header} />
        <Deferred>
          {!lineScrolls && (
            <View style={[layout.gutter, styles.toolbar]}>
              {line}
              {toolbar}
            </View>
          )}
          <View style={[styles.edge, scrolled && styles.edgeShown]} />
          {scroll ? (
            <FormScroll
              ref={scrollRef}
              tabIndex={0}
              refreshControl={refreshControl}
              contentContainerStyle={[layout.page, !subtitle && styles.noLine]}
              onScroll={({ nativeEvent }) =>
                setScrolled(nativeEvent.contentOffset.y > 0)
              }
            >
              {lineScrolls && line}
              {query?.currentData ? <FetchFailure query={query} /> : null}
              {children}
            </FormScroll>
          ) : (
            <View style={layout.fill}>{children}</View>
          )}
          {footer ? (
            <View style={[layout.gutter, styles.footer]}>{footer}</View>
          ) : null}
        </Deferred>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  edge: { height: 1 },
  edgeShown: { backgroundColor: colors.divider },
  line: { marginBottom: spacing.xs },
  noLine: { paddingTop: spacing.sm },
  toolbar: { gap: spacing.sm, paddingBottom: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
