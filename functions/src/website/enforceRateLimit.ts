import type { Request } from 'firebase-functions/https';
import { hashValues } from '../shared/tokens';
import { consumeRateLimit } from '../shared/consumeRateLimit';
import { ApiError } from './ApiError';

const MINUTE_MS = 60_000;

const RATE_LIMITS = {
  readsPerClient: { maxCount: 120, windowMs: MINUTE_MS },
  visitsPerClient: { maxCount: 60, windowMs: MINUTE_MS },
  enquiriesPerClient: { maxCount: 10, windowMs: 10 * MINUTE_MS },
  enquiriesPerKey: { maxCount: 200, windowMs: 60 * MINUTE_MS },
};

/** Google's front end appends the peer's address. Earlier entries, and so `request.ip`, can be forged. */
export function getClientAddress(request: Request): string {
  return request.get('X-Forwarded-For')?.split(',').at(-1)?.trim() ?? '';
}

/** Counts one request for `subject`, and throws a 429 above the limit. */
export async function enforceRateLimit(
  limitName: keyof typeof RATE_LIMITS,
  subject: string,
): Promise<void> {
  const limit = RATE_LIMITS[limitName];
  if (await consumeRateLimit(`website_${hashValues(limitName, subject)}`, limit)) return;
  const retryAfterSeconds = limit.windowMs / 1000;
  throw new ApiError(
    429,
    `The limit is ${limit.maxCount} requests in ${retryAfterSeconds} seconds`,
    { retryAfterSeconds },
  );
}
