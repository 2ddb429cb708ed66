import {
  getProfile,
  type Conversation,
  type MessagePreview,
} from '../../../src/domain/conversation';
import type { Locale } from '../../../src/domain/locale';
import type { PushContent } from '../../../src/domain/push';
import type { PushSender } from '../push/PushSender';
import { sendPushToUser } from '../push/sendPushToUser';
import { getLanguage } from '../shared/getLanguage';

/** Pushes a message to every member except its sender. */
export async function notifyMembers(
  pushSender: PushSender,
  conversation: Conversation,
  { senderId, text, attachmentType }: MessagePreview,
): Promise<void> {
  const senderName = getProfile(conversation, senderId).name;
  const data = { conversationId: conversation.id };

  function createContent(locale: Locale): PushContent {
    const { t } = getLanguage(locale);
    const body = text || (attachmentType ? t(`chat.attachment.${attachmentType}`) : '');
    return conversation.kind === 'group'
      ? { title: conversation.name, body: `${senderName}: ${body}`, data }
      : { title: senderName, body, data };
  }

  await Promise.all(
    conversation.memberIds
      .filter(userId => userId !== senderId)
      .map(userId => sendPushToUser(pushSender, userId, createContent)),
  );
}
