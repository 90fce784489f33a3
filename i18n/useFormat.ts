import { useTranslation } from 'react-i18next';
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

export function useFormat(): Format {
  return formats[languageFor([useTranslation().i18n.language])];
}
