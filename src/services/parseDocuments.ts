import type { DocumentSnapshot } from 'firebase/firestore';
import type { z } from 'zod';
import { logError } from './errors';

/** Validates documents. An invalid one is logged and skipped, so it cannot block the others. */
export function parseDocuments<Output>(
  schema: z.ZodType<Output>,
  documents: readonly DocumentSnapshot[],
): Output[] {
  return documents.flatMap(document => {
    const result = schema.safeParse({
      ...document.data({ serverTimestamps: 'estimate' }),
      id: document.id,
    });
    if (result.success) return [result.data];
    logError(`Parsing ${document.ref.path}`, result.error);
    return [];
  });
}
