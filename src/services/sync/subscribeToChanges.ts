import { onSnapshot, type Query, type QueryDocumentSnapshot } from 'firebase/firestore';
import { CACHED_SCHEMAS, type CollectionName } from '../../domain/cachedCollections';
import type { WorkgroupRecord } from '../../domain/fields';
import { tombstoneSchema } from '../../domain/tombstone';
import { parseDocuments } from '../parseDocuments';
import type { CollectionCache } from './CollectionCache';
import type { SyncContext } from './commitMutation';
import { queryRecords, queryTombstones } from './syncQueries';

interface ChangeSubscription {
  name: CollectionName;
  cache: CollectionCache;
  /** Becomes the cache's cursor once both listeners have caught up. */
  nextCursor: number;
  onChange: () => void;
  /** Called once, when the cache holds everything up to `nextCursor`. */
  onCaughtUp: () => void;
  onError: (error: unknown) => void;
}

/** Feeds `cache` with the records and tombstones of one collection that are newer than its cursor. */
export function subscribeToChanges(
  context: SyncContext,
  { name, cache, nextCursor, onChange, onCaughtUp, onError }: ChangeSubscription,
): () => void {
  const unsyncedQueries = new Set<Query>();

  function applyRecords(documents: QueryDocumentSnapshot[]) {
    parseDocuments<WorkgroupRecord>(CACHED_SCHEMAS[name], documents).forEach(record =>
      cache.setRecord(record.id, record),
    );
  }

  function applyTombstones(documents: QueryDocumentSnapshot[]) {
    for (const { recordId, updatedAt } of parseDocuments(tombstoneSchema, documents)) {
      const record = cache.records.get(recordId);
      if (record && record.updatedAt <= updatedAt) cache.setRecord(recordId, undefined);
    }
  }

  function subscribeToQuery(query: Query, applyDocuments: typeof applyRecords) {
    unsyncedQueries.add(query);
    return onSnapshot(
      query,
      { includeMetadataChanges: true },
      snapshot => {
        // A pending serverTimestamp() also causes `removed` events, so only tombstones delete.
        const changes = snapshot.docChanges().filter(change => change.type !== 'removed');
        applyDocuments(changes.map(change => change.doc));
        if (changes.length > 0) onChange();
        if (
          !snapshot.metadata.fromCache &&
          unsyncedQueries.delete(query) &&
          unsyncedQueries.size === 0
        ) {
          cache.cursor = nextCursor;
          onCaughtUp();
        }
        void cache.persist();
      },
      onError,
    );
  }

  const cursor = cache.cursor ?? 0;
  const subscriptions = [
    subscribeToQuery(queryRecords(context, name, cursor), applyRecords),
    subscribeToQuery(queryTombstones(context, name, cursor), applyTombstones),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
