import type { CollectionName, RecordOf } from '../domain/cachedCollections';
import type { Session } from './session/Session';
import { diffFields } from './sync/diffFields';

// Mutations of one top-level record. `title` names the record in the list of pending changes.

/** Returns the new record's id. */
export async function createRecord<Name extends CollectionName>(
  { sync }: Session,
  collection: Name,
  title: string,
  fields: Partial<RecordOf<Name>>,
  id = sync.createId(),
): Promise<string> {
  await sync.enqueueMutation(title, [{ kind: 'create', collection, id, fields }]);
  return id;
}

/** `record` is the version that the user started editing. */
export function updateRecord<Name extends CollectionName>(
  { sync }: Session,
  collection: Name,
  title: string,
  record: RecordOf<Name>,
  fields: Partial<RecordOf<Name>>,
): Promise<void> {
  return sync.enqueueMutation(title, [
    { kind: 'update', collection, id: record.id, changes: diffFields(record, fields) },
  ]);
}

export function deleteRecord(
  { sync }: Session,
  collection: CollectionName,
  title: string,
  id: string,
): Promise<void> {
  return sync.enqueueMutation(title, [{ kind: 'delete', collection, id }]);
}
