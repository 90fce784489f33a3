import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import { makeStyles } from '../components/makeStyles';
import { TabButton, type Tab } from './TabButton';

interface Props extends BottomTabBarProps {
  /** By route name. */
  tabs: Record<string, Tab>;
}

const edges: Edge[] = ['bottom', 'left', 'right'];

/** React Navigation's own bar draws its tabs again whenever a screen opens. Here only a tab that changed is drawn. */
export function TabBar({ tabs, state, navigation }: Props) {
  const styles = useStyles();
  return (
    <SafeAreaView edges={edges} style={styles.bar}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const tab = tabs[name];
          return (
            tab && (
              <TabButton
                key={key}
                {...tab}
                navigation={navigation}
                routeKey={key}
                routeName={name}
                focused={index === state.index}
              />
            )
          );
        })}
      </View>
    </SafeAreaView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tabs: { height: 69, flexDirection: 'row' },
}));
