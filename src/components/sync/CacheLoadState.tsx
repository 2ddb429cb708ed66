import { useIsOnline } from '../../context/AdaptersContext';
import { useSession } from '../../context/SessionContext';
import { useObservable } from '../../hooks/useObservable';
import { LoadState } from '../ui';

/** Fills a screen whose collection has not had its first load on this phone. */
export function CacheLoadState() {
  const { sync } = useSession();
  const isOnline = useIsOnline();
  const onlineStatus = useObservable(sync.connectionStatus) === 'error' ? 'error' : 'loading';
  return (
    <LoadState status={isOnline ? onlineStatus : 'offline'} onRetry={() => sync.reconnect()} />
  );
}
