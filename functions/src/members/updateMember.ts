import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import {
  calculateAccess,
  isActiveAdmin,
  listInactiveReasons,
  userSchema,
  type Role,
  type User,
} from '../../../src/domain/user';
import { addUpdatedAt, fetchDocuments, queryWorkgroup } from '../shared/records';

/** Reads all members in the transaction, so two admins cannot remove each other at once. */
function updateMember(
  workgroupId: string,
  userId: string,
  calculateFields: (member: User) => Partial<User>,
): Promise<null> {
  return getFirestore().runTransaction(async transaction => {
    const members = await fetchDocuments(
      userSchema,
      queryWorkgroup('users', workgroupId),
      transaction,
    );
    const member = members.find(({ id }) => id === userId);
    if (!member)
      throw new HttpsError('not-found', `user ${userId} is not in workgroup ${workgroupId}`);

    const fields = calculateFields(member);
    if (
      !members.some(other => isActiveAdmin(other === member ? { ...member, ...fields } : other))
    ) {
      throw new HttpsError('failed-precondition', `user ${userId} is the last active admin`);
    }
    transaction.update(getFirestore().doc(`users/${userId}`), addUpdatedAt(fields));
    return null;
  });
}

export function changeMemberRole(
  caller: User,
  { userId, role }: { userId: string; role: Role },
): Promise<null> {
  return updateMember(caller.workgroupId, userId, () => ({ role }));
}

export function setMemberSuspension(
  caller: User,
  { userId, isSuspended }: { userId: string; isSuspended: boolean },
): Promise<null> {
  return updateMember(caller.workgroupId, userId, member => {
    if (listInactiveReasons(member).includes('operator')) {
      throw new HttpsError('failed-precondition', `user ${userId} was deactivated by the operator`);
    }
    return calculateAccess(member, 'admin', !isSuspended);
  });
}
