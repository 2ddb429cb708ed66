import {
  getDocsFromServer,
  limit,
  query,
  startAfter,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import { CACHED_SCHEMAS, type CollectionName } from '../../domain/cachedCollections';
import type { WorkgroupRecord } from '../../domain/fields';
import { parseDocuments } from '../parseDocuments';
import type { SyncContext } from './commitMutation';
import { queryRecords } from './syncQueries';

const PAGE_SIZE = 2_500;

/** Reads in pages, because a listener would keep a second copy of every document in the SDK. */
export async function loadCollection(
  context: SyncContext,
  name: CollectionName,
): Promise<WorkgroupRecord[]> {
  const pageQuery = query(queryRecords(context, name, 0), limit(PAGE_SIZE));
  const records: WorkgroupRecord[] = [];
  let lastDocument: QueryDocumentSnapshot | undefined;
  do {
    const { docs } = await getDocsFromServer(
      lastDocument ? query(pageQuery, startAfter(lastDocument)) : pageQuery,
    );
    records.push(...parseDocuments<WorkgroupRecord>(CACHED_SCHEMAS[name], docs));
    lastDocument = docs[PAGE_SIZE - 1];
  } while (lastDocument);
  return records;
}
