import { addDays } from '../../../../src/domain/calendarDate';
import { calendarDateInput } from '../../../../src/domain/fields';
import { LOCALES } from '../../../../src/domain/locale';
import { createVocabulary } from './vocabulary';

export type DateOrder = 'dayFirst' | 'monthFirst';

const TIME_PATTERN = /[T ]\d{1,2}:\d\d.*$/;
/** A spreadsheet saves an unformatted date as a count of days. These are the years 2009 to 2064. */
const SERIAL_PATTERN = /^[45]\d{4}$/;
const SERIAL_EPOCH = '1899-12-30';
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/;
const YEAR_LAST_PATTERN = /^(\d{1,2})([-/.])(\d{1,2})\2(\d{4}|\d\d)$/;
const ZONED_TIME_PATTERN = /^\d{4}-\d\d-\d\d[T ][\d:.]{5,} ?(Z|UTC|[+-]\d\d:?\d\d)$/;

function listMonthNames(monthIndex: number): string {
  return LOCALES.flatMap(locale =>
    (['long', 'short'] as const).map(
      month =>
        new Intl.DateTimeFormat(locale, { day: 'numeric', month })
          .formatToParts(new Date(2000, monthIndex, 15))
          .find(part => part.type === 'month')?.value,
    ),
  ).join();
}

const parseMonth = createVocabulary<string>(
  Object.fromEntries(Array.from({ length: 12 }, (_, index) => [index + 1, listMonthNames(index)])),
);

function buildDate(year = '', month = '', day = ''): string | null {
  const date = `${year.length === 2 ? `20${year}` : year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return calendarDateInput.safeParse(date).data ?? null;
}

/** Returns `YYYY-MM-DD` or null. `order` applies to `01/02/2027`; a dotted date is day first. */
export function parseDate(text: string, order: DateOrder): string | null {
  if (SERIAL_PATTERN.test(text)) return addDays(SERIAL_EPOCH, Number(text));
  const dateText = text.replace(TIME_PATTERN, '');
  const yearFirst = YEAR_FIRST_PATTERN.exec(dateText);
  if (yearFirst) return buildDate(yearFirst[1], yearFirst[2], yearFirst[3]);

  const [, first, separator, second, year] = YEAR_LAST_PATTERN.exec(dateText) ?? [];
  if (year) {
    return order === 'dayFirst' || separator === '.'
      ? buildDate(year, second, first)
      : buildDate(year, first, second);
  }

  const month = dateText
    .match(/\p{L}+/gu)
    ?.map(parseMonth)
    .find(Boolean);
  const numbers = dateText.match(/\d+/g) ?? [];
  return month && numbers.length === 2 ? buildDate(numbers[1], month, numbers[0]) : null;
}

/** Returns epoch milliseconds for an ISO 8601 time that names its zone, and null for other text. */
export function parseZonedTime(text: string): number | null {
  const time = ZONED_TIME_PATTERN.test(text) ? Date.parse(text) : NaN;
  return Number.isNaN(time) ? null : time;
}

/** Returns the order that a file's dates prove, as `31/12/2027` does, or null. */
export function findDateOrder(texts: string[]): DateOrder | null {
  const isDayFirst = texts.some(
    text => parseDate(text, 'dayFirst') && !parseDate(text, 'monthFirst'),
  );
  const isMonthFirst = texts.some(
    text => parseDate(text, 'monthFirst') && !parseDate(text, 'dayFirst'),
  );
  if (isDayFirst === isMonthFirst) return null;
  return isDayFirst ? 'dayFirst' : 'monthFirst';
}
