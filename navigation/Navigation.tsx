import {
  createStaticNavigation,
  DefaultTheme,
  type Theme,
} from '@react-navigation/native';
import { useTheme } from '@rneui/themed';
import { useMemo } from 'react';
import { useAppSelector } from '../store/hooks';
import { selectRestored } from '../store/session';
import { RootStack } from './RootStack';

const StaticNavigation = createStaticNavigation(RootStack);
const keepPageTitle = { enabled: false };

export function Navigation() {
  const { colors, mode } = useTheme().theme;
  const restored = useAppSelector(selectRestored);
  const theme = useMemo<Theme>(
    () => ({
      dark: mode === 'dark',
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.divider,
        notification: colors.primary,
      },
    }),
    [colors, mode],
  );
  // Until the stored session is read, any screen might be the wrong one.
  return restored ? (
    <StaticNavigation theme={theme} documentTitle={keepPageTitle} />
  ) : null;
}
