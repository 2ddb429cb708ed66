import { z } from 'zod';
import type { CallableContract } from './callable';
import { documentIdInput } from './fields';
import { roleSchema } from './user';

const ownedCollectionSchema = z.enum(['contacts', 'cards', 'quotes', 'boats', 'berths']);
type OwnedCollection = z.infer<typeof ownedCollectionSchema>;

/** The field that names the member who owns or lists a record. */
export const OWNER_FIELDS: Record<OwnedCollection, 'ownerUserId' | 'listerUserId'> = {
  contacts: 'ownerUserId',
  cards: 'ownerUserId',
  quotes: 'ownerUserId',
  boats: 'listerUserId',
  berths: 'listerUserId',
};

const recordLocatorSchema = z.discriminatedUnion('collection', [
  z.object({ collection: z.literal('cards'), id: documentIdInput, boardId: documentIdInput }),
  z.object({ collection: ownedCollectionSchema.exclude(['cards']), id: documentIdInput }),
]);
export type RecordLocator = z.infer<typeof recordLocatorSchema>;

export const changeMemberRoleContract = {
  name: 'changeMemberRole',
  requiredRole: 'admin',
  request: z.object({ userId: documentIdInput, role: roleSchema }),
  response: z.null(),
} satisfies CallableContract;

export const setMemberSuspensionContract = {
  name: 'setMemberSuspension',
  requiredRole: 'admin',
  request: z.object({ userId: documentIdInput, isSuspended: z.boolean() }),
  response: z.null(),
} satisfies CallableContract;

export const reassignRecordContract = {
  name: 'reassignRecord',
  requiredRole: 'admin',
  request: z.object({ record: recordLocatorSchema, toUserId: documentIdInput }),
  response: z.null(),
} satisfies CallableContract;

export const reassignMemberRecordsContract = {
  name: 'reassignMemberRecords',
  requiredRole: 'admin',
  request: z.object({ fromUserId: documentIdInput, toUserId: documentIdInput }),
  response: z.object({ reassignedCount: z.number() }),
  timeoutSeconds: 300,
} satisfies CallableContract;
