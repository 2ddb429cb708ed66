import {
  collection,
  collectionGroup,
  onSnapshot,
  query,
  Timestamp,
  where,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';
import type { z } from 'zod';
import { CACHED_ACTIVITY_TYPES } from '../../domain/activity';
import { CACHED_SCHEMAS, type CollectionName } from '../../domain/cachedCollections';
import type { WorkgroupRecord } from '../../domain/fields';
import { SYNC_RETENTION_MS, tombstoneSchema } from '../../domain/tombstone';
import { parseDocuments } from '../parseDocuments';
import type { CollectionCache } from './CollectionCache';
import type { SyncContext } from './commitMutation';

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
  onError: (error: Error) => void;
}

function createRecordQuery({ firestore }: SyncContext, name: CollectionName): Query {
  if (name === 'cards') return collectionGroup(firestore, name);
  if (name === 'activities')
    return query(collection(firestore, name), where('type', 'in', CACHED_ACTIVITY_TYPES));
  return collection(firestore, name);
}

/** Ignores `removed` events: a pending serverTimestamp() causes them. Tombstones signal deletes. */
function parseChangedDocuments<Output>(
  schema: z.ZodType<Output>,
  snapshot: QuerySnapshot,
): Output[] {
  const changes = snapshot.docChanges().filter(change => change.type !== 'removed');
  return parseDocuments(
    schema,
    changes.map(change => change.doc),
  );
}

/** Feeds `cache` with the records and tombstones of one collection that are newer than its cursor. */
export function subscribeToChanges(
  context: SyncContext,
  { name, cache, serverTime, onChange, onCaughtUp, onError }: ChangeSubscription,
): () => void {
  const nextCursor = serverTime - CURSOR_OVERLAP_MS;
  const isCursorUsable = cache.cursor !== null && cache.cursor > serverTime - SYNC_RETENTION_MS;
  const cursor = isCursorUsable ? cache.cursor : null;
  // A full load has no tombstones to go by, so it drops each cached record that it does not return.
  const unconfirmedIds = new Set(cursor === null ? cache.records.keys() : []);
  const unsyncedSources = new Set(['records', 'tombstones']);

  function applyRecords(snapshot: QuerySnapshot): boolean {
    const records = parseChangedDocuments<WorkgroupRecord>(CACHED_SCHEMAS[name], snapshot);
    for (const record of records) {
      cache.setRecord(record.id, record);
      unconfirmedIds.delete(record.id);
    }
    return records.length > 0;
  }

  function applyTombstones(snapshot: QuerySnapshot): boolean {
    const tombstones = parseChangedDocuments(tombstoneSchema, snapshot).filter(
      tombstone =>
        (cache.records.get(tombstone.recordId)?.updatedAt ?? Infinity) <= tombstone.updatedAt,
    );
    tombstones.forEach(tombstone => cache.setRecord(tombstone.recordId, undefined));
    return tombstones.length > 0;
  }

  function subscribeToSource(
    source: string,
    sourceQuery: Query,
    startTime: number,
    applySnapshot: (snapshot: QuerySnapshot) => boolean,
  ) {
    const changeQuery = query(
      sourceQuery,
      where('workgroupId', '==', context.workgroupId),
      where('updatedAt', '>', Timestamp.fromMillis(startTime)),
    );
    return onSnapshot(
      changeQuery,
      { includeMetadataChanges: true },
      snapshot => {
        const hasChanges = applySnapshot(snapshot);
        const hasCaughtUp =
          !snapshot.metadata.fromCache &&
          unsyncedSources.delete(source) &&
          unsyncedSources.size === 0;
        if (hasCaughtUp) {
          unconfirmedIds.forEach(id => cache.setRecord(id, undefined));
          cache.cursor = nextCursor;
        }
        if (hasChanges || (hasCaughtUp && cursor === null)) onChange();
        if (hasCaughtUp) onCaughtUp();
        void cache.persist();
      },
      onError,
    );
  }

  const tombstoneQuery = query(
    collection(context.firestore, 'tombstones'),
    where('collection', '==', name),
  );
  const unsubscribeFromRecords = subscribeToSource(
    'records',
    createRecordQuery(context, name),
    cursor ?? 0,
    applyRecords,
  );
  const unsubscribeFromTombstones = subscribeToSource(
    'tombstones',
    tombstoneQuery,
    cursor ?? nextCursor,
    applyTombstones,
  );
  return () => {
    unsubscribeFromRecords();
    unsubscribeFromTombstones();
  };
}
