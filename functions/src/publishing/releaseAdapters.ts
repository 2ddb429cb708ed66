import type { PublishingAdapters } from './createPublishingFunctions';

export const publishingAdapters: PublishingAdapters = {};
