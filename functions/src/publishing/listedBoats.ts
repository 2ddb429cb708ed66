import { getFirestore, type DocumentSnapshot, type Query } from 'firebase-admin/firestore';
import { boatSchema } from '../../../src/domain/boat';
import { listingSchema, type Listing } from '../../../src/domain/listing';
import type { MediaBucket } from '../media/MediaBucket';
import { parseDocument } from '../shared/records';
import { canStayListed, createFeedEntry, type FeedEntry } from './advert';

export interface ListedBoat extends FeedEntry {
  listing: Listing;
  listingDocument: DocumentSnapshot;
  listerUserId: string;
}

export function getListingReference(channelId: string, externalId: string) {
  return getFirestore().doc(`listings/${channelId}_${externalId}`);
}

export function queryChannelListings(channelId: string): Query {
  return getFirestore().collection('listings').where('channel', '==', channelId);
}

/**
 * Joins listings with the current version of their boats, in order. A boat that must be withdrawn
 * is omitted, even if the trigger has not deleted its listing yet.
 */
export async function fetchListedBoats(
  mediaBucket: MediaBucket,
  listingDocuments: DocumentSnapshot[],
): Promise<ListedBoat[]> {
  const firestore = getFirestore();
  const entries = listingDocuments.flatMap(listingDocument => {
    const listing = parseDocument(listingSchema, listingDocument);
    return listing ? [{ listing, listingDocument }] : [];
  });
  if (entries.length === 0) return [];

  const boatDocuments = await firestore.getAll(
    ...entries.map(({ listing }) => firestore.doc(`boats/${listing.boatId}`)),
  );
  return entries.flatMap((entry, index) => {
    const boat = parseDocument(boatSchema, boatDocuments[index]);
    if (boat?.workgroupId !== entry.listing.workgroupId) return [];
    const feedEntry = createFeedEntry(boat, mediaBucket);
    return canStayListed(feedEntry.advert)
      ? [{ ...entry, ...feedEntry, listerUserId: boat.listerUserId }]
      : [];
  });
}
