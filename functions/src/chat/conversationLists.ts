import { FieldValue, getFirestore, type Query, type Transaction } from 'firebase-admin/firestore';
import { storedTextList } from '../../../src/domain/fields';

// `conversationLists/{userId}` holds the ids of a user's conversations, so a search reads one
// document instead of each conversation. Every change of `memberIds` updates it in its transaction.

function getListReference(userId: string) {
  return getFirestore().doc(`conversationLists/${userId}`);
}

/** The conversations that `userId` currently belongs to, with no fields. */
export function queryConversations(userId: string): Query {
  return getFirestore()
    .collection('conversations')
    .where('memberIds', 'array-contains', userId)
    .select();
}

export function updateConversationList(
  transaction: Transaction,
  userId: string,
  conversationId: string,
  change: 'addMember' | 'removeMember',
): void {
  const conversationIds =
    change === 'addMember'
      ? FieldValue.arrayUnion(conversationId)
      : FieldValue.arrayRemove(conversationId);
  transaction.set(getListReference(userId), { conversationIds }, { merge: true });
}

function rebuildConversationList(userId: string): Promise<string[]> {
  return getFirestore().runTransaction(async transaction => {
    // This lock delays a concurrent membership change until the list is stored.
    const { ref: reference } = await transaction.get(getListReference(userId));
    const conversationIds = (await queryConversations(userId).get()).docs.map(({ id }) => id);
    transaction.set(reference, { conversationIds });
    return conversationIds;
  });
}

/** Rebuilds a list that lacks conversations, such as those created before the list existed. */
export async function fetchConversationIds(userId: string): Promise<string[]> {
  const [list, aggregate] = await Promise.all([
    getListReference(userId).get(),
    queryConversations(userId).count().get(),
  ]);
  const conversationIds = storedTextList.parse(list.get('conversationIds'));
  return conversationIds.length === aggregate.data().count
    ? conversationIds
    : rebuildConversationList(userId);
}
