import { setGlobalOptions } from 'firebase-functions/options';
import { FUNCTIONS_REGION } from '../../src/domain/callable';
import {
  createActivitiesFunctions,
  type ActivitiesAdapters,
} from './activities/createActivitiesFunctions';
import { createChatFunctions, type ChatAdapters } from './chat/createChatFunctions';
import { createDeletionFunctions } from './deletion/createDeletionFunctions';
import { createEncyclopaediaFunctions } from './encyclopaedia/createEncyclopaediaFunctions';
import { createMatchesFunctions } from './matches/createMatchesFunctions';
import { createMediaFunctions, type MediaAdapters } from './media/createMediaFunctions';
import { createMembersFunctions } from './members/createMembersFunctions';

type FunctionAdapters = ActivitiesAdapters & ChatAdapters & MediaAdapters;

/** Returns every Cloud Function under its deployed name. */
export function createFunctions(adapters: FunctionAdapters) {
  setGlobalOptions({ region: FUNCTIONS_REGION });
  return {
    ...createActivitiesFunctions(adapters),
    ...createChatFunctions(adapters),
    ...createDeletionFunctions(),
    ...createEncyclopaediaFunctions(),
    ...createMatchesFunctions(),
    ...createMediaFunctions(adapters),
    ...createMembersFunctions(adapters),
  };
}
