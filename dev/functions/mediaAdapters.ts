import type { MediaAdapters } from '../../functions/src/media/createMediaFunctions';

export const mediaAdapters: MediaAdapters = {};
