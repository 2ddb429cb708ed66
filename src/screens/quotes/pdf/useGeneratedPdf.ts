import { useState } from 'react';
import { useIsOnline } from '../../../context/AdaptersContext';
import { useSession } from '../../../context/SessionContext';
import type { CollectionName } from '../../../domain/cachedCollections';
import { useSyncStatus } from '../../../hooks/useRecords';
import { useFetch, type RemoteData } from '../../../hooks/useRemoteData';
import type { LocalPdf } from '../../../services/pdfs';

/**
 * The server prints its own copy of a record, so `fetchPdf` runs only once the record's queued
 * edits have reached it. A later edit, such as marking a quote sent, keeps the PDF.
 * Memoize `fetchPdf`.
 */
export function useGeneratedPdf(
  collection: CollectionName,
  id: string,
  fetchPdf: () => Promise<LocalPdf>,
): RemoteData<LocalPdf> {
  const { sync } = useSession();
  const isOnline = useIsOnline();
  const syncStatus = useSyncStatus(collection, id);
  const [hasSynced, setHasSynced] = useState(false);
  if (!hasSynced && syncStatus === 'synced') setHasSynced(true);
  const pdf = useFetch(hasSynced ? fetchPdf : null);

  const isSyncFailed = !hasSynced && isOnline && syncStatus === 'failed';
  return isSyncFailed ? { status: 'error', reload: () => sync.retryFailedMutations() } : pdf;
}
