import { useEffect, useState } from 'react';

const UPDATE_INTERVAL_MS = 60_000;

/** Epoch milliseconds, updated once a minute. */
export function useCurrentTime(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
