import { z } from 'zod';
import { DAY_MS } from './calendarDate';
import { workgroupRecordSchema } from './fields';

/** Lifetime of tombstones and mutation receipts. An older cache reloads in full. */
export const SYNC_RETENTION_MS = 90 * DAY_MS;

export const tombstoneSchema = workgroupRecordSchema.extend({
  collection: z.string(),
  recordId: z.string(),
});
