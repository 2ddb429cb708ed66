import type { ActivitiesAdapters } from '../../functions/src/activities/createActivitiesFunctions';

export const activitiesAdapters: ActivitiesAdapters = {};
