import type { OtherApps } from '../../device/otherApps';
import { showBanner } from './banners';
import { controls } from './controls';

const titles: Record<keyof OtherApps, string> = {
  call: 'Phone: calling',
  text: 'Messages: new message to',
  mail: 'Mail: new message to',
  share: 'Share sheet',
  openSettings: 'Settings opened',
};

/** What the app has handed to other apps since it started. */
export const handedOver: { to: keyof OtherApps; value: string }[] = [];

async function handOver(to: keyof OtherApps, value: string): Promise<void> {
  if (controls.value.noOtherApps) {
    throw new Error(`Nothing on this phone can take "${to}"`);
  }
  handedOver.push({ to, value });
  showBanner(titles[to], value);
}

export const otherApps: OtherApps = {
  call: phone => handOver('call', phone),
  text: phone => handOver('text', phone),
  mail: address => handOver('mail', address),
  share: message => handOver('share', message),
  openSettings: () => handOver('openSettings', ''),
};
