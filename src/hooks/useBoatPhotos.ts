import { useMemo } from 'react';
import { usePhotoUploadQueue } from '../context/PhotoUploadContext';
import { sortPhotos, type Boat } from '../domain/boat';
import type { PhotoUpload } from '../services/PhotoUploadQueue';
import { useObservable } from './useObservable';

export interface BoatPhoto {
  uri: string;
  /** Set while the photo exists only on this phone. */
  upload?: PhotoUpload;
}

/** The boat's photos in order, followed by those that this phone has yet to upload. */
export function useBoatPhotos({ id, photos }: Boat): BoatPhoto[] {
  const uploads = useObservable(usePhotoUploadQueue().uploads);
  return useMemo(
    () => [
      ...sortPhotos(photos).map(({ url }) => ({ uri: url })),
      ...uploads.filter(({ boatId }) => boatId === id).map(upload => ({ uri: upload.uri, upload })),
    ],
    [id, photos, uploads],
  );
}
