import { useSyncExternalStore } from 'react';
import {
  brandLabel,
  isFieldCode,
  regionLabel,
  type Language,
} from '@chulgo/domain';
import { i18n, languageFor } from '.';
import { numberFormats } from './numberFormats';
import { timeFormats } from './timeFormats';

function formatsIn(language: Language) {
  const t = i18n.getFixedT(language);
  const brand = (name: string) => brandLabel(name, language);
  return {
    language,
    ...numberFormats(t, language),
    ...timeFormats(t, language),
    brand,
    region: (name: string) => regionLabel(name, language),
    vehicle: (car: { brand: string; model: string }) =>
      `${brand(car.brand)} ${car.model}`,
    /** Words for a field's error code. */
    fieldError: (code: string | undefined) =>
      t(`errors.field.${isFieldCode(code) ? code : 'invalid'}`),
  };
}

export const formats = { en: formatsIn('en'), ko: formatsIn('ko') };

export type Format = (typeof formats)[Language];

function onLanguageChange(listener: () => void) {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

/** `useTranslation` would copy the i18next instance for each component that asks. */
export function useFormat(): Format {
  const tag = useSyncExternalStore(onLanguageChange, () => i18n.language);
  return formats[languageFor([tag])];
}
