import { z } from 'zod';
import type { BoatStatus } from './boat';
import type { CallableContract } from './callable';
import { isPortal, uploadErrorSchema, type Channel } from './channel';
import { createNullableField, documentIdInput, nullableTimestamp, storedTimestamp } from './fields';

const requiredBoatFieldSchema = z.enum([
  'make',
  'model',
  'type',
  'condition',
  'priceEur',
  'country',
  'englishDescription',
]);
export type RequiredBoatField = z.infer<typeof requiredBoatFieldSchema>;

/** One boat on one channel. Withdrawing the boat deletes the document. */
export const listingSchema = z.object({
  id: z.string(),
  workgroupId: z.string(),
  boatId: z.string(),
  /** The id of a `channels` document. */
  channel: z.string(),
  /** The boat's id in feeds and in the website API. */
  externalId: z.string(),
  state: z.enum(['queued', 'synced', 'error']),
  error: createNullableField(z.enum([...uploadErrorSchema.options, 'missingFields'])),
  missingFields: z.array(requiredBoatFieldSchema).catch([]),
  publishedAt: storedTimestamp,
  syncedAt: nullableTimestamp,
});
export type Listing = z.infer<typeof listingSchema>;
export type ListingState = Listing['state'];

export const boatInterestSchema = z.object({
  visitCount: z.number().catch(0),
  enquiryCount: z.number().catch(0),
});
export type BoatInterest = z.infer<typeof boatInterestSchema>;

const publishRefusalSchema = z.enum(['noPhoto', 'notAvailable']);
export type PublishRefusal = z.infer<typeof publishRefusalSchema>;

/** Returns why a channel cannot be turned on, or null. */
export function findPublishRefusal(status: BoatStatus, photoCount: number): PublishRefusal | null {
  if (photoCount === 0) return 'noPhoto';
  return status === 'available' ? null : 'notAvailable';
}

export interface ChannelStatus {
  channel: Channel;
  listing: Listing | undefined;
  /** With no `listing`, the state of a withdrawal that the portal has not received, or null. */
  state: ListingState | null;
  error: Listing['error'];
}

export function getChannelStatus(
  channel: Channel,
  boatId: string,
  boatListings: readonly Listing[],
): ChannelStatus {
  const listing = boatListings.find(candidate => candidate.channel === channel.id);
  if (!listing && isPortal(channel) && channel.withdrawnBoatIds.includes(boatId)) {
    return {
      channel,
      listing,
      state: channel.uploadError ? 'error' : 'queued',
      error: channel.uploadError,
    };
  }
  return { channel, listing, state: listing?.state ?? null, error: listing?.error ?? null };
}

/** Whether the listing is in a pulled feed that the portal has not fetched since it changed. */
export function isAwaitingFetch(channel: Channel, { state, syncedAt }: Listing): boolean {
  const isPulled = isPortal(channel) && channel.delivery === 'pull';
  return isPulled && state === 'synced' && (channel.lastFetchedAt ?? 0) < (syncedAt ?? 0);
}

const listingReferenceSchema = z.object({ boatId: documentIdInput, channelId: documentIdInput });
export type ListingReference = z.infer<typeof listingReferenceSchema>;

/** Queues the listing again when it exists, so it also serves Retry. */
export const publishBoatContract = {
  name: 'publishBoat',
  requiredRole: 'member',
  request: listingReferenceSchema,
  response: z.object({ refusal: publishRefusalSchema.nullable() }),
} satisfies CallableContract;

export const withdrawBoatContract = {
  name: 'withdrawBoat',
  requiredRole: 'member',
  request: listingReferenceSchema,
  response: z.null(),
} satisfies CallableContract;
