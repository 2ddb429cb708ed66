import { AppState } from 'react-native';

export const CLOCK_INTERVAL_MS = 60_000;

/** Also calls `listener` when the app returns, because timers do not run in the background. */
export function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, CLOCK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}
