import { getErrorCode } from '../errors';

export type SignInError =
  'invalidCredentials' | 'offline' | 'inactive' | 'rateLimited' | 'expired' | 'unknown';

const SIGN_IN_ERRORS_BY_CODE: Record<string, SignInError> = {
  'invalid-credential': 'invalidCredentials',
  'invalid-email': 'invalidCredentials',
  'user-not-found': 'invalidCredentials',
  'wrong-password': 'invalidCredentials',
  'user-disabled': 'inactive',
  'too-many-requests': 'rateLimited',
  'network-request-failed': 'offline',
  unavailable: 'offline',
};

export function classifySignInError(error: unknown): SignInError {
  return SIGN_IN_ERRORS_BY_CODE[getErrorCode(error)] ?? 'unknown';
}
