import i18n from 'i18next';
import { initReactI18next } from 'react-i18next';
import { languages, type Language } from '@chulgo/domain';
import en from './en';
import ko from './ko';

// Hermes has no Intl.PluralRules, and i18next then counts as English does in
// every language. So a Korean plural has a `_one` key too.
void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, ko: { translation: ko } },
  lng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

export { i18n };

/** The first of the device's languages that the app speaks. */
export function languageFor(tags: string[]): Language {
  return (
    tags
      .map(tag => languages.find(code => code === tag.split(/[-_]/)[0]))
      .find(Boolean) ?? 'en'
  );
}
