import type { PublishingAdapters } from '../../functions/src/publishing/createPublishingFunctions';

export const publishingAdapters: PublishingAdapters = {};
