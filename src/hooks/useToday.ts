import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { toCalendarDate } from '../domain/calendarDate';

const POLL_INTERVAL_MS = 60_000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** The phone's calendar date. It changes at midnight and when the app returns on a later day. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, () => toCalendarDate(Date.now()));
}
