import type { z } from 'zod';
import type { Role } from './user';

export const FUNCTIONS_REGION = 'europe-west1';

/** The interface of one callable function, shared by the app and the server. */
export interface CallableContract<
  Request extends z.ZodType = z.ZodType,
  Response extends z.ZodType = z.ZodType,
> {
  name: string;
  /** `member` admits every active user. */
  requiredRole: Role;
  request: Request;
  response: Response;
  /** Applies to both client and server. Defaults to DEFAULT_CALLABLE_TIMEOUT_SECONDS. */
  timeoutSeconds?: number;
}

export const DEFAULT_CALLABLE_TIMEOUT_SECONDS = 60;
