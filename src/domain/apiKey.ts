import { z } from 'zod';
import type { CallableContract } from './callable';
import { documentIdInput, requiredTextInput, storedText, storedTimestamp } from './fields';

export const apiKeySchema = z.object({
  id: z.string(),
  name: storedText,
  /** The key's first characters, by which an admin recognizes it. */
  prefix: storedText,
  createdAt: storedTimestamp,
});
export type ApiKey = z.infer<typeof apiKeySchema>;

export const createApiKeyContract = {
  name: 'createApiKey',
  requiredRole: 'admin',
  request: z.object({ name: requiredTextInput }),
  response: z.object({ apiKeyId: z.string(), key: z.string(), embedCode: z.string() }),
} satisfies CallableContract;
export type CreatedApiKey = z.infer<typeof createApiKeyContract.response>;

export const revokeApiKeyContract = {
  name: 'revokeApiKey',
  requiredRole: 'admin',
  request: z.object({ apiKeyId: documentIdInput }),
  response: z.null(),
} satisfies CallableContract;
