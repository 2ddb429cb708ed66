import { onDocumentDeleted } from 'firebase-functions/firestore';
import { queryWorkgroup } from '../shared/records';
import { deleteMatching, replaceFieldValue } from '../shared/updateInBatches';
import { createDeletionTrigger } from './createDeletionTrigger';
import { handleBoardDeletion } from './handleBoardDeletion';

/** Quotes are commercial records, so they keep their copy of the name, as cards keep their title. */
async function removeContactReferences(workgroupId: string, contactId: string): Promise<void> {
  await replaceFieldValue(queryWorkgroup('cards', workgroupId), 'contactId', contactId, null);
  await replaceFieldValue(queryWorkgroup('boats', workgroupId), 'ownerContactId', contactId, null);
  for (const collection of ['contactBoatLinks', 'activities', 'showVisits']) {
    await deleteMatching(
      queryWorkgroup(collection, workgroupId).where('contactId', '==', contactId),
    );
  }
}

async function removeBoatReferences(workgroupId: string, boatId: string): Promise<void> {
  await replaceFieldValue(queryWorkgroup('cards', workgroupId), 'boatId', boatId, null);
  for (const collection of ['contactBoatLinks', 'boatInterest']) {
    await deleteMatching(queryWorkgroup(collection, workgroupId).where('boatId', '==', boatId));
  }
}

export function createDeletionFunctions() {
  return {
    onContactDeleted: createDeletionTrigger('contacts/{contactId}', removeContactReferences),
    onBoatDeleted: createDeletionTrigger('boats/{boatId}', removeBoatReferences),
    onLinkDeleted: createDeletionTrigger('contactBoatLinks/{linkId}'),
    onActivityDeleted: createDeletionTrigger('activities/{activityId}'),
    onBoardDeleted: onDocumentDeleted(
      { document: 'boards/{boardId}', retry: true },
      ({ data }) => data && handleBoardDeletion(data),
    ),
    onCardDeleted: createDeletionTrigger('boards/{boardId}/cards/{cardId}'),
  };
}
