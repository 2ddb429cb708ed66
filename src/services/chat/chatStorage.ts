import type { z } from 'zod';
import { logError } from '../errors';
import type { Session } from '../session/Session';

// Chat keeps working from memory when storage fails, so these functions log and never reject.

type ChatStorageKey = 'conversations' | 'outbox' | `drafts/${string}` | `messages/${string}`;

export async function readChatValue<Value>(
  { storage }: Session,
  key: ChatStorageKey,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  try {
    return await storage.read(`chat/${key}`, schema);
  } catch (error) {
    logError(`Reading chat/${key}`, error);
    return null;
  }
}

export function writeChatValue({ storage }: Session, key: ChatStorageKey, value: unknown): void {
  storage.write({ [`chat/${key}`]: value }).catch(error => logError(`Writing chat/${key}`, error));
}
