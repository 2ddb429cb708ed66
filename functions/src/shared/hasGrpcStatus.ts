import type { GrpcStatus } from 'firebase-admin/firestore';
import { z } from 'zod';

export function hasGrpcStatus(error: unknown, ...statuses: GrpcStatus[]): boolean {
  return z.object({ code: z.literal(statuses) }).safeParse(error).success;
}
