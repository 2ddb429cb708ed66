import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { getWebsiteChannel } from '../../../src/domain/channel';
import {
  findPublishRefusal,
  type ListingReference,
  type PublishRefusal,
} from '../../../src/domain/listing';
import type { MediaBucket } from '../media/MediaBucket';
import { requireRecord } from '../shared/records';
import { canStayListed, createAdvert, getExternalId, type Advert } from './advert';
import { getChannelReference, requirePortal } from './channelDocuments';
import { getListingReference } from './listedBoats';
import { hashValues } from '../shared/tokens';

/** `advertHash` identifies the queued version, so a repeated trigger does not queue it again. */
export function createQueuedFields(advert: Advert) {
  return { state: 'queued', error: null, missingFields: [], advertHash: hashValues(advert) };
}

export function publishBoat(
  mediaBucket: MediaBucket,
  workgroupId: string,
  { boatId, channelId }: ListingReference,
): Promise<PublishRefusal | null> {
  const { id: websiteId, ...websiteFields } = getWebsiteChannel(workgroupId);
  return getFirestore().runTransaction(async transaction => {
    if (channelId !== websiteId) await requirePortal(workgroupId, channelId, transaction);
    const advert = createAdvert(
      await requireRecord('boats', workgroupId, boatId, transaction),
      mediaBucket,
    );
    const reference = getListingReference(channelId, advert.id);
    if ((await transaction.get(reference)).exists && canStayListed(advert)) {
      transaction.update(reference, createQueuedFields(advert));
      return null;
    }

    const refusal = findPublishRefusal(advert.status, advert.photoUrls.length);
    if (refusal) return refusal;
    if (channelId === websiteId) transaction.set(getChannelReference(websiteId), websiteFields);
    transaction.create(reference, {
      ...createQueuedFields(advert),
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
