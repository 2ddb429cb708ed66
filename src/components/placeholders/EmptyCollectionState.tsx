import type { ComponentProps } from 'react';
import type { CollectionName } from '../../domain/cachedCollections';
import { useIsLoaded } from '../../hooks/useRecords';
import { CacheLoadState } from '../sync/CacheLoadState';
import { EmptyState } from '../ui';

/** Fills a list with no cached record. It reports "empty" only after the first load. */
export function EmptyCollectionState({
  collection,
  ...emptyStateProps
}: ComponentProps<typeof EmptyState> & { collection: CollectionName }) {
  return useIsLoaded(collection) ? <EmptyState {...emptyStateProps} /> : <CacheLoadState />;
}
