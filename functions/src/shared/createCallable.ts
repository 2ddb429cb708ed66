import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError, onCall, type CallableOptions } from 'firebase-functions/https';
import { z } from 'zod';
import {
  DEFAULT_CALLABLE_TIMEOUT_SECONDS,
  type CallableContract,
} from '../../../src/domain/callable';
import { userSchema, type Role, type User } from '../../../src/domain/user';
import { fetchDocument } from './records';

async function authorizeCaller(userId: string | undefined, requiredRole: Role): Promise<User> {
  if (!userId) throw new HttpsError('unauthenticated', 'request.auth is missing');
  const user = await fetchDocument(userSchema, getFirestore().doc(`users/${userId}`));
  if (!user?.active) throw new HttpsError('permission-denied', `user ${userId} is not active`);
  if (requiredRole === 'admin' && user.role !== 'admin') {
    throw new HttpsError('permission-denied', `role must be admin, received ${user.role}`);
  }
  return user;
}

/** Checks the caller and the request, then runs the handler, which checks record ownership. */
export function createCallable<Request extends z.ZodType, Response extends z.ZodType>(
  contract: CallableContract<Request, Response>,
  handleRequest: (caller: User, request: z.output<Request>) => Promise<z.input<Response>>,
  options: CallableOptions = {},
) {
  const timeoutSeconds = contract.timeoutSeconds ?? DEFAULT_CALLABLE_TIMEOUT_SECONDS;
  return onCall<unknown>({ timeoutSeconds, ...options }, async ({ auth, data }) => {
    const caller = await authorizeCaller(auth?.uid, contract.requiredRole);
    const request = contract.request.safeParse(data);
    if (!request.success) throw new HttpsError('invalid-argument', z.prettifyError(request.error));
    return handleRequest(caller, request.data);
  });
}
