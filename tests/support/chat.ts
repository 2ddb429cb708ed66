import { addDoc, collection, serverTimestamp } from 'firebase/firestore/lite';
import { adminFirestore } from '../../dev/adminFirestore';
import { writeMessages } from '../../dev/writeMessages';
import { createConversation } from '../../functions/src/chat/createConversation';
import { conversationSchema, type Conversation } from '../../src/domain/conversation';
import type { Message } from '../../src/domain/message';
import {
  createAdmin,
  createMember,
  createTestId,
  fetchServerDocument,
  type TestUser,
} from './factories';
import { connectAs } from './rules';

export async function createGroup(...members: TestUser[]): Promise<string> {
  const memberIds = members.map(({ id }) => id);
  const group = { id: createTestId(), kind: 'group', name: 'Azimut sale', memberIds } as const;
  return (await createConversation(group)).conversationId;
}

/** Creates a group of Giulia Conti (`user`, its creator) and Luca Ferri (`colleague`). */
export async function createChat() {
  const user = await createAdmin();
  const colleague = await createMember(user);
  return { user, colleague, conversationId: await createGroup(user, colleague) };
}

/** Returns messages `message-0`, `message-1`… that were sent one second apart, an hour ago. */
export function buildMessages(sender: TestUser, texts: string[]): Message[] {
  const startTime = Date.now() - 3_600_000;
  return texts.map((text, index) => ({
    id: `message-${index}`,
    senderId: sender.id,
    text,
    attachment: null,
    sentAt: startTime + index * 1_000,
    readBy: [],
  }));
}

export function createNumberedTexts(textCount: number): string[] {
  return Array.from({ length: textCount }, (_, index) => `Update ${index}`);
}

export function writeHistory(conversationId: string, sender: TestUser, texts: string[]) {
  return writeMessages(conversationId, buildMessages(sender, texts), { isIndexed: true });
}

/** Sends a message through the rules, as the desktop client would. */
export function sendAs(sender: TestUser, conversationId: string, fields: object = {}) {
  return addDoc(collection(connectAs(sender), `conversations/${conversationId}/messages`), {
    conversationId,
    senderId: sender.id,
    text: 'test',
    sentAt: serverTimestamp(),
    readBy: [],
    ...fields,
  });
}

export async function fetchConversation(id: string): Promise<Conversation> {
  return conversationSchema.parse({ id, ...(await fetchServerDocument(`conversations/${id}`)) });
}

export async function fetchMessages(conversationId: string): Promise<object[]> {
  const messages = adminFirestore.collection(`conversations/${conversationId}/messages`);
  return (await messages.orderBy('sentAt').get()).docs.map(document => document.data());
}

export async function fetchPushTokens(user: TestUser): Promise<unknown> {
  return (await fetchServerDocument(`users/${user.id}`))?.pushTokens;
}
