import {
  collection,
  collectionGroup,
  orderBy,
  query,
  Timestamp,
  where,
  type Query,
} from 'firebase/firestore';
import { UNCACHED_ACTIVITY_TYPES } from '../../domain/activity';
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
  // `not-in` runs as one query, whereas `in` runs as one query for each value.
  const constraints =
    name === 'activities' ? [where('type', 'not-in', UNCACHED_ACTIVITY_TYPES)] : [];
  return filterChanges(context, query(source, ...constraints), startTime);
}

export function queryTombstones(context: SyncContext, startTime: number): Query {
  return filterChanges(context, collection(context.firestore, 'tombstones'), startTime);
}
