import { controls, setControls } from './controls';
import { countFiles } from './files';
import { handedOver } from './otherApps';
import { emitPush, pushes, tapPush } from './pushGateway';
import { storage } from './storage';

/** How the dev page and the tests work the phone from outside the app. */
export const remote = {
  controls: () => controls.value,
  setControls,
  pushes,
  emitPush,
  tapPush,
  handedOver: () => handedOver,
  countFiles,
  storage,
};

declare global {
  interface Window {
    phone?: typeof remote;
  }
}
