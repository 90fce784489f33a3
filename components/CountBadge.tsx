import { View, type ViewProps } from 'react-native';
import { radius, spacing } from '../theme';
import { makeStyles } from './makeStyles';
import { Text } from './Text';

export function shortCount(count: number): string {
  return count > 99 ? '99+' : String(count);
}

/** Sits on an icon's corner, where `style` puts it. Zero shows nothing. */
export function CountBadge({
  count = 0,
  style,
}: { count?: number } & Pick<ViewProps, 'style'>) {
  const styles = useStyles();
  return count > 0 ? (
    <View style={[styles.badge, style]}>
      <Text
        variant="tag"
        color="onPrimary"
        allowFontScaling={false}
        numberOfLines={1}
      >
        {shortCount(count)}
      </Text>
    </View>
  ) : null;
}

const useStyles = makeStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
