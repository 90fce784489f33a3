import { createRoot } from 'react-dom/client';
import { TextInput } from 'react-native';
import App from '../../App';
import type { Device } from '../../device';
import { acceptChartProps } from './chartProps';
import { connectivity } from './connectivity';
import { controls, setControls } from './controls';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { registerFonts } from './fonts';
import { reportFontScale } from './fontScale';
import { apiUrl } from './identity';
import { otherApps } from './otherApps';
import { photos } from './photos';
import { createPushGateway } from './pushGateway';
import { remote } from './remote';
import { secrets, storage } from './storage';

const device: Device = {
  apiUrl,
  languages: () =>
    controls.value.language
      ? [controls.value.language]
      : [...navigator.languages],
  randomUuid: () => crypto.randomUUID(),
  storage,
  secrets,
  connectivity,
  photos,
  files,
  otherApps,
  createPushGateway,
  DatePicker,
  // The sheet's own input throws on blur in a browser, which has no keyboard to avoid.
  SheetTextInput: TextInput,
};

window.phone = remote;
registerFonts();
acceptChartProps();
reportFontScale();
// The network forgets this phone's controls when the dev server restarts.
await setControls({});

const screen = document.getElementById('app');
if (screen) {
  createRoot(screen).render(<App device={device} />);
}
