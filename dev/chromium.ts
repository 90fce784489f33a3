import { accessSync, constants } from 'node:fs';
import { delimiter, join } from 'node:path';

const names = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

function canRun(path: string) {
  try {
    accessSync(path, constants.X_OK);
    return true;
  } catch {
    return false;
  }
}

export function findChromium({ CHROMIUM_PATH, PATH = '' } = process.env) {
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : names.flatMap(name =>
        PATH.split(delimiter).map(folder => join(folder, name)),
      );
  return candidates.find(canRun);
}

// This list replaces Playwright's, so it also names what would call out or disturb a page.
const unwantedFeatures = [
  // Each new window would otherwise spend a second drawing an address bar that nobody sees.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
  'AimEnabled',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export const chromiumArgs = [
  '--disable-gpu',
  `--disable-features=${unwantedFeatures}`,
];
