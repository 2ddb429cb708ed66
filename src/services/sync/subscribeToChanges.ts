import { onSnapshot, type Query, type QueryDocumentSnapshot } from 'firebase/firestore';
import { CACHED_SCHEMAS, type CollectionName } from '../../domain/cachedCollections';
import type { WorkgroupRecord } from '../../domain/fields';
import { SYNC_RETENTION_MS, tombstoneSchema } from '../../domain/tombstone';
import { parseDocuments } from '../parseDocuments';
import type { CollectionCache } from './CollectionCache';
import type { SyncContext } from './commitMutation';
import { fetchRecordPage, FULL_LOAD_PAGE_SIZE, queryRecords, queryTombstones } from './syncQueries';

// serverTimestamp() is request time, not commit time, so the cursor trails the server's clock.
export const CURSOR_OVERLAP_MS = 5_000;

interface ChangeSubscription {
  name: CollectionName;
  cache: CollectionCache;
  /** Read from the server before subscribing. */
  serverTime: number;
  onChange: () => void;
  /** Called once, when the cache holds everything up to `serverTime`. */
  onCaughtUp: () => void;
  onError: (error: unknown) => void;
}

/** Feeds `cache` with the records and tombstones of one collection that are newer than its cursor. */
export function subscribeToChanges(
  context: SyncContext,
  { name, cache, serverTime, onChange, onCaughtUp, onError }: ChangeSubscription,
): () => void {
  const nextCursor = serverTime - CURSOR_OVERLAP_MS;
  const unsyncedQueries = new Set<Query>();
  const subscriptions: (() => void)[] = [];
  let isCancelled = false;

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

  function subscribeFrom(cursor: number) {
    subscriptions.push(
      subscribeToQuery(queryRecords(context, name, cursor), applyRecords),
      subscribeToQuery(queryTombstones(context, name, cursor), applyTombstones),
    );
  }

  /** Loads in pages, because a listener would keep a second copy of every document in the SDK. */
  async function loadInFullAndSubscribe() {
    // A full load has no tombstones, so it drops each cached record that the server does not return.
    const unconfirmedIds = new Set(cache.records.keys());
    let documents: QueryDocumentSnapshot[] = [];
    do {
      documents = await fetchRecordPage(context, name, documents.at(-1));
      if (isCancelled) return;
      applyRecords(documents);
      documents.forEach(document => unconfirmedIds.delete(document.id));
    } while (documents.length === FULL_LOAD_PAGE_SIZE);

    unconfirmedIds.forEach(id => cache.setRecord(id, undefined));
    cache.cursor = nextCursor;
    onChange();
    subscribeFrom(nextCursor);
  }

  if (cache.cursor !== null && cache.cursor > serverTime - SYNC_RETENTION_MS) {
    subscribeFrom(cache.cursor);
  } else {
    loadInFullAndSubscribe().catch((error: unknown) => {
      if (!isCancelled) onError(error);
    });
  }
  return () => {
    isCancelled = true;
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
