import { useCallback, useEffect, useState } from 'react';
import { useIsOnline } from '../context/AdaptersContext';
import { logError } from '../services/errors';

type RemoteState<Data> =
  | { status: 'loading' }
  | { status: 'error' }
  | { status: 'offline' }
  | { status: 'loaded'; data: Data };

/** Server data that is not cached on the phone. */
export type RemoteData<Data> = RemoteState<Data> & { reload: () => void };

type Subscribe<Data> = (
  onData: (data: Data) => void,
  onError: (error: unknown) => void,
) => () => void;

/** Subscribes while online and keeps the last data while offline. Memoize `subscribe`. */
export function useSubscription<Data>(subscribe: Subscribe<Data>): RemoteData<Data> {
  const isOnline = useIsOnline();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<{ source: Subscribe<Data>; state: RemoteState<Data> }>();

  useEffect(() => {
    if (!isOnline) return;
    return subscribe(
      data => setResult({ source: subscribe, state: { status: 'loaded', data } }),
      error => {
        logError('Loading remote data', error);
        setResult({ source: subscribe, state: { status: 'error' } });
      },
    );
  }, [subscribe, isOnline, attemptCount]);

  const reload = useCallback(() => {
    setResult(current => (current?.state.status === 'loaded' ? current : undefined));
    setAttemptCount(count => count + 1);
  }, []);

  const state: RemoteState<Data> =
    result?.source === subscribe ? result.state : { status: 'loading' };
  return isOnline || state.status === 'loaded'
    ? { ...state, reload }
    : { status: 'offline', reload };
}

/**
 * Fetches on mount, on reconnect and on `reload`. Memoize `fetchData`, or pass null to remain in
 * the loading state. A request starts once `fetchData` has been unchanged for `debounceMs`.
 */
export function useFetch<Data>(
  fetchData: (() => Promise<Data>) | null,
  debounceMs = 0,
): RemoteData<Data> {
  const subscribe = useCallback<Subscribe<Data>>(
    (onData, onError) => {
      let isCancelled = false;
      const timer = setTimeout(() => {
        fetchData?.().then(
          data => isCancelled || onData(data),
          error => isCancelled || onError(error),
        );
      }, debounceMs);
      return () => {
        isCancelled = true;
        clearTimeout(timer);
      };
    },
    [fetchData, debounceMs],
  );
  return useSubscription(subscribe);
}
