import {
  collection,
  collectionGroup,
  orderBy,
  query,
  Timestamp,
  where,
  type Query,
} from 'firebase/firestore';
import { CACHED_ACTIVITY_TYPES } from '../../domain/activity';
import type { CollectionName } from '../../domain/cachedCollections';
import type { SyncContext } from './commitMutation';

function filterChanges({ workgroupId }: SyncContext, source: Query, startTime: number): Query {
  return query(
    source,
    where('workgroupId', '==', workgroupId),
    where('updatedAt', '>', Timestamp.fromMillis(startTime)),
    orderBy('updatedAt'),
  );
}

export function queryRecords(context: SyncContext, name: CollectionName, startTime: number): Query {
  const source =
    name === 'cards'
      ? collectionGroup(context.firestore, name)
      : collection(context.firestore, name);
  const constraints = name === 'activities' ? [where('type', 'in', CACHED_ACTIVITY_TYPES)] : [];
  return filterChanges(context, query(source, ...constraints), startTime);
}

export function queryTombstones(
  context: SyncContext,
  name: CollectionName,
  startTime: number,
): Query {
  return filterChanges(
    context,
    query(collection(context.firestore, 'tombstones'), where('collection', '==', name)),
    startTime,
  );
}
