import { createFeedEntry } from '../functions/src/publishing/advert';
import { getListingReference } from '../functions/src/publishing/listedBoats';
import { createQueuedFields } from '../functions/src/publishing/publishBoat';
import type { Boat } from '../src/domain/boat';
import type { Listing } from '../src/domain/listing';
import { mediaAdapters } from './functions/mediaAdapters';

/** Returns the listing of a boat that was published and delivered when it was created. */
export function createSyncedListing(boat: Boat, channelId: string): Listing {
  const entry = createFeedEntry(boat, mediaAdapters.mediaBucket);
  return {
    ...createQueuedFields(entry),
    id: getListingReference(channelId, entry.advert.id).id,
    workgroupId: boat.workgroupId,
    boatId: boat.id,
    channel: channelId,
    externalId: entry.advert.id,
    state: 'synced',
    publishedAt: boat.createdAt,
    syncedAt: boat.createdAt,
  };
}
