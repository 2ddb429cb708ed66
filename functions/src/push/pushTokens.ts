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

/**
 * Colleagues can read each other's tokens, so knowing one proves nothing, and it is never removed
 * from another user. The phone itself ignores a push that is not for its user: see `PushService`.
 */
export async function addPushToken(user: User, token: string): Promise<void> {
  const otherTokens = user.pushTokens.filter(other => other !== token);
  await removePushTokens(user.id, otherTokens.slice(0, 1 - MAX_TOKEN_COUNT));
  await getFirestore()
    .doc(`users/${user.id}`)
    .update(addUpdatedAt({ pushTokens: FieldValue.arrayUnion(token) }));
}
