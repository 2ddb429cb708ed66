import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { getWebsiteChannel } from '../../../src/domain/channel';
import {
  findPublishRefusal,
  type ListingReference,
  type PublishRefusal,
} from '../../../src/domain/listing';
import type { MediaBucket } from '../media/MediaBucket';
import { requireRecord } from '../shared/records';
import { canStayListed, createFeedEntry, getExternalId, type FeedEntry } from './advert';
import { getChannelReference, requirePortal } from './channelDocuments';
import { getListingReference } from './listedBoats';
import { hashValues } from '../shared/tokens';

/**
 * `advertHash` identifies the queued version, so a repeated event does not queue it again. It covers
 * `modifiedAt`, because a portal may have received an edit that was undone before its event arrived.
 */
export function createQueuedFields({ advert, modifiedAt }: FeedEntry) {
  const advertHash = hashValues(advert, modifiedAt);
  return { state: 'queued', error: null, missingFields: [], advertHash };
}

export function publishBoat(
  mediaBucket: MediaBucket,
  workgroupId: string,
  { boatId, channelId }: ListingReference,
): Promise<PublishRefusal | null> {
  const { id: websiteId, ...websiteFields } = getWebsiteChannel(workgroupId);
  return getFirestore().runTransaction(async transaction => {
    if (channelId !== websiteId) await requirePortal(workgroupId, channelId, transaction);
    const entry = createFeedEntry(
      await requireRecord('boats', workgroupId, boatId, transaction),
      mediaBucket,
    );
    const { advert } = entry;
    const reference = getListingReference(channelId, advert.id);
    if ((await transaction.get(reference)).exists && canStayListed(advert)) {
      transaction.update(reference, createQueuedFields(entry));
      return null;
    }

    const refusal = findPublishRefusal(advert.status, advert.photoUrls.length);
    if (refusal) return refusal;
    if (channelId === websiteId) transaction.set(getChannelReference(websiteId), websiteFields);
    transaction.create(reference, {
      ...createQueuedFields(entry),
      workgroupId,
      boatId,
      channel: channelId,
      externalId: advert.id,
      // Whole milliseconds, because the website API's cursor holds this value.
      publishedAt: Timestamp.fromMillis(Date.now()),
      syncedAt: null,
    });
    return null;
  });
}

export async function withdrawBoat(
  workgroupId: string,
  { boatId, channelId }: ListingReference,
): Promise<null> {
  // The external id derives from `workgroupId`, so it addresses no other workgroup's listing.
  await getListingReference(channelId, getExternalId(workgroupId, boatId)).delete();
  return null;
}
