import { FieldPath, Timestamp } from 'firebase-admin/firestore';
import { getWebsiteChannel } from '../../../src/domain/channel';
import { isWithinBounds } from '../../../src/domain/isWithinBounds';
import type { PublicBoatPage } from '../../../src/domain/publicBoat';
import { splitSearchWords } from '../../../src/domain/searchText';
import type { MediaBucket } from '../media/MediaBucket';
import type { Advert } from '../publishing/advert';
import {
  fetchListedBoats,
  getListingReference,
  queryChannelListings,
  type ListedBoat,
} from '../publishing/listedBoats';
import { ApiError } from './ApiError';
import { createPublicBoat } from './createPublicBoat';
import type { BoatQuery } from './requestSchemas';

const SCAN_BATCH_SIZE = 100;

/** An unknown value fails every bound, so a price filter cannot reveal a price on request. */
function matchesQuery(advert: Advert, query: BoatQuery): boolean {
  const searchText = splitSearchWords(
    `${advert.make} ${advert.model} ${advert.location.town}`,
  ).join(' ');
  return (
    (!query.type || advert.type === query.type) &&
    (!query.condition || advert.condition === query.condition) &&
    isWithinBounds(advert.priceEur, query.minPriceEur, query.maxPriceEur) &&
    isWithinBounds(advert.lengthM, query.minLengthM, query.maxLengthM) &&
    isWithinBounds(advert.year, query.minYear, query.maxYear) &&
    splitSearchWords(query.q).every(word => searchText.includes(word))
  );
}

/** Reads listings, most recently published first, only until the page is full. */
export async function listPublishedBoats(
  mediaBucket: MediaBucket,
  workgroupId: string,
  query: BoatQuery,
): Promise<PublicBoatPage> {
  const channelId = getWebsiteChannel(workgroupId).id;
  const allListings = queryChannelListings(channelId)
    .orderBy('publishedAt', 'desc')
    .orderBy(FieldPath.documentId(), 'desc');
  const [cursorTime, cursorId] = query.cursor?.split('-') ?? [];
  let remainingListings = cursorId
    ? allListings.startAfter(
        Timestamp.fromMillis(Number(cursorTime)),
        getListingReference(channelId, cursorId),
      )
    : allListings;

  // One match beyond the page shows that another page exists.
  let batchSize = query.limit + 1;
  const matches: ListedBoat[] = [];
  while (matches.length <= query.limit) {
    const { docs } = await remainingListings.limit(batchSize).get();
    const boats = await fetchListedBoats(mediaBucket, docs);
    matches.push(...boats.filter(({ advert }) => matchesQuery(advert, query)));
    if (docs.length < batchSize) break;
    remainingListings = allListings.startAfter(docs.at(-1));
    batchSize = SCAN_BATCH_SIZE;
  }

  const page = matches.slice(0, query.limit);
  const lastListing = matches.length > query.limit ? page.at(-1)?.listing : undefined;
  return {
    boats: page.map(({ advert }) => createPublicBoat(advert, query.lang)),
    nextCursor: lastListing ? `${lastListing.publishedAt}-${lastListing.externalId}` : null,
  };
}

export async function requirePublishedBoat(
  mediaBucket: MediaBucket,
  workgroupId: string,
  externalId: string,
): Promise<ListedBoat> {
  const document = await getListingReference(getWebsiteChannel(workgroupId).id, externalId).get();
  const [boat] = await fetchListedBoats(mediaBucket, [document]);
  if (boat?.listing.workgroupId !== workgroupId)
    throw new ApiError(404, `No published boat has the id ${externalId}`);
  return boat;
}
