import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { MAX_GROUP_SIZE, type GroupChange } from '../../../src/domain/chatContracts';
import { conversationSchema, type Conversation } from '../../../src/domain/conversation';
import type { User } from '../../../src/domain/user';
import { fetchDocument } from '../shared/records';
import { updateConversationList } from './conversationLists';
import { fetchProfile } from './memberProfiles';

async function addMember(group: Conversation, userId: string): Promise<Partial<Conversation>> {
  const memberIds = [...new Set([...group.memberIds, userId])];
  if (memberIds.length > MAX_GROUP_SIZE) {
    throw new HttpsError('failed-precondition', `memberIds is limited to ${MAX_GROUP_SIZE} users`);
  }
  const profile = await fetchProfile(userId);
  return { memberIds, profilesByUserId: { ...group.profilesByUserId, [userId]: profile } };
}

function removeMember(group: Conversation, userId: string): Partial<Conversation> {
  const memberIds = group.memberIds.filter(id => id !== userId);
  return {
    memberIds,
    managerUserId: group.managerUserId === userId ? (memberIds[0] ?? null) : group.managerUserId,
    unreadCountsByUserId: { ...group.unreadCountsByUserId, [userId]: 0 },
  };
}

function canApplyChange(group: Conversation, userId: string, change: GroupChange): boolean {
  if (group.kind !== 'group' || !group.memberIds.includes(userId)) return false;
  const isLeaving = change.type === 'removeMember' && change.userId === userId;
  return isLeaving || group.managerUserId === userId;
}

export async function updateGroup(
  caller: User,
  { conversationId, change }: { conversationId: string; change: GroupChange },
): Promise<null> {
  const reference = getFirestore().doc(`conversations/${conversationId}`);
  await getFirestore().runTransaction(async transaction => {
    const group = await fetchDocument(conversationSchema, reference, transaction);
    if (!group || !canApplyChange(group, caller.id, change)) {
      throw new HttpsError(
        'permission-denied',
        `user ${caller.id} cannot apply ${change.type} to conversation ${conversationId}`,
      );
    }
    if (change.type === 'rename') {
      transaction.update(reference, { name: change.name });
      return;
    }
    const { type, userId } = change;
    const fields =
      type === 'addMember' ? await addMember(group, userId) : removeMember(group, userId);
    transaction.update(reference, fields);
    updateConversationList(transaction, userId, conversationId, type);
  });
  return null;
}
