import Big from 'big.js';
import { parseDecimal } from '../../../../src/domain/decimal';
import { createVocabulary, splitHeaderWords } from './vocabulary';

/** What a column's header, or the row's currency cell, says about its amounts. */
export interface PriceFormat {
  currency: string;
  multiplier: number;
}

/** The ISO 4217 code for "no currency", given to an unknown one. It never has a rate. */
export const UNKNOWN_CURRENCY = 'XXX';

// The Albanian lek is excluded, because "all" is a common word in headers.
const CURRENCY_CODES = new Set(Intl.supportedValuesOf('currency').filter(code => code !== 'ALL'));
const CURRENCIES_BY_SYMBOL = new Map(
  Object.entries({
    '€': 'EUR',
    $: 'USD',
    US$: 'USD',
    A$: 'AUD',
    AU$: 'AUD',
    C$: 'CAD',
    CA$: 'CAD',
    NZ$: 'NZD',
    HK$: 'HKD',
    S$: 'SGD',
    R$: 'BRL',
    '£': 'GBP',
    'GB£': 'GBP',
    '₽': 'RUB',
    '₺': 'TRY',
    '¥': 'JPY',
  }),
);
const DOLLAR_CURRENCIES = ['AUD', 'CAD', 'NZD', 'HKD', 'SGD', 'MXN'];

const parseCurrencyName = createVocabulary({
  EUR: 'euro, euros, евро',
  USD: 'dollar, dollars, US dollar, US dollars, dollari, dólares, долл, долларов',
  GBP: 'pound, pounds, sterling, sterline, Pfund',
  CHF: 'Fr, SFr, Franken, franchi, francs',
  RUB: 'RUR, рублей, рубли',
  PLN: 'zł',
  [UNKNOWN_CURRENCY]: 'kr',
});

const MULTIPLIERS = { thousand: 1_000, million: 1_000_000 };
const parseMultiplier = createVocabulary({
  thousand:
    'k, 000, 1000, thousands, mila, migliaia, milliers, Tsd, Tausend, TEUR, kEUR, miles, тыс',
  million: 'm, mln, Mio, millions, milioni, Millionen, millones, miljoen',
});

/** Reads a currency's code, symbol or name as its ISO 4217 code. */
export function parseCurrency(text: string): string | null {
  const code = text.toUpperCase();
  if (CURRENCY_CODES.has(code)) return code;
  if (/\p{Sc}/u.test(text)) return CURRENCIES_BY_SYMBOL.get(code) ?? UNKNOWN_CURRENCY;
  return parseCurrencyName(text);
}

export function isPriceQualifier(word: string): boolean {
  return parseCurrency(word) !== null || parseMultiplier(word) !== null;
}

function splitPriceWords(text: string): string[] {
  // French writes the country after the symbol: $US, £GB.
  const normalizedText = text.replace(/([$£])(US|AU|CA|NZ|HK|GB)\b/g, '$2$1');
  return normalizedText.match(/\b(?:US|AU?|CA?|NZ|HK|S|R|GB)[$£]|\p{Sc}|\p{L}+/giu) ?? [];
}

/** Several currencies write `$`, so a code beside it, or the column's currency, decides. */
function findCurrency(words: string[], columnCurrency: string): string {
  const currencies = new Set(
    words.filter(word => word !== '$').flatMap(word => parseCurrency(word) ?? []),
  );
  if (currencies.size > 1) return UNKNOWN_CURRENCY;
  const [currency] = currencies;
  if (currency === UNKNOWN_CURRENCY && columnCurrency !== 'EUR') return columnCurrency;
  if (currency) return currency;
  return words.includes('$') && !DOLLAR_CURRENCIES.includes(columnCurrency)
    ? 'USD'
    : columnCurrency;
}

/** Reads a header such as `Price (USD)` or `Prezzo k€`. */
export function findHeaderPriceFormat(header: string): PriceFormat {
  const words = [...splitPriceWords(header), ...splitHeaderWords(header)];
  const multiplier = words.map(parseMultiplier).find(Boolean);
  return {
    currency: findCurrency(words, 'EUR'),
    multiplier: multiplier ? MULTIPLIERS[multiplier] : 1,
  };
}

/** The optional dash is the "no cents" mark of `399.000,-`. */
const PRICE_PATTERN =
  /^((?:\p{L}\.?|[\p{Sc}\s])*)([-−]?[\d.,'’\s]*\d)(?:[.,][-–—=]{1,2})?([\p{L}\p{Sc}\s.]*)$/u;
const NEGOTIABLE_PATTERN = /^(ono|obo|vb|vhb|tratt|trattabil[ei]|n[eé]go[tc]iable)$/i;

/** Returns null unless all of `text` is one amount, so a range or a remark is never misread. */
export function parsePrice(
  text: string,
  format: PriceFormat = { currency: 'EUR', multiplier: 1 },
): { amount: number; currency: string } | null {
  const [, prefix, amountText, suffix] = PRICE_PATTERN.exec(text) ?? [];
  if (!amountText) return null;
  const words = splitPriceWords(`${prefix} ${suffix}`).filter(
    word => !NEGOTIABLE_PATTERN.test(word),
  );
  if (!words.every(isPriceQualifier)) return null;

  const multiplierName = words.map(parseMultiplier).find(Boolean);
  const multiplier = multiplierName ? MULTIPLIERS[multiplierName] : format.multiplier;
  const amount = parseDecimal(amountText, multiplier === MULTIPLIERS.million ? 'small' : 'large');
  if (amount === null) return null;
  return {
    amount: Big(amount).times(multiplier).toNumber(),
    currency: findCurrency(words, format.currency),
  };
}
