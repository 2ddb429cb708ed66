import { Timestamp } from 'firebase-admin/firestore';
import { createIndexEntry } from '../functions/src/chat/messageIndex';
import type { Message } from '../src/domain/message';
import { adminFirestore } from './adminFirestore';

/**
 * Writes messages in one batch. With `isIndexed` they are history: searchable at once, and neither
 * counted as unread nor pushed.
 */
export async function writeMessages(
  conversationId: string,
  messages: Message[],
  { isIndexed = false } = {},
): Promise<void> {
  const batch = adminFirestore.batch();
  for (const message of messages) {
    const { id, ...fields } = message;
    const sentAt = Timestamp.fromMillis(message.sentAt);
    batch.set(adminFirestore.doc(`conversations/${conversationId}/messages/${id}`), {
      ...fields,
      conversationId,
      sentAt,
    });
    if (isIndexed) {
      const entry = createIndexEntry(conversationId, message, sentAt);
      batch.set(entry.reference, entry.fields);
    }
  }
  await batch.commit();
}
