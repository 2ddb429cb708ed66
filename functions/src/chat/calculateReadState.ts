import { Timestamp, type DocumentSnapshot } from 'firebase-admin/firestore';
import { z } from 'zod';
import { conversationSchema } from '../../../src/domain/conversation';
import type { Message } from '../../../src/domain/message';
import { countEntriesAfter } from './messageIndex';

// Cursors stay Timestamps here, because milliseconds would lose the order of close messages.
const readStateSchema = conversationSchema
  .pick({ memberIds: true, lastMessageAt: true, unreadCountsByUserId: true })
  .extend({
    readCursorsByUserId: z
      .record(
        z.string(),
        z.custom<Timestamp>(value => value instanceof Timestamp),
      )
      .catch({}),
  });

/**
 * Keeps each member's unread count equal to the number of indexed messages after their cursor.
 * Returns null when `message` changes nothing. The caller's transaction must have read
 * `conversation`: every new index entry also writes it, so the count cannot change meanwhile.
 */
export async function calculateReadState(
  conversation: DocumentSnapshot,
  message: Message,
  sentAt: Timestamp,
  isNew: boolean,
) {
  const state = readStateSchema.parse(conversation.data());
  const unreadCountsByUserId = { ...state.unreadCountsByUserId };
  const readCursorsByUserId = { ...state.readCursorsByUserId };
  const isNewest = message.sentAt > state.lastMessageAt;
  let hasChanged = false;

  for (const userId of state.memberIds) {
    const cursor = readCursorsByUserId[userId];
    if (cursor && cursor >= sentAt) continue;
    if (userId === message.senderId || message.readBy.includes(userId)) {
      readCursorsByUserId[userId] = sentAt;
      unreadCountsByUserId[userId] = isNewest
        ? 0
        : await countEntriesAfter(conversation.id, sentAt);
      hasChanged = true;
    } else if (isNew) {
      unreadCountsByUserId[userId] = (unreadCountsByUserId[userId] ?? 0) + 1;
      hasChanged = true;
    }
  }
  return hasChanged ? { unreadCountsByUserId, readCursorsByUserId } : null;
}
