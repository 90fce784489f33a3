import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { phoneDevice } from './phone';
import { listenForTaps } from './phone/notificationTaps';

// Android can start the bundle just to report a tap, with no screen mounted.
listenForTaps();

function Chulgo() {
  return <App device={phoneDevice} />;
}

AppRegistry.registerComponent(appName, () => Chulgo);
