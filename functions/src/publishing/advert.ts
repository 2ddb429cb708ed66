import { listFreeFormSpecs, sortPhotos, type Boat } from '../../../src/domain/boat';
import { LOCALES } from '../../../src/domain/locale';
import { isMediaUrl } from '../../../src/domain/media';
import type { MediaBucket } from '../media/MediaBucket';
import { cleanText } from './formats/xml';
import { hashValues } from '../shared/tokens';

/** Stable, short enough for every format, and reveals no internal id. */
export function getExternalId(workgroupId: string, boatId: string): string {
  return hashValues(workgroupId, boatId).slice(0, 20);
}

/** Selects what the public may see of a boat. Feeds and the website API read nothing else. */
export function createAdvert(boat: Boat, mediaBucket: MediaBucket) {
  const mediaBaseUrl = mediaBucket.getBaseUrl();
  return {
    id: getExternalId(boat.workgroupId, boat.id),
    status: boat.status,
    make: cleanText(boat.make),
    model: cleanText(boat.model),
    name: cleanText(boat.name),
    type: boat.type,
    condition: boat.condition,
    year: boat.year,
    lengthM: boat.lengthM,
    beamM: boat.beamM,
    draftM: boat.draftM,
    displacementKg: boat.displacementKg,
    engines: cleanText(boat.engines),
    fuel: boat.fuel,
    fuelL: boat.fuelL,
    waterL: boat.waterL,
    berths: boat.berths,
    priceEur: boat.isPriceOnRequest ? null : boat.priceEur,
    isPriceOnRequest: boat.isPriceOnRequest,
    vatStatus: boat.vatStatus,
    location: { town: cleanText(boat.location.town), country: boat.location.country },
    descriptions: LOCALES.map(lang => ({
      lang,
      text: cleanText(boat.description[lang] ?? ''),
    })).filter(({ text }) => text !== ''),
    specs: listFreeFormSpecs(boat),
    photoUrls: sortPhotos(boat.photos)
      .map(photo => photo.url)
      .filter(
        url =>
          isMediaUrl(url, mediaBaseUrl, boat.workgroupId, `boats/${boat.id}`) &&
          !url.endsWith('.pdf'),
      ),
  };
}

export type Advert = ReturnType<typeof createAdvert>;

export interface FeedEntry {
  advert: Advert;
  /** Epoch milliseconds. */
  modifiedAt: number;
}

export function createFeedEntry(boat: Boat, mediaBucket: MediaBucket): FeedEntry {
  return { advert: createAdvert(boat, mediaBucket), modifiedAt: boat.updatedAt };
}

/** A published boat stays listed while under offer. */
export function canStayListed({ status, photoUrls }: Advert): boolean {
  return (status === 'available' || status === 'under_offer') && photoUrls.length > 0;
}
