import { collection, onSnapshot, query, where, type QueryConstraint } from 'firebase/firestore';
import type { z } from 'zod';
import { apiKeySchema, createApiKeyContract, revokeApiKeyContract } from '../domain/apiKey';
import {
  connectPortalContract,
  disconnectPortalContract,
  portalFormatSchema,
  portalSchema,
  replaceFeedUrlContract,
  retryPortalContract,
  updatePortalContract,
  type PortalInput,
} from '../domain/channel';
import {
  boatInterestSchema,
  listingSchema,
  publishBoatContract,
  withdrawBoatContract,
  type ListingReference,
} from '../domain/listing';
import { callFunction } from './callFunction';
import { parseDocuments } from './parseDocuments';
import type { Session } from './session/Session';

function createSubscription<Output>(
  { firestore, workgroupId }: Session,
  collectionName: string,
  schema: z.ZodType<Output>,
  ...constraints: QueryConstraint[]
) {
  return (onData: (documents: Output[]) => void, onError: (error: unknown) => void) =>
    onSnapshot(
      query(
        collection(firestore, collectionName),
        where('workgroupId', '==', workgroupId),
        ...constraints,
      ),
      { includeMetadataChanges: true },
      snapshot => {
        // With a weak signal the SDK reports its empty cache, which would read as "not published".
        if (!snapshot.metadata.fromCache) onData(parseDocuments(schema, snapshot.docs));
      },
      onError,
    );
}

export function createPortalSubscription(session: Session) {
  return createSubscription(
    session,
    'channels',
    portalSchema,
    where('format', 'in', portalFormatSchema.options),
  );
}

export function createListingSubscription(session: Session, boatId: string) {
  return createSubscription(session, 'listings', listingSchema, where('boatId', '==', boatId));
}

export function createInterestSubscription(session: Session, boatId: string) {
  return createSubscription(
    session,
    'boatInterest',
    boatInterestSchema,
    where('boatId', '==', boatId),
  );
}

export function createApiKeySubscription(session: Session) {
  return createSubscription(session, 'apiKeys', apiKeySchema);
}

/** Returns why the server refused, or null. */
export async function publishBoat(session: Session, reference: ListingReference) {
  return (await callFunction(session, publishBoatContract, reference)).refusal;
}

export async function withdrawBoat(session: Session, reference: ListingReference): Promise<void> {
  await callFunction(session, withdrawBoatContract, reference);
}

/** Returns the new channel's id. */
export async function connectPortal(session: Session, input: PortalInput): Promise<string> {
  return (await callFunction(session, connectPortalContract, input)).channelId;
}

export async function updatePortal(
  session: Session,
  channelId: string,
  input: PortalInput,
): Promise<void> {
  await callFunction(session, updatePortalContract, { ...input, channelId });
}

export async function retryPortal(session: Session, channelId: string): Promise<void> {
  await callFunction(session, retryPortalContract, { channelId });
}

export async function replaceFeedUrl(session: Session, channelId: string): Promise<void> {
  await callFunction(session, replaceFeedUrlContract, { channelId });
}

export async function disconnectPortal(session: Session, channelId: string): Promise<void> {
  await callFunction(session, disconnectPortalContract, { channelId });
}

export function createApiKey(session: Session, name: string) {
  return callFunction(session, createApiKeyContract, { name });
}

export async function revokeApiKey(session: Session, apiKeyId: string): Promise<void> {
  await callFunction(session, revokeApiKeyContract, { apiKeyId });
}
