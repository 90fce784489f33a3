import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { ThemeProvider } from '@rneui/themed';
import { useEffect, useLayoutEffect, useState } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ConfirmProvider } from './components/confirm';
import { ErrorBoundary } from './components/ErrorBoundary';
import { makeStyles } from './components/makeStyles';
import { ToastHost } from './components/toast';
import { DeviceContext, type Device } from './device';
import { i18n } from './i18n';
import { Navigation } from './navigation/Navigation';
import { createStore } from './store';
import { useAppSelector } from './store/hooks';
import { selectLanguage } from './store/preferences';
import { themes } from './theme';

export default function App({ device }: { device: Device }) {
  const [store, setStore] = useState(() => createStore(device));
  useEffect(() => store.start(), [store]);
  // As after a cold start, since what broke a screen may still be in memory.
  const restart = () => setStore(createStore(device));
  const isDark = useColorScheme() === 'dark';
  return (
    <DeviceContext value={device}>
      <Provider store={store}>
        <ThemeProvider theme={isDark ? themes.dark : themes.light}>
          <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
          <Layers onRecover={restart} />
        </ThemeProvider>
      </Provider>
    </DeviceContext>
  );
}

/** The screens, with sheets, dialogs and toasts over them. */
function Layers({ onRecover }: { onRecover(): void }) {
  const styles = useStyles();
  const language = useAppSelector(selectLanguage);
  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ErrorBoundary onRecover={onRecover}>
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
