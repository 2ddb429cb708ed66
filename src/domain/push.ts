import { z } from 'zod';
import type { CallableContract } from './callable';

export interface PushContent {
  title: string;
  body: string;
  /** `conversationId` or `contactId` names the screen that the push opens. */
  data: Record<string, string>;
}

export const registerPushTokenContract = {
  name: 'registerPushToken',
  requiredRole: 'member',
  request: z.object({ token: z.string().min(1).max(1_000) }),
  response: z.null(),
} satisfies CallableContract;

export const unregisterPushTokenContract = {
  ...registerPushTokenContract,
  name: 'unregisterPushToken',
} satisfies CallableContract;
