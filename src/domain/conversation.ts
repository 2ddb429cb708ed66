import { z } from 'zod';
import {
  createNullableField,
  nullableText,
  storedText,
  storedTextList,
  storedTimestamp,
} from './fields';
import type { Message } from './message';

/** What members see of each other, since `users` is unreadable across workgroups. */
const memberProfileSchema = z.object({
  name: storedText,
  company: storedText,
  workgroupId: storedText,
});
export type MemberProfile = z.infer<typeof memberProfileSchema>;

const messagePreviewSchema = z.object({
  senderId: z.string(),
  /** The start of the text, or a PDF's file name. */
  text: storedText,
  attachmentType: createNullableField(z.enum(['image', 'pdf'])),
});
export type MessagePreview = z.infer<typeof messagePreviewSchema>;

export const conversationSchema = z.object({
  id: z.string(),
  kind: z.enum(['direct', 'group']),
  name: storedText,
  memberIds: storedTextList,
  /** The creator, or the member who took over when the creator left. */
  managerUserId: nullableText,
  /** Includes former members, whose messages remain. */
  profilesByUserId: z.record(z.string(), memberProfileSchema).catch({}),
  lastMessage: createNullableField(messagePreviewSchema),
  /** The creation time until the first message. */
  lastMessageAt: storedTimestamp.catch(0),
  unreadCountsByUserId: z.record(z.string(), z.number()).catch({}),
  /** The `sentAt` of the newest message that each member has read or sent. */
  readCursorsByUserId: z.record(z.string(), storedTimestamp).catch({}),
});
export type Conversation = z.infer<typeof conversationSchema>;

export function getProfile(conversation: Conversation, userId: string): MemberProfile {
  return conversation.profilesByUserId[userId] ?? memberProfileSchema.parse({});
}

export function getOtherProfiles(conversation: Conversation, userId: string): MemberProfile[] {
  return conversation.memberIds.filter(id => id !== userId).map(id => getProfile(conversation, id));
}

export function getConversationTitle(conversation: Conversation, userId: string): string {
  if (conversation.kind === 'group') return conversation.name;
  return getOtherProfiles(conversation, userId)[0]?.name ?? '';
}

export function hasExternalMember(conversation: Conversation, workgroupId: string): boolean {
  return conversation.memberIds.some(
    id => getProfile(conversation, id).workgroupId !== workgroupId,
  );
}

export function getUnreadCount(conversation: Conversation, userId: string): number {
  return conversation.unreadCountsByUserId[userId] ?? 0;
}

/** A direct conversation appears to the other person only once it has a message. */
export function isListedFor(conversation: Conversation, userId: string): boolean {
  const { kind, lastMessage, managerUserId } = conversation;
  return kind === 'group' || lastMessage !== null || managerUserId === userId;
}

/** Reading a message also counts as reading every earlier one. */
export function isReadByAll(conversation: Conversation, message: Message): boolean {
  const recipientIds = conversation.memberIds.filter(id => id !== message.senderId);
  const hasRead = (userId: string) =>
    message.readBy.includes(userId) ||
    (conversation.readCursorsByUserId[userId] ?? 0) >= message.sentAt;
  return recipientIds.length > 0 && recipientIds.every(hasRead);
}
