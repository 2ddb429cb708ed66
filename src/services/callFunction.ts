import { httpsCallable, type Functions } from 'firebase/functions';
import type { z } from 'zod';
import { DEFAULT_CALLABLE_TIMEOUT_SECONDS, type CallableContract } from '../domain/callable';

export async function callFunction<Request extends z.ZodType, Response extends z.ZodType>(
  { functions }: { functions: Functions },
  contract: CallableContract<Request, Response>,
  request: z.input<Request>,
): Promise<z.output<Response>> {
  const timeout = (contract.timeoutSeconds ?? DEFAULT_CALLABLE_TIMEOUT_SECONDS) * 1000;
  const { data } = await httpsCallable(functions, contract.name, { timeout })(request);
  return contract.response.parse(data);
}
