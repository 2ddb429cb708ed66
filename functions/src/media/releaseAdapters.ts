import type { MediaAdapters } from './createMediaFunctions';

export const mediaAdapters: MediaAdapters = {};
