import { onDocumentWritten, type DocumentOptions } from 'firebase-functions/firestore';
import type { z } from 'zod';
import { parseDocument } from './records';

/**
 * `before` is null for a create and `after` is null for a delete. An event can be repeated or late,
 * so a handler uses them to decide whether there is work, and then reads the current state.
 */
export interface WriteEvent<Fields> {
  id: string;
  before: Fields | null;
  after: Fields | null;
}

export function createWriteTrigger<Fields>(
  options: DocumentOptions,
  schema: z.ZodType<Fields>,
  handleEvent: (event: WriteEvent<Fields>) => Promise<void>,
) {
  return onDocumentWritten({ ...options, retry: true }, ({ id, data }) =>
    handleEvent({
      id,
      before: parseDocument(schema, data?.before),
      after: parseDocument(schema, data?.after),
    }),
  );
}
