import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import type { Conversation } from '../../../src/domain/conversation';
import type { User } from '../../../src/domain/user';
import { hashValues } from '../shared/tokens';
import { updateConversationList } from './conversationLists';
import { fetchProfile } from './memberProfiles';

function deriveConversationId(...keyParts: string[]): string {
  return hashValues(...keyParts).slice(0, 32);
}

/** Does nothing if the conversation exists. The first of `memberIds` is its creator. */
export async function createConversation({
  id,
  ...fields
}: Pick<Conversation, 'id' | 'kind' | 'name' | 'memberIds'>): Promise<{ conversationId: string }> {
  const memberIds = [...new Set(fields.memberIds)];
  if (memberIds.length < 2) {
    throw new HttpsError('invalid-argument', 'memberIds must include a user other than the caller');
  }
  const profileEntries = await Promise.all(
    memberIds.map(async userId => [userId, await fetchProfile(userId)] as const),
  );
  const reference = getFirestore().doc(`conversations/${id}`);
  await getFirestore().runTransaction(async transaction => {
    if ((await transaction.get(reference)).exists) return;
    transaction.create(reference, {
      ...fields,
      memberIds,
      managerUserId: memberIds[0],
      profilesByUserId: Object.fromEntries(profileEntries),
      lastMessageAt: FieldValue.serverTimestamp(),
    });
    for (const userId of memberIds) updateConversationList(transaction, userId, id, 'addMember');
  });
  return { conversationId: id };
}

/** The id depends only on the pair, so both people always reach the same conversation. */
export function openDirectConversation(caller: Pick<User, 'id'>, { userId }: { userId: string }) {
  const id = deriveConversationId('direct', ...[caller.id, userId].sort());
  return createConversation({ id, kind: 'direct', name: '', memberIds: [caller.id, userId] });
}

export function createGroup(
  caller: User,
  { requestId, name, memberIds }: { requestId: string; name: string; memberIds: string[] },
) {
  const id = deriveConversationId('group', caller.id, requestId);
  return createConversation({ id, kind: 'group', name, memberIds: [caller.id, ...memberIds] });
}
