import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { CountBadge, shortCount } from '../components/CountBadge';
import { Icon, type IconName } from '../components/Icon';
import { makeStyles } from '../components/makeStyles';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { layout } from '../styles';
import { radius, spacing } from '../theme';

export interface Tab {
  title: string;
  icon: IconName;
  count?: number;
}

interface Props extends Tab, Pick<BottomTabBarProps, 'navigation'> {
  routeKey: string;
  routeName: string;
  focused: boolean;
}

// iOS has no trait for a tab, so React Navigation's own bar calls it a button there.
const role = Platform.OS === 'ios' ? 'button' : 'tab';

export const TabButton = memo(
  ({ title, icon, count, navigation, routeKey, routeName, focused }: Props) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const ink = focused ? 'primary' : 'muted';

    function open() {
      // The open tab's stack and list listen for this, and return to their tops.
      navigation.emit({
        type: 'tabPress',
        target: routeKey,
        canPreventDefault: true,
        data: { behavior: { scrollToTop: focused, popToTop: focused } },
      });
      if (!focused) {
        navigation.navigate(routeName);
      }
    }

    return (
      <Touchable
        role={role}
        aria-selected={focused}
        aria-label={
          count
            ? t('common.tabWithCount', { title, total: shortCount(count) })
            : title
        }
        accessibilityShowsLargeContentViewer
        accessibilityLargeContentTitle={title}
        onPress={open}
        style={[layout.fill, layout.centered, layout.tight]}
      >
        <View style={[layout.centered, styles.pill, focused && styles.focused]}>
          <Icon name={icon} size={22} color={ink} />
        </View>
        <Text
          variant="tag"
          color={ink}
          allowFontScaling={false}
          numberOfLines={1}
        >
          {title}
        </Text>
        <CountBadge count={count} style={styles.count} />
      </Touchable>
    );
  },
);

const useStyles = makeStyles(({ colors }) => ({
  pill: { width: 56, height: 30, borderRadius: radius.pill },
  focused: { backgroundColor: colors.primaryTint },
  count: { top: 6, left: '50%', marginLeft: spacing.sm },
}));
