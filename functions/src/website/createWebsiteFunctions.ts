import { onRequest } from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';
import { createApiKeyContract, revokeApiKeyContract } from '../../../src/domain/apiKey';
import type { ChatAdapters } from '../chat/createChatFunctions';
import type { PublishingContext } from '../publishing/PublishingContext';
import { createCallable } from '../shared/createCallable';
import { ApiError } from './ApiError';
import { createApiKey, revokeApiKey } from './apiKeys';
import { handleApiRequest } from './handleApiRequest';

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  logError('Website API request failed', error);
  return new ApiError(503, 'The request failed. Send it again with the same requestId.');
}

export function createWebsiteFunctions(context: PublishingContext & ChatAdapters) {
  return {
    createApiKey: createCallable(createApiKeyContract, ({ workgroupId }, { name }) =>
      createApiKey(context, workgroupId, name),
    ),
    revokeApiKey: createCallable(revokeApiKeyContract, ({ workgroupId }, { apiKeyId }) =>
      revokeApiKey({ workgroupId, apiKeyId }),
    ),
    websiteApi: onRequest({ cors: true }, async (request, response) => {
      response.set({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
      try {
        const { status, body } = await handleApiRequest(context, request);
        response.status(status).json(body);
      } catch (error) {
        const { status, code, message, details } = toApiError(error);
        if (details.retryAfterSeconds)
          response.set('Retry-After', String(details.retryAfterSeconds));
        response.status(status).json({ error: { code, message, ...details } });
      }
    }),
  };
}
