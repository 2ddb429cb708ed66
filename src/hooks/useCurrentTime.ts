import { useSyncExternalStore } from 'react';
import { CLOCK_INTERVAL_MS, subscribeToClock } from './subscribeToClock';

/** Epoch milliseconds, rounded down to the minute. */
export function useCurrentTime(): number {
  return useSyncExternalStore(
    subscribeToClock,
    () => Math.floor(Date.now() / CLOCK_INTERVAL_MS) * CLOCK_INTERVAL_MS,
  );
}
