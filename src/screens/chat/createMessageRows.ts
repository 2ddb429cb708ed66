import type { Message } from '../../domain/message';
import { createAttachment } from '../../services/chat/messages';
import type { OutboxEntry } from '../../services/chat/Outbox';

export interface MessageRow {
  message: Message;
  /** Present until the server has the message. */
  outboxEntry: OutboxEntry | undefined;
  isFirstOfDay: boolean;
  /** False when the previous row is from the same sender on the same day. */
  isFirstOfSender: boolean;
}

function toMessage({ id, text, file, createdAt }: OutboxEntry, senderId: string): Message {
  const attachment = file && createAttachment(file, file.uri);
  return { id, senderId, text, attachment, sentAt: createdAt, readBy: [] };
}

function isSameDay(firstTime: number, secondTime: number): boolean {
  return new Date(firstTime).toDateString() === new Date(secondTime).toDateString();
}

/** Returns a row for each message, followed by the user's unsent ones. */
export function createMessageRows(
  messages: readonly Message[],
  outboxEntries: readonly OutboxEntry[],
  userId: string,
): MessageRow[] {
  const unsentMessages = outboxEntries
    .filter(entry => !messages.some(({ id }) => id === entry.id))
    .map(entry => toMessage(entry, userId));
  return [...messages, ...unsentMessages].map((message, index, allMessages) => {
    const previous = allMessages[index - 1];
    const isFirstOfDay = !previous || !isSameDay(previous.sentAt, message.sentAt);
    return {
      message,
      outboxEntry: outboxEntries.find(({ id }) => id === message.id),
      isFirstOfDay,
      isFirstOfSender: isFirstOfDay || previous.senderId !== message.senderId,
    };
  });
}
