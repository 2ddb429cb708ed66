import { addDays, DAY_MS, toCalendarDate } from '../../src/domain/calendarDate';

export function getTimeDaysAgo(dayCount: number): number {
  return Math.round(Date.now() - dayCount * DAY_MS);
}

export function getDateInDays(dayCount: number): string {
  return addDays(toCalendarDate(Date.now()), dayCount);
}
