import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { User } from '../../../src/domain/user';
import { addUpdatedAt } from '../shared/records';

export type UserFields = Pick<User, 'workgroupId' | 'name' | 'email' | 'role' | 'locale'> &
  Partial<Pick<User, 'id' | 'active'>> & { password: string };

/** Creates an Auth account and its user document, and returns the user id. */
export async function provisionUser({
  id,
  password,
  active = true,
  ...fields
}: UserFields): Promise<string> {
  const email = fields.email.trim().toLowerCase();
  const { uid } = await getAuth().createUser({ uid: id, email, password });
  await getFirestore()
    .doc(`users/${uid}`)
    .create(addUpdatedAt({ ...fields, email, active, pushTokens: [], notificationsEnabled: true }));
  return uid;
}
