import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { makeStyles } from '@rneui/themed';
import { useContext, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import { layout } from '../styles';
import { spacing } from '../theme';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader, type HeaderProps } from './ScreenHeader';
import { usePullToRefresh } from './usePullToRefresh';

interface Props extends HeaderProps {
  /** Stays under the heading while the content scrolls: a search field, a period switch. */
  toolbar?: ReactNode;
  /** The main action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False when the child is a list, which scrolls by itself. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  onRefresh?(): unknown;
  children: ReactNode;
}

const aboveTabBar: Edge[] = ['top', 'left', 'right'];

export function Screen({
  toolbar,
  footer,
  scroll = true,
  scrollRef,
  onRefresh,
  children,
  ...header
}: Props) {
  const styles = useStyles();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const refreshControl = usePullToRefresh(onRefresh);
  return (
    <SafeAreaView
      edges={hasTabBar ? aboveTabBar : undefined}
      style={layout.fill}
    >
      {/* Android draws edge to edge, so like iOS it leaves making room to the app. */}
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <OfflineBanner />
        <ScreenHeader {...header} />
        {toolbar ? (
          <View style={[layout.gutter, styles.toolbar]}>{toolbar}</View>
        ) : null}
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={layout.page}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={layout.fill}>{children}</View>
        )}
        {footer ? (
          <View style={[layout.gutter, styles.footer]}>{footer}</View>
        ) : null}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  toolbar: { gap: spacing.sm, paddingBottom: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
