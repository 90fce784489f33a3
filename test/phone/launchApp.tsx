import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry, AppState } from 'react-native';
import { installPhoneGlobals } from './phoneGlobals';

// Animations run on a second, native runtime. These are the libraries' own doubles of it.
jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock'),
);
jest.mock('react-native-reanimated', () =>
  require('react-native-reanimated/mock'),
);

jest.useFakeTimers();
installPhoneGlobals();
AppState.currentState = 'active';

const register = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');
const [[, provideRoot]] = register.mock.calls;

/** Lets calls be answered and screens be drawn. */
export async function settle() {
  for (let turn = 0; turn < 5; turn += 1) {
    await act(() => jest.advanceTimersByTimeAsync(100));
  }
}

export async function launchApp() {
  const Root = provideRoot();
  render(<Root />);
  // Nothing is drawn until the native view has measured the screen.
  fireEvent(screen.UNSAFE_getByType('RNCSafeAreaProvider'), 'insetsChange', {
    nativeEvent: { insets: { top: 47, right: 0, bottom: 34, left: 0 } },
  });
  await settle();
}
