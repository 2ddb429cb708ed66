import { onDocumentWritten } from 'firebase-functions/firestore';
import type { z } from 'zod';
import { boatSchema } from '../../../src/domain/boat';
import { getCallSuggestionsContract } from '../../../src/domain/callSuggestions';
import { contactSchema } from '../../../src/domain/contact';
import { contactBoatLinkSchema } from '../../../src/domain/contactBoatLink';
import { createCallable } from '../shared/createCallable';
import { parseDocument } from '../shared/records';
import { getCallSuggestions } from './getCallSuggestions';
import { handleBoatWrite, handleContactWrite, handleLinkWrite } from './handleWrites';

function createWriteTrigger<Fields>(
  document: string,
  schema: z.ZodType<Fields>,
  handleWrite: (before: Fields | null, after: Fields | null) => Promise<void>,
) {
  return onDocumentWritten({ document, retry: true, timeoutSeconds: 300 }, ({ data }) =>
    handleWrite(parseDocument(schema, data?.before), parseDocument(schema, data?.after)),
  );
}

export function createMatchesFunctions() {
  return {
    matchContactOnWrite: createWriteTrigger(
      'contacts/{contactId}',
      contactSchema,
      handleContactWrite,
    ),
    matchBoatOnWrite: createWriteTrigger('boats/{boatId}', boatSchema, handleBoatWrite),
    matchLinkOnWrite: createWriteTrigger(
      'contactBoatLinks/{linkId}',
      contactBoatLinkSchema,
      handleLinkWrite,
    ),
    getCallSuggestions: createCallable(getCallSuggestionsContract, getCallSuggestions),
  };
}
