import { getFirestore, Timestamp, type Transaction } from 'firebase-admin/firestore';
import { conversationSchema, type MessagePreview } from '../../../src/domain/conversation';
import { messageSchema } from '../../../src/domain/message';
import type { PushSender } from '../push/PushSender';
import { parseDocument } from '../shared/records';
import { calculateReadState } from './calculateReadState';
import { createIndexEntry } from './messageIndex';
import { notifyMembers } from './notifyMembers';

const PREVIEW_LENGTH = 160;

/** Returns null unless the message is new, which is the case until it has an index entry. */
async function updateDerivedData(
  transaction: Transaction,
  conversationId: string,
  messageId: string,
) {
  const reference = getFirestore().doc(`conversations/${conversationId}`);
  const conversationDocument = await transaction.get(reference);
  const messageDocument = await transaction.get(reference.collection('messages').doc(messageId));
  const conversation = parseDocument(conversationSchema, conversationDocument);
  const message = parseDocument(messageSchema, messageDocument);
  const sentAt: unknown = messageDocument.get('sentAt');
  if (!conversation || !message || !(sentAt instanceof Timestamp)) return null;

  const entry = createIndexEntry(conversationId, message, sentAt);
  const storedEntry = await transaction.get(entry.reference);
  const isNew = !storedEntry.exists;
  const readState = await calculateReadState(conversationDocument, message, sentAt, isNew);
  if (readState) transaction.update(reference, readState);
  if (storedEntry.get('text') === entry.fields.text) return null;

  const preview: MessagePreview = {
    senderId: message.senderId,
    text: [...entry.fields.text.replace(/\s+/g, ' ')].slice(0, PREVIEW_LENGTH).join(''),
    attachmentType: message.attachment?.type ?? null,
  };
  transaction.set(entry.reference, entry.fields);
  // Compared as Timestamps, because two messages can share a millisecond.
  if (!conversation.lastMessage || sentAt >= conversationDocument.get('lastMessageAt')) {
    transaction.update(reference, { lastMessage: preview, lastMessageAt: sentAt });
  }
  return isNew ? { conversation, preview } : null;
}

/** Updates the search index, last message and unread counts, and pushes a new message once. */
export async function handleMessageWrite(
  pushSender: PushSender,
  conversationId: string,
  messageId: string,
): Promise<void> {
  const newMessage = await getFirestore().runTransaction(transaction =>
    updateDerivedData(transaction, conversationId, messageId),
  );
  if (newMessage) await notifyMembers(pushSender, newMessage.conversation, newMessage.preview);
}
