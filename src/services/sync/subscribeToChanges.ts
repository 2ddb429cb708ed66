import { onSnapshot, type Query, type QueryDocumentSnapshot } from 'firebase/firestore';
import {
  CACHED_SCHEMAS,
  COLLECTION_NAMES,
  isCollectionName,
  type CollectionName,
} from '../../domain/cachedCollections';
import type { WorkgroupRecord } from '../../domain/fields';
import { tombstoneSchema } from '../../domain/tombstone';
import { parseDocuments } from '../parseDocuments';
import type { SyncContext } from './commitMutation';
import type { LocalStore } from './LocalStore';
import { queryRecords, queryTombstones } from './syncQueries';

interface ChangeSubscription {
  store: LocalStore;
  /** Becomes the cursor of every cache once all listeners have caught up. */
  nextCursor: number;
  /** Called once, when the store holds everything up to `nextCursor`. */
  onCaughtUp: () => void;
  onError: (error: unknown) => void;
}

function applyRecords(store: LocalStore, name: CollectionName, documents: QueryDocumentSnapshot[]) {
  const cache = store.getCache(name);
  parseDocuments<WorkgroupRecord>(CACHED_SCHEMAS[name], documents).forEach(record =>
    cache.setRecord(record.id, record),
  );
  store.invalidate([name]);
}

function applyTombstones(store: LocalStore, documents: QueryDocumentSnapshot[]) {
  const changedNames = new Set<CollectionName>();
  for (const { collection, recordId, updatedAt } of parseDocuments(tombstoneSchema, documents)) {
    if (!isCollectionName(collection)) continue;
    const cache = store.getCache(collection);
    const record = cache.records.get(recordId);
    if (!record || record.updatedAt > updatedAt) continue;
    cache.setRecord(recordId, undefined);
    changedNames.add(collection);
  }
  store.invalidate([...changedNames]);
}

/** Feeds `store` with the records and tombstones that are newer than its cursors. */
export function subscribeToChanges(
  context: SyncContext,
  { store, nextCursor, onCaughtUp, onError }: ChangeSubscription,
): () => void {
  const unsyncedQueries = new Set<Query>();
  const getCursor = (name: CollectionName) => store.getCache(name).cursor ?? 0;

  function subscribeToQuery(
    query: Query,
    applyDocuments: (documents: QueryDocumentSnapshot[]) => void,
  ) {
    unsyncedQueries.add(query);
    return onSnapshot(
      query,
      { includeMetadataChanges: true },
      snapshot => {
        // A pending serverTimestamp() also causes `removed` events, so only tombstones delete.
        const changes = snapshot.docChanges().filter(change => change.type !== 'removed');
        if (changes.length > 0) applyDocuments(changes.map(change => change.doc));
        const hasCaughtUp = !snapshot.metadata.fromCache && unsyncedQueries.delete(query);
        if (hasCaughtUp && unsyncedQueries.size === 0) {
          for (const name of COLLECTION_NAMES) store.getCache(name).cursor = nextCursor;
          onCaughtUp();
        }
        void store.persist();
      },
      onError,
    );
  }

  const oldestCursor = Math.min(...COLLECTION_NAMES.map(getCursor));
  const subscriptions = [
    ...COLLECTION_NAMES.map(name =>
      subscribeToQuery(queryRecords(context, name, getCursor(name)), documents =>
        applyRecords(store, name, documents),
      ),
    ),
    subscribeToQuery(queryTombstones(context, oldestCursor), documents =>
      applyTombstones(store, documents),
    ),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
