import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import type { Boat } from '../../../src/domain/boat';
import { channelSchema, isPortal } from '../../../src/domain/channel';
import { storedTimestamp } from '../../../src/domain/fields';
import type { Listing } from '../../../src/domain/listing';
import type { Workgroup } from '../../../src/domain/workgroup';
import type { WriteEvent } from '../shared/createWriteTrigger';
import { fetchDocuments, findRecord, queryWorkgroup } from '../shared/records';
import { canStayListed, createAdvert, createFeedEntry } from './advert';
import { findPortal, getChannelReference } from './channelDocuments';
import { createOffice } from './formats/FeedFormat';
import { fetchListedBoats, getListingReference } from './listedBoats';
import { fetchActiveOffice, validateAdvert } from './portalFeed';
import { createQueuedFields } from './publishBoat';
import type { PublishingContext } from './PublishingContext';
import { ignoreStaleWrite, storeSyncResult } from './storeSyncResult';
import { syncPortal } from './syncPortal';

/** Queues the listings of an edited boat, or deletes them when it can no longer be listed. */
export async function updateBoatListings(
  { mediaBucket }: PublishingContext,
  { before, after }: WriteEvent<Boat>,
): Promise<void> {
  if (!before) return;
  const writtenAdvert = after && createAdvert(after, mediaBucket);
  if (isDeepStrictEqual(createAdvert(before, mediaBucket), writtenAdvert)) return;
  // A sale withdraws the earlier listings even if the boat is available again when its event arrives.
  const withdrawalTime = writtenAdvert && !canStayListed(writtenAdvert) ? after.updatedAt : 0;

  await getFirestore().runTransaction(async transaction => {
    const listings = await transaction.get(
      queryWorkgroup('listings', before.workgroupId).where('boatId', '==', before.id),
    );
    if (listings.empty) return;
    const boat = await findRecord('boats', before.workgroupId, before.id, transaction);
    const entry = boat && createFeedEntry(boat, mediaBucket);
    const queuedFields = entry && canStayListed(entry.advert) ? createQueuedFields(entry) : null;
    for (const document of listings.docs) {
      const publishedAt = storedTimestamp.parse(document.get('publishedAt'));
      if (!queuedFields || publishedAt < withdrawalTime) transaction.delete(document.ref);
      else if (document.get('advertHash') !== queuedFields.advertHash)
        transaction.update(document.ref, queuedFields);
    }
  });
}

async function deliverWithdrawal(context: PublishingContext, listing: Listing, runId: string) {
  const portal = await findPortal(listing.channel);
  if (portal?.delivery !== 'push') return;
  await getChannelReference(portal.id)
    .update({ withdrawnBoatIds: FieldValue.arrayUnion(listing.boatId) })
    .catch(ignoreStaleWrite);
  await syncPortal(context, portal, runId);
}

async function deliverQueuedListing(context: PublishingContext, listing: Listing, runId: string) {
  const document = await getListingReference(listing.channel, listing.externalId).get();
  if (document.get('state') !== 'queued') return;
  const portal = await findPortal(listing.channel);
  if (portal?.delivery === 'push') return syncPortal(context, portal, runId);

  const [boat] = await fetchListedBoats(context.mediaBucket, [document]);
  if (!boat) return;
  if (!portal) return storeSyncResult(boat, { error: null, missingFields: [] });
  const office = await fetchActiveOffice(listing.workgroupId);
  if (office) await storeSyncResult(boat, validateAdvert(portal.format, office, boat.advert));
}

/** Each listing has its own event, so one channel's failure or delay never blocks another. */
export async function deliverListing(
  context: PublishingContext,
  { id, before, after }: WriteEvent<Listing>,
): Promise<void> {
  if (after?.state === 'queued') await deliverQueuedListing(context, after, id);
  else if (before && !after) await deliverWithdrawal(context, before, id);
}

/** Syncs every portal after a change of the company details, and after a reactivation. */
export async function syncWorkgroupPortals(
  context: PublishingContext,
  { id, before, after }: WriteEvent<Workgroup>,
): Promise<void> {
  if (!before || !after?.active) return;
  if (before.active && isDeepStrictEqual(createOffice(before), createOffice(after))) return;
  const channels = await fetchDocuments(channelSchema, queryWorkgroup('channels', after.id));
  await Promise.all(channels.filter(isPortal).map(portal => syncPortal(context, portal, id)));
}
