import { setGlobalOptions } from 'firebase-functions/options';
import { FUNCTIONS_REGION } from '../../src/domain/callable';
import {
  createActivitiesFunctions,
  type ActivitiesAdapters,
} from './activities/createActivitiesFunctions';
import { createChatFunctions, type ChatAdapters } from './chat/createChatFunctions';
import { createDeletionFunctions } from './deletion/createDeletionFunctions';
import { createEncyclopaediaFunctions } from './encyclopaedia/createEncyclopaediaFunctions';
import { createImportsFunctions } from './imports/createImportsFunctions';
import { createMarketplaceFunctions } from './marketplace/createMarketplaceFunctions';
import { createMatchesFunctions } from './matches/createMatchesFunctions';
import { createMediaFunctions, type MediaAdapters } from './media/createMediaFunctions';
import { createMembersFunctions } from './members/createMembersFunctions';
import {
  createPublishingFunctions,
  type PublishingAdapters,
} from './publishing/createPublishingFunctions';
import { createQuotesFunctions } from './quotes/createQuotesFunctions';
import { createShowsFunctions } from './shows/createShowsFunctions';

type FunctionAdapters = ActivitiesAdapters & ChatAdapters & MediaAdapters & PublishingAdapters;

/** Returns every Cloud Function under its deployed name. */
export function createFunctions(adapters: FunctionAdapters) {
  setGlobalOptions({ region: FUNCTIONS_REGION });
  return {
    ...createActivitiesFunctions(adapters),
    ...createChatFunctions(adapters),
    ...createDeletionFunctions(),
    ...createEncyclopaediaFunctions(),
    ...createImportsFunctions(),
    ...createMarketplaceFunctions(),
    ...createMatchesFunctions(),
    ...createMediaFunctions(adapters),
    ...createMembersFunctions(adapters),
    ...createPublishingFunctions(adapters),
    ...createQuotesFunctions(adapters),
    ...createShowsFunctions(),
  };
}
