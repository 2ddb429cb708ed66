import { getFirestore, type Query } from 'firebase-admin/firestore';

/** The conversations that `userId` currently belongs to, with no fields. */
export function queryConversations(userId: string): Query {
  return getFirestore()
    .collection('conversations')
    .where('memberIds', 'array-contains', userId)
    .select();
}
