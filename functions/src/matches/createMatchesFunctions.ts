import { boatSchema } from '../../../src/domain/boat';
import { getCallSuggestionsContract } from '../../../src/domain/callSuggestions';
import { contactSchema } from '../../../src/domain/contact';
import { contactBoatLinkSchema } from '../../../src/domain/contactBoatLink';
import { createCallable } from '../shared/createCallable';
import { createWriteTrigger } from '../shared/createWriteTrigger';
import { getCallSuggestions } from './getCallSuggestions';
import { handleBoatWrite, handleContactWrite, handleLinkWrite } from './handleWrites';

/** One boat can change the matches of every contact. */
const TRIGGER_OPTIONS = { timeoutSeconds: 300 };

export function createMatchesFunctions() {
  return {
    matchContactOnWrite: createWriteTrigger(
      { document: 'contacts/{contactId}', ...TRIGGER_OPTIONS },
      contactSchema,
      ({ before, after }) => handleContactWrite(before, after),
    ),
    matchBoatOnWrite: createWriteTrigger(
      { document: 'boats/{boatId}', ...TRIGGER_OPTIONS },
      boatSchema,
      ({ before, after }) => handleBoatWrite(before, after),
    ),
    matchLinkOnWrite: createWriteTrigger(
      { document: 'contactBoatLinks/{linkId}', ...TRIGGER_OPTIONS },
      contactBoatLinkSchema,
      ({ before, after }) => handleLinkWrite(before, after),
    ),
    getCallSuggestions: createCallable(getCallSuggestionsContract, getCallSuggestions),
  };
}
