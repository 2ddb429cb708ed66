import { signInWithEmailAndPassword } from 'firebase/auth';
import type { z } from 'zod';
import { TEST_PASSWORD } from '../../dev/seed/accounts';
import type { CallableContract } from '../../src/domain/callable';
import { callFunction } from '../../src/services/callFunction';
import type { Session } from '../../src/services/session/Session';
import { registerCleanup } from './cleanup';
import type { TestUser } from './factories';
import { TestDevice } from './TestDevice';

/** Creates a phone that is disposed of after the test. */
export function createDevice(): TestDevice {
  const device = new TestDevice();
  registerCleanup(() => device.dispose());
  return device;
}

/** Signs `user` in on a new phone with no screens. */
export function createSession(user: TestUser): Promise<Session> {
  return createDevice().signIn(user);
}

/** Calls a function as `user`, who may be inactive, or signed out when `user` is null. */
export async function callAs<Request extends z.ZodType, Response extends z.ZodType>(
  user: TestUser | null,
  contract: CallableContract<Request, Response>,
  request: z.input<Request>,
): Promise<z.output<Response>> {
  const { backend } = createDevice();
  if (user) await signInWithEmailAndPassword(backend.auth, user.email, TEST_PASSWORD);
  return callFunction(backend, contract, request);
}
