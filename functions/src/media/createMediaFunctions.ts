import type { GlobalOptions } from 'firebase-functions/options';
import { boatSchema } from '../../../src/domain/boat';
import { signMediaRemovalContract, signMediaUploadContract } from '../../../src/domain/media';
import { createCallable } from '../shared/createCallable';
import { createWriteTrigger } from '../shared/createWriteTrigger';
import type { MediaBucket } from './MediaBucket';
import { removeUnusedPhotos } from './removeUnusedPhotos';
import { signMediaRemoval, signMediaUpload } from './signMediaRequests';

export interface MediaAdapters {
  mediaBucket: MediaBucket;
  /** Bound to each function that signs a request. `getBaseUrl` needs none. */
  mediaSecrets: GlobalOptions['secrets'];
}

export function createMediaFunctions({ mediaBucket, mediaSecrets: secrets }: MediaAdapters) {
  return {
    signMediaUpload: createCallable(
      signMediaUploadContract,
      (caller, upload) => signMediaUpload(mediaBucket, caller, upload),
      { secrets },
    ),
    signMediaRemoval: createCallable(
      signMediaRemovalContract,
      (caller, { url }) => signMediaRemoval(mediaBucket, caller, url),
      { secrets },
    ),
    removeUnusedPhotos: createWriteTrigger(
      { document: 'boats/{boatId}', secrets },
      boatSchema,
      async ({ before, after }) => {
        if (before) await removeUnusedPhotos(mediaBucket, before, after);
      },
    ),
  };
}
