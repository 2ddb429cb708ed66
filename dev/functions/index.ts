import '../emulatorEnvironment';
import '../adminFirestore';
import { onRequest } from 'firebase-functions/https';
import { createFunctions } from '../../functions/src/createFunctions';
import { activitiesAdapters } from './activitiesAdapters';
import { chatAdapters } from './chatAdapters';
import { mediaAdapters } from './mediaAdapters';
import { publishingAdapters } from './publishingAdapters';

export = {
  ...createFunctions({
    ...activitiesAdapters,
    ...chatAdapters,
    ...mediaAdapters,
    ...publishingAdapters,
  }),
  checkReadiness: onRequest((_request, response) => void response.sendStatus(204)),
};
