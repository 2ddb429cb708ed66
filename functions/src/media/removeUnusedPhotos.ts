import type { Boat } from '../../../src/domain/boat';
import { findMediaPath, isMediaUrl } from '../../../src/domain/media';
import { findRecord } from '../shared/records';
import type { MediaBucket } from './MediaBucket';

const REMOVAL_TIMEOUT_MS = 20_000;

type BoatPhotos = Pick<Boat, 'id' | 'workgroupId' | 'photos'>;

function hasPhoto(boat: BoatPhotos | null, url: string): boolean {
  return boat !== null && boat.photos.some(photo => photo.url === url);
}

async function removeFile(bucket: MediaBucket, path: string): Promise<void> {
  const { ok, status } = await fetch(await bucket.signRemoval(path), {
    method: 'DELETE',
    signal: AbortSignal.timeout(REMOVAL_TIMEOUT_MS),
  });
  if (!ok && status !== 404) throw new Error(`DELETE ${path} returned status ${status}`);
}

/** Removes the files that one write took off a boat. `after` is null for a deleted boat. */
export async function removeUnusedPhotos(
  bucket: MediaBucket,
  before: BoatPhotos,
  after: BoatPhotos | null,
): Promise<void> {
  const { id, workgroupId } = before;
  const baseUrl = bucket.getBaseUrl();
  const removedUrls = before.photos
    .map(photo => photo.url)
    .filter(url => !hasPhoto(after, url) && isMediaUrl(url, baseUrl, workgroupId, `boats/${id}`));
  if (removedUrls.length === 0) return;

  // The event can arrive after a later write has restored the photo.
  const currentBoat = await findRecord('boats', workgroupId, id);
  const unusedPaths = removedUrls
    .filter(url => !hasPhoto(currentBoat, url))
    .flatMap(url => findMediaPath(url, baseUrl) ?? []);
  await Promise.all(unusedPaths.map(path => removeFile(bucket, path)));
}
