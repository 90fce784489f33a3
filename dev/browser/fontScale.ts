import { Dimensions, type ScaledSize } from 'react-native';

function addFontScale({ window }: { window: ScaledSize }) {
  const percent = getComputedStyle(
    document.getElementById('app') ?? document.body,
  ).getPropertyValue('text-size-adjust');
  window.fontScale = parseFloat(percent) / 100 || 1;
}

/** A browser's `fontScale` is always 1. This reports the page's `text-size-adjust` instead, as a phone reports its text size. */
export function reportFontScale(): void {
  addFontScale({ window: Dimensions.get('window') });
  Dimensions.addEventListener('change', addFontScale);
}
