import { useIsOnline } from '../../context/AdaptersContext';
import { useSession } from '../../context/SessionContext';
import { useObservable } from '../../hooks/useObservable';
import { LoadState, SectionLoadState } from '../ui';

function useCacheLoadStatus() {
  const { sync } = useSession();
  const isOnline = useIsOnline();
  const onlineStatus = useObservable(sync.connectionStatus) === 'error' ? 'error' : 'loading';
  return { status: isOnline ? onlineStatus : 'offline', onRetry: () => sync.reconnect() } as const;
}

/** Fills a screen whose collection has not had its first load on this phone. */
export function CacheLoadState() {
  return <LoadState {...useCacheLoadStatus()} />;
}

/** Fills one section whose collection has not had its first load on this phone. */
export function CacheSectionLoadState() {
  return <SectionLoadState {...useCacheLoadStatus()} />;
}
