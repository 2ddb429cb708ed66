import type { MediaAdapters } from '../../functions/src/media/createMediaFunctions';
import { MEDIA_URL } from '../config';

/** The development server checks no signatures. */
export const mediaAdapters: MediaAdapters = {
  mediaSecrets: [],
  mediaBucket: {
    getBaseUrl: () => MEDIA_URL,
    signUpload: ({ path }) => Promise.resolve(`${MEDIA_URL}/${path}`),
    signRemoval: path => Promise.resolve(`${MEDIA_URL}/${path}`),
  },
};
