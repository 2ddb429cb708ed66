import {
  getFirestore,
  Timestamp,
  type DocumentReference,
  type DocumentSnapshot,
} from 'firebase-admin/firestore';
import { onDocumentDeleted } from 'firebase-functions/firestore';
import { SYNC_RETENTION_MS } from '../../../src/domain/tombstone';
import { addUpdatedAt } from '../shared/records';

type RemoveDependents = (workgroupId: string, recordId: string) => Promise<unknown>;

/** Returns false, and writes nothing, when the workgroup has created the record again. */
function writeTombstone(reference: DocumentReference, workgroupId: string): Promise<boolean> {
  const collection = reference.parent.id;
  return getFirestore().runTransaction(async transaction => {
    if ((await transaction.get(reference)).get('workgroupId') === workgroupId) return false;
    transaction.set(
      getFirestore().doc(`tombstones/${workgroupId}_${collection}_${reference.id}`),
      addUpdatedAt({
        workgroupId,
        collection,
        recordId: reference.id,
        expiresAt: Timestamp.fromMillis(Date.now() + SYNC_RETENTION_MS),
      }),
    );
    return true;
  });
}

/** `document` is the record's last version before the delete. */
export async function handleDeletion(
  document: DocumentSnapshot,
  removeDependents?: RemoveDependents,
): Promise<void> {
  const workgroupId: unknown = document.get('workgroupId');
  if (typeof workgroupId === 'string' && (await writeTombstone(document.ref, workgroupId))) {
    await removeDependents?.(workgroupId, document.id);
  }
}

/** Every cached collection that allows deletes needs one, or other phones keep the record. */
export function createDeletionTrigger(
  documentPattern: string,
  removeDependents?: RemoveDependents,
) {
  return onDocumentDeleted(
    { document: documentPattern, retry: true },
    ({ data }) => data && handleDeletion(data, removeDependents),
  );
}
