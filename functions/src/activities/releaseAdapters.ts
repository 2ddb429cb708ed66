import type { ActivitiesAdapters } from './createActivitiesFunctions';

export const activitiesAdapters: ActivitiesAdapters = {};
