import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import type { User } from '../../../src/domain/user';
import { addUpdatedAt } from '../shared/records';

const MAX_TOKEN_COUNT = 20;

export async function removePushTokens(userId: string, tokens: string[]): Promise<void> {
  if (tokens.length === 0) return;
  await getFirestore()
    .doc(`users/${userId}`)
    .update(addUpdatedAt({ pushTokens: FieldValue.arrayRemove(...tokens) }));
}

/** A token identifies a phone, so it is first removed from whoever used that phone before. */
export async function assignPushToken(user: User, token: string): Promise<void> {
  const users = getFirestore().collection('users');
  const holders = await users.where('pushTokens', 'array-contains', token).select().get();
  await Promise.all(
    holders.docs.filter(({ id }) => id !== user.id).map(({ id }) => removePushTokens(id, [token])),
  );
  await removePushTokens(user.id, user.pushTokens.slice(0, 1 - MAX_TOKEN_COUNT));
  await users.doc(user.id).update(addUpdatedAt({ pushTokens: FieldValue.arrayUnion(token) }));
}
