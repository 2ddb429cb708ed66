import { onDocumentCreated } from 'firebase-functions/firestore';
import { activitySchema, translateNoteContract } from '../../../src/domain/activity';
import { createCallable } from '../shared/createCallable';
import { parseDocument } from '../shared/records';
import { advanceLastContact } from './advanceLastContact';
import { translateNote } from './translateNote';
import type { Translator } from './Translator';

export interface ActivitiesAdapters {
  translator: Translator;
}

export function createActivitiesFunctions({ translator }: ActivitiesAdapters) {
  return {
    onActivityCreated: onDocumentCreated(
      { document: 'activities/{activityId}', retry: true },
      ({ data }) => advanceLastContact(parseDocument(activitySchema, data)),
    ),
    translateNote: createCallable(translateNoteContract, (caller, request) =>
      translateNote(translator, caller.workgroupId, request),
    ),
  };
}
