import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { OWNER_FIELDS, type RecordLocator } from '../../../src/domain/members';
import type { User } from '../../../src/domain/user';
import { addUpdatedAt, queryWorkgroup, requireRecord } from '../shared/records';
import { replaceFieldValue } from '../shared/updateInBatches';

async function requireActiveMember(workgroupId: string, userId: string): Promise<void> {
  const member = await requireRecord('users', workgroupId, userId);
  if (!member.active) throw new HttpsError('failed-precondition', `user ${userId} is not active`);
}

export async function reassignRecord(
  { workgroupId }: User,
  { record, toUserId }: { record: RecordLocator; toUserId: string },
): Promise<null> {
  await requireActiveMember(workgroupId, toUserId);
  const collectionPath =
    record.collection === 'cards' ? `boards/${record.boardId}/cards` : record.collection;
  const document = await getFirestore().doc(`${collectionPath}/${record.id}`).get();
  if (document.get('workgroupId') !== workgroupId)
    throw new HttpsError('not-found', `${document.ref.path} is not in workgroup ${workgroupId}`);
  await document.ref.update(addUpdatedAt({ [OWNER_FIELDS[record.collection]]: toUserId }));
  return null;
}

export async function reassignMemberRecords(
  { workgroupId }: User,
  { fromUserId, toUserId }: { fromUserId: string; toUserId: string },
) {
  await requireActiveMember(workgroupId, toUserId);
  let reassignedCount = 0;
  for (const [collection, ownerField] of Object.entries(OWNER_FIELDS)) {
    reassignedCount += await replaceFieldValue(
      queryWorkgroup(collection, workgroupId),
      ownerField,
      fromUserId,
      toUserId,
    );
  }
  return { reassignedCount };
}
