import { z } from 'zod';
import { COLLECTION_NAMES } from '../../domain/cachedCollections';

const fieldPathSchema = z.array(z.string()).min(1);

const fieldChangeSchema = z.discriminatedUnion('operation', [
  z.object({ operation: z.literal('set'), path: fieldPathSchema, value: z.unknown() }),
  z.object({ operation: z.literal('delete'), path: fieldPathSchema }),
  z.object({
    operation: z.enum(['arrayUnion', 'arrayRemove']),
    path: fieldPathSchema,
    values: z.array(z.unknown()),
  }),
  // These identify photos by URL and apply to the server's current list, in a transaction.
  z.object({
    operation: z.enum(['appendPhotos', 'removePhotos', 'reorderPhotos']),
    path: fieldPathSchema,
    urls: z.array(z.string()),
  }),
]);
export type FieldChange = z.infer<typeof fieldChangeSchema>;

const writeTargetSchema = z.object({
  collection: z.enum(COLLECTION_NAMES),
  id: z.string(),
  /** Path of the parent document for a subcollection, such as `boards/{boardId}`. */
  parentPath: z.string().optional(),
});

/**
 * One document write. The queue adds `workgroupId` and `updatedAt`. A top-level number field named
 * `at` or ending in `At` is epoch milliseconds and is stored as a Firestore Timestamp.
 */
const writeSchema = z.discriminatedUnion('kind', [
  writeTargetSchema.extend({
    kind: z.literal('create'),
    fields: z.record(z.string(), z.unknown()),
  }),
  writeTargetSchema.extend({ kind: z.literal('update'), changes: z.array(fieldChangeSchema) }),
  writeTargetSchema.extend({ kind: z.literal('delete') }),
]);
export type Write = z.infer<typeof writeSchema>;

/** Writes that are committed atomically and exactly once. */
export const mutationSchema = z.object({
  id: z.string(),
  sequenceNumber: z.number(),
  /** Names the edited record for the user, such as a contact's name. */
  title: z.string(),
  createdAt: z.number(),
  /** `failed` awaits a retry. `rejected` was refused by the rules and awaits acknowledgement. */
  status: z.enum(['pending', 'failed', 'rejected']),
  writes: z.array(writeSchema),
});
export type Mutation = z.infer<typeof mutationSchema>;
