import type { Locale } from '../domain/locale';

/** Spreadsheets in languages with a decimal comma split a CSV file at semicolons. */
export function getCsvDelimiter(locale: Locale): string {
  return locale === 'en' ? ',' : ';';
}
