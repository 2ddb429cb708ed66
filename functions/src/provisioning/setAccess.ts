import { getFirestore } from 'firebase-admin/firestore';
import { calculateAccess, userSchema } from '../../../src/domain/user';
import {
  addUpdatedAt,
  fetchDocument,
  fetchDocuments,
  queryWorkgroup,
  requireRecord,
} from '../shared/records';

/** Sets or clears the operator's deactivation. Returns the reasons that still keep the user inactive. */
export function setUserAccess(userId: string, isAllowed: boolean): Promise<string[]> {
  const reference = getFirestore().doc(`users/${userId}`);
  return getFirestore().runTransaction(async transaction => {
    const user = await fetchDocument(userSchema, reference, transaction);
    if (!user) throw new Error(`${reference.path} does not exist`);
    const access = calculateAccess(user, 'operator', isAllowed);
    transaction.update(reference, addUpdatedAt(access));
    return access.inactiveReasons;
  });
}

/** Activating a workgroup leaves inactive those who were deactivated or suspended individually. */
export function setWorkgroupAccess(workgroupId: string, isAllowed: boolean): Promise<void> {
  const firestore = getFirestore();
  return firestore.runTransaction(async transaction => {
    await requireRecord('workgroups', workgroupId, workgroupId, transaction);
    const users = await fetchDocuments(
      userSchema,
      queryWorkgroup('users', workgroupId),
      transaction,
    );
    transaction.update(
      firestore.doc(`workgroups/${workgroupId}`),
      addUpdatedAt({ active: isAllowed }),
    );
    for (const user of users) {
      transaction.update(
        firestore.doc(`users/${user.id}`),
        addUpdatedAt(calculateAccess(user, 'workgroup', isAllowed)),
      );
    }
  });
}
