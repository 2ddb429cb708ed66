import dayjs from 'dayjs';
import 'dayjs/locale/de';
import 'dayjs/locale/es';
import 'dayjs/locale/fr';
import 'dayjs/locale/it';
import 'dayjs/locale/nl';
import 'dayjs/locale/ru';
import relativeTime from 'dayjs/plugin/relativeTime';
import type { Locale } from '../domain/locale';

dayjs.extend(relativeTime);

/** Epoch milliseconds or a calendar date. dayjs reads the latter as local midnight. */
type DateValue = number | string;

function createFormatters(locale: Locale) {
  const languageTag = locale === 'en' ? 'en-GB' : locale;

  function createNumberFormatter(options: Intl.NumberFormatOptions) {
    const formatter = new Intl.NumberFormat(languageTag, options);
    return (value: number) => formatter.format(value);
  }

  function createDateFormatter(options: Intl.DateTimeFormatOptions) {
    const formatter = new Intl.DateTimeFormat(languageTag, { ...options, timeZone: 'UTC' });
    // A formatter keeps the time zone it was created in. Shifting the value follows a travelling phone.
    return (value: DateValue) =>
      formatter.format(dayjs(value).add(dayjs(value).utcOffset(), 'minute').toDate());
  }

  const meterSymbol = locale === 'ru' ? 'м' : 'm';
  const euroOptions = { style: 'currency', currency: 'EUR' } as const;
  const formatNumber = createNumberFormatter({ maximumFractionDigits: 2 });
  const formatExactPrice = createNumberFormatter(euroOptions);
  const formatWholePrice = createNumberFormatter({
    ...euroOptions,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });
  const formatDayAndMonth = createDateFormatter({ day: 'numeric', month: 'short' });
  const formatDayMonthAndYear = createDateFormatter({
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });

  return {
    locale,
    meterSymbol,
    formatNumber,
    /** No grouping and no rounding, for the text of a number field. */
    formatEditableNumber: createNumberFormatter({ useGrouping: false, maximumFractionDigits: 6 }),
    /** Always with cents: `€115,290.00`. */
    formatExactPrice,
    /** With cents only when it has some: `€250,000`. */
    formatPrice: (value: number) =>
      Number.isInteger(value) ? formatWholePrice(value) : formatExactPrice(value),
    formatLength: (meters: number) => `${formatNumber(meters)}\u00A0${meterSymbol}`,
    /** `15 March 2027` */
    formatDate: createDateFormatter({ day: 'numeric', month: 'long', year: 'numeric' }),
    /** `15 Mar`, with the year unless it is the current one. */
    formatShortDate: (value: DateValue) =>
      dayjs().isSame(value, 'year') ? formatDayAndMonth(value) : formatDayMonthAndYear(value),
    /** `Monday 15 March` */
    formatWeekdayAndDate: createDateFormatter({ weekday: 'long', day: 'numeric', month: 'long' }),
    formatWeekday: createDateFormatter({ weekday: 'long' }),
    formatTime: createDateFormatter({ hour: '2-digit', minute: '2-digit' }),
    /** `2 hours ago`. A time ahead of this phone's clock reads as now. */
    formatTimeAgo: (time: number) => dayjs(Math.min(time, Date.now())).locale(locale).fromNow(),
  };
}

export type Formatters = ReturnType<typeof createFormatters>;

const formattersByLocale = new Map<Locale, Formatters>();

export function getFormatters(locale: Locale): Formatters {
  const formatters = formattersByLocale.get(locale) ?? createFormatters(locale);
  formattersByLocale.set(locale, formatters);
  return formatters;
}
