import { collection, doc, getDocFromServer, onSnapshot, query, where } from 'firebase/firestore';
import {
  createGroupContract,
  findUserByEmailContract,
  openDirectConversationContract,
  searchMessagesContract,
  updateGroupContract,
  type ChatUser,
  type GroupChange,
} from '../../domain/chatContracts';
import { conversationSchema, type Conversation } from '../../domain/conversation';
import { emailInput } from '../../domain/fields';
import { callFunction } from '../callFunction';
import { getErrorCode } from '../errors';
import { parseDocuments } from '../parseDocuments';
import type { Session } from '../session/Session';

/** Reports the user's conversations as the server has them, most recent first. */
export function subscribeToConversations(
  { firestore, userId }: Session,
  onData: (conversations: Conversation[]) => void,
  onError: (error: unknown) => void,
): () => void {
  return onSnapshot(
    query(collection(firestore, 'conversations'), where('memberIds', 'array-contains', userId)),
    { includeMetadataChanges: true },
    ({ docs, metadata }) => {
      if (metadata.fromCache) return;
      const conversations = parseDocuments(conversationSchema, docs);
      onData(conversations.sort((a, b) => b.lastMessageAt - a.lastMessageAt));
    },
    onError,
  );
}

/** Returns null unless the user is a member. */
export async function fetchConversation(
  session: Session,
  id: string,
): Promise<Conversation | null> {
  try {
    const document = await getDocFromServer(doc(session.firestore, 'conversations', id));
    return parseDocuments(conversationSchema, [document])[0] ?? null;
  } catch (error) {
    if (getErrorCode(error) === 'permission-denied') return null;
    throw error;
  }
}

/** Returns the first other user whose account has one of `emails`. */
export async function findUserByEmails(
  session: Session,
  emails: string[],
): Promise<ChatUser | null> {
  for (const email of emails.filter(value => emailInput.safeParse(value).success)) {
    const { user } = await callFunction(session, findUserByEmailContract, { email });
    if (user && user.id !== session.userId) return user;
  }
  return null;
}

/** Returns the id of the conversation with `userId`, which is created if necessary. */
export async function openDirectConversation(session: Session, userId: string): Promise<string> {
  return (await callFunction(session, openDirectConversationContract, { userId })).conversationId;
}

export async function createGroup(
  session: Session,
  requestId: string,
  { name, members }: { name: string; members: ChatUser[] },
): Promise<string> {
  const request = { requestId, name, memberIds: members.map(({ id }) => id) };
  return (await callFunction(session, createGroupContract, request)).conversationId;
}

export function updateGroup(session: Session, conversationId: string, change: GroupChange) {
  return callFunction(session, updateGroupContract, { conversationId, change });
}

export function searchMessages(session: Session, searchQuery: string, cursor: string | null) {
  return callFunction(session, searchMessagesContract, { query: searchQuery, cursor });
}
