import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CountBadge, shortCount } from '../components/CountBadge';
import { Icon, type IconName } from '../components/Icon';
import { makeStyles } from '../components/makeStyles';
import { Text } from '../components/Text';
import { layout } from '../styles';
import { radius, spacing } from '../theme';

const barHeight = 70;

interface Tab {
  title: string;
  icon: IconName;
  count?: number;
}

/** Turns a table of tabs, by route name, into a navigator's `screenOptions`. */
export function useTabOptions<Name extends string>(tabs: Record<Name, Tab>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();

  return ({ route }: { route: { name: Name } }): BottomTabNavigationOptions => {
    const { title, icon, count } = tabs[route.name];
    return {
      title,
      headerShown: false,
      tabBarStyle: [styles.bar, { height: barHeight + bottom }],
      tabBarAccessibilityLabel: count
        ? t('common.tabWithCount', { title, total: shortCount(count) })
        : title,
      tabBarLabelPosition: 'below-icon',
      tabBarLabel: ({ focused }) => (
        <>
          <Text
            variant="tag"
            color={focused ? 'primary' : 'muted'}
            allowFontScaling={false}
            numberOfLines={1}
            style={styles.label}
          >
            {title}
          </Text>
          <CountBadge count={count} style={styles.count} />
        </>
      ),
      tabBarIcon: ({ focused }) => (
        <View style={[layout.centered, styles.pill, focused && styles.focused]}>
          <Icon name={icon} size={22} color={focused ? 'primary' : 'muted'} />
        </View>
      ),
    };
  };
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { paddingTop: 6 },
  label: { maxWidth: '100%', marginTop: spacing.xs },
  pill: { width: 56, height: 30, borderRadius: radius.pill },
  focused: { backgroundColor: colors.primaryTint },
  count: { top: 0, left: '50%', marginLeft: spacing.sm },
}));
