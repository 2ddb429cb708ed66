import { onDocumentCreated } from 'firebase-functions/firestore';
import { createDeletionTrigger } from '../deletion/createDeletionTrigger';
import { processShowVisit } from './processShowVisit';

export function createShowsFunctions() {
  return {
    onShowVisitCreated: onDocumentCreated(
      { document: 'showVisits/{visitId}', retry: true },
      ({ params }) => processShowVisit(params.visitId),
    ),
    onShowVisitDeleted: createDeletionTrigger('showVisits/{visitId}'),
    onShowDeleted: createDeletionTrigger('shows/{showId}'),
  };
}
