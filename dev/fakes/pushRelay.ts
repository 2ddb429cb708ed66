import { z } from 'zod';
import type { PushContent } from '../../src/domain/push';
import type { PushMessage } from '../../src/services/device/PushService';
import { DEV_SERVER_URL } from '../config';

const pushMessageSchema = z.object({
  title: z.string(),
  body: z.string(),
  data: z.record(z.string(), z.string()),
  isOpened: z.boolean().default(false),
});

function getQueueUrl(token: string): string {
  return `${DEV_SERVER_URL}/push/${encodeURIComponent(token)}`;
}

export async function enqueuePush(token: string, content: PushContent): Promise<void> {
  await fetch(getQueueUrl(token), { method: 'POST', body: JSON.stringify(content) });
}

export async function dequeuePushes(token: string): Promise<PushMessage[]> {
  const response = await fetch(getQueueUrl(token));
  return z.array(pushMessageSchema).parse(await response.json());
}
