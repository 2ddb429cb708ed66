import { useState, type ReactNode } from 'react';
import { useIsOnline } from '../../../context/AdaptersContext';
import { useSession } from '../../../context/SessionContext';
import type { CollectionName } from '../../../domain/cachedCollections';
import { useSyncStatus } from '../../../hooks/useRecords';
import { PdfLoadState } from './PdfLoadState';

interface SyncGateProps {
  collection: CollectionName;
  id: string;
  children: ReactNode;
}

/**
 * The server prints its own copy of a record, so `children` mount only once the record's queued
 * edits have reached it. A later edit, such as marking a quote sent, does not unmount them.
 */
export function SyncGate({ collection, id, children }: SyncGateProps) {
  const { sync } = useSession();
  const isOnline = useIsOnline();
  const syncStatus = useSyncStatus(collection, id);
  const [hasSynced, setHasSynced] = useState(false);
  if (hasSynced) return children;
  if (syncStatus === 'synced') setHasSynced(true);

  const onlineStatus = syncStatus === 'failed' ? 'error' : 'loading';
  return (
    <PdfLoadState
      status={isOnline ? onlineStatus : 'offline'}
      onRetry={() => sync.retryFailedMutations()}
    />
  );
}
