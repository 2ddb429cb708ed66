import type { TFunction } from 'i18next';
import type { Locale } from '../../../src/domain/locale';
import { createI18n } from '../../../src/i18n/createI18n';
import { getFormatters, type Formatters } from '../../../src/i18n/formatters';

export interface Language {
  t: TFunction;
  formatters: Formatters;
}

const i18n = createI18n('en');

export function getLanguage(locale: Locale): Language {
  return { t: i18n.getFixedT(locale), formatters: getFormatters(locale) };
}
