import { initializeApp } from 'firebase-admin/app';
import { createFunctions } from './createFunctions';
import { activitiesAdapters } from './activities/releaseAdapters';
import { chatAdapters } from './chat/releaseAdapters';
import { mediaAdapters } from './media/releaseAdapters';
import { publishingAdapters } from './publishing/releaseAdapters';

initializeApp();

export = createFunctions({
  ...activitiesAdapters,
  ...chatAdapters,
  ...mediaAdapters,
  ...publishingAdapters,
});
