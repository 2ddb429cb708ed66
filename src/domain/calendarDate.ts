import dayjs from 'dayjs';

// A calendar date is a `YYYY-MM-DD` string. It names the same day in every time zone.

/** Returns the calendar date of `time` in the local time zone. */
export function toCalendarDate(time: Date | number): string {
  return dayjs(time).format('YYYY-MM-DD');
}

/** Returns local midnight. `new Date(calendarDate)` would return UTC midnight. */
export function toLocalDate(calendarDate: string): Date {
  return dayjs(calendarDate).toDate();
}

export function addDays(calendarDate: string, dayCount: number): string {
  return toCalendarDate(dayjs(calendarDate).add(dayCount, 'day').toDate());
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export const DAY_MS = 86_400_000;
