// Hermes has no Intl.PluralRules, and i18next would silently apply English rules.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import { LOCALES, type Locale } from '../domain/locale';
import type { Catalog } from './Catalog';
import { catalogs } from './catalogs';

type Catalogs = typeof catalogs;
export type TranslationKey = {
  [Area in keyof Catalogs]: `${Area}.${keyof Catalogs[Area] & string}`;
}[keyof Catalogs];

declare module 'i18next' {
  interface CustomTypeOptions {
    keySeparator: false;
    resources: { translation: Record<TranslationKey, string> };
  }
}

function createTranslation(locale: Locale): Record<string, string> {
  const translation: Record<string, string> = {};
  for (const [area, catalog] of Object.entries<Catalog>(catalogs)) {
    for (const [key, message] of Object.entries(catalog)) {
      const text = message[locale];
      if (typeof text === 'string') {
        translation[`${area}.${key}`] = text;
      } else {
        for (const [category, form] of Object.entries({ many: text.other, ...text })) {
          translation[`${area}.${key}_${category}`] = form;
        }
      }
    }
  }
  return translation;
}

export function createI18n(locale: Locale): i18n {
  const instance = createInstance();
  void instance.init({
    lng: locale,
    fallbackLng: 'en',
    resources: Object.fromEntries(
      LOCALES.map(language => [language, { translation: createTranslation(language) }]),
    ),
    initAsync: false,
    keySeparator: false,
    // React Native renders strings as text, so HTML escaping would corrupt names.
    interpolation: { escapeValue: false },
  });
  return instance;
}
