import 'react-native-get-random-values';
import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { Platform } from 'react-native';
import { getLocales } from 'react-native-localize';
import { v4 as uuid } from 'uuid';
import type { Device } from '../device';
import { relayPush } from '../device/relayPush';
import { AndroidDatePicker } from './AndroidDatePicker';
import { apiUrl } from './apiUrl';
import { connectivity } from './connectivity';
import { files } from './files';
import { IosDatePicker } from './IosDatePicker';
import { notificationTray } from './notificationTray';
import { otherApps } from './otherApps';
import { photos } from './photos';
import { secrets } from './secrets';
import { storage } from './storage';

export const phoneDevice: Device = {
  apiUrl,
  languages: () => getLocales().map(locale => locale.languageTag),
  randomUuid: () => uuid(),
  storage,
  secrets,
  connectivity,
  photos,
  files,
  otherApps,
  createPushGateway: relayPush(notificationTray),
  DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
  SheetTextInput: BottomSheetTextInput,
};
