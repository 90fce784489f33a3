import { Linking, Share } from 'react-native';
import type { OtherApps } from '../device/otherApps';

async function open(scheme: 'tel' | 'sms' | 'mailto', recipient: string) {
  // Encoded, so that a `?` or `&` in an address can't add a header.
  const path = recipient.split('@').map(encodeURIComponent).join('@');
  // The iOS simulator answers `false` to a call where a phone would reject.
  if ((await Linking.openURL(`${scheme}:${path}`)) === false) {
    throw new Error(`No app opens ${scheme}: links`);
  }
}

export const otherApps: OtherApps = {
  call: phone => open('tel', phone),
  text: phone => open('sms', phone),
  mail: address => open('mailto', address),
  async share(message) {
    await Share.share({ message });
  },
  openSettings: () => Linking.openSettings(),
};
