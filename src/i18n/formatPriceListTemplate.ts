import type { i18n } from 'i18next';
import { resolveLocale } from '../domain/locale';
import { getCsvDelimiter } from './getCsvDelimiter';

/** Returns the price-list CSV layout, with one model and one option, in the user's language. */
export function formatPriceListTemplate({ t, language }: i18n, year: number): string {
  const rows = [
    [
      t('quotes.shipyard'),
      t('boats.field.model'),
      t('quotes.basePrice'),
      t('imports.field.currency'),
      t('quotes.validFrom'),
      t('quotes.validUntil'),
      t('imports.field.optionCode'),
      t('imports.field.optionLabel'),
      t('imports.field.optionPrice'),
    ],
    ['Example Yachts', '28 Open', 100_000, 'EUR', `${year}-01-01`, `${year}-12-31`, '', '', ''],
    ['Example Yachts', '28 Open', '', '', '', '', 'BT1', t('imports.templateOption'), 5_000],
  ];
  const delimiter = getCsvDelimiter(resolveLocale(language));
  // The byte order mark makes Excel read the file as UTF-8.
  return `\uFEFF${rows.map(cells => cells.join(delimiter)).join('\r\n')}`;
}
