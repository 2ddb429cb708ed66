import { useSyncExternalStore } from 'react';
import { toCalendarDate } from '../domain/calendarDate';
import { subscribeToClock } from './subscribeToClock';

/** The phone's calendar date. It changes at midnight and when the app returns on a later day. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, () => toCalendarDate(Date.now()));
}
