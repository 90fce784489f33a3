import { createContext, useContext, type ComponentType } from 'react';
import type { TextInputProps } from 'react-native';
import type { Connectivity } from './connectivity';
import type { DatePickerProps } from './datePicker';
import type { Files } from './files';
import type { OtherApps } from './otherApps';
import type { Photos } from './photos';
import type { CreatePushGateway } from './push';
import type { KeyValueStorage, Secrets } from './storage';

/** Everything the app asks of the machine that it runs on. An entry point hands it in. */
export interface Device {
  /** The API's address, with no trailing slash. */
  apiUrl: string;
  /** BCP 47 tags, the most preferred first. */
  languages(): string[];
  randomUuid(): string;
  storage: KeyValueStorage;
  secrets: Secrets;
  connectivity: Connectivity;
  photos: Photos;
  files: Files;
  otherApps: OtherApps;
  createPushGateway: CreatePushGateway;
  DatePicker: ComponentType<DatePickerProps>;
  /** The text input that keeps a bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps>;
}

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  const device = useContext(DeviceContext);
  if (!device) {
    throw new Error('useDevice needs a DeviceContext above it');
  }
  return device;
}
