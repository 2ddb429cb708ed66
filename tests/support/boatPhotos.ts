import { uploadFakeMedia } from '../../dev/fakes/createFakeMediaStore';
import { photoListSchema, sortPhotos } from '../../src/domain/boat';
import { createMediaPath } from '../../src/domain/media';
import { createBoat, createTestId, fetchServerDocument, type TestUser } from './factories';

/** Creates a boat with one stored file for each of `contents`. */
export async function createBoatWithPhotos(user: TestUser, contents: string[]) {
  const id = createTestId();
  const photos = await Promise.all(
    contents.map(async (content, order) => {
      const path = createMediaPath(user.workgroupId, `boats/${id}`, createTestId(), 'jpg');
      return { url: await uploadFakeMedia(path, btoa(content)), order };
    }),
  );
  return { ...(await createBoat(user, { id, photos })), photos };
}

/** Returns the content of each photo's file, with null for a missing one. */
export function fetchFileContents(photos: { url: string }[]): Promise<(string | null)[]> {
  return Promise.all(
    photos.map(async ({ url }) => {
      const response = await fetch(url);
      return response.ok ? response.text() : null;
    }),
  );
}

/** Returns the contents of the boat's photos, in the server's order. */
export async function fetchPhotoContents(boatId: string): Promise<(string | null)[]> {
  const boat = await fetchServerDocument(`boats/${boatId}`);
  return fetchFileContents(sortPhotos(photoListSchema.parse(boat?.photos)));
}
