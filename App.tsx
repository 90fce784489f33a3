import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { makeStyles, ThemeProvider } from '@rneui/themed';
import { useEffect, useLayoutEffect, useState } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ConfirmProvider } from './components/confirm';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastHost } from './components/toast';
import { DeviceContext, type Device } from './device';
import { i18n } from './i18n';
import { Navigation } from './navigation/Navigation';
import { createStore } from './store';
import { useAppSelector } from './store/hooks';
import { selectLanguage } from './store/preferences';
import { themes } from './theme';

export default function App({ device }: { device: Device }) {
  const [store] = useState(() => createStore(device));
  useEffect(() => store.start(), [store]);
  const isDark = useColorScheme() === 'dark';
  return (
    <DeviceContext value={device}>
      <Provider store={store}>
        <ThemeProvider theme={isDark ? themes.dark : themes.light}>
          <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
          <Layers />
        </ThemeProvider>
      </Provider>
    </DeviceContext>
  );
}

/** The screens, with sheets, dialogs and toasts over them. */
function Layers() {
  const styles = useStyles();
  const language = useAppSelector(selectLanguage);
  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ErrorBoundary>
          <ConfirmProvider>
            <BottomSheetModalProvider>
              <Navigation />
            </BottomSheetModalProvider>
          </ConfirmProvider>
        </ErrorBoundary>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
