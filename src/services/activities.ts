import { collection, limit, onSnapshot, orderBy, query, where } from 'firebase/firestore';
import {
  activitySchema,
  translateNoteContract,
  UNCACHED_ACTIVITY_TYPES,
  type Activity,
} from '../domain/activity';
import type { Contact } from '../domain/contact';
import type { Locale } from '../domain/locale';
import { createActivityWrite } from './activityWrites';
import { callFunction } from './callFunction';
import { parseDocuments } from './parseDocuments';
import { deleteRecord } from './recordMutations';
import type { Session } from './session/Session';
import { diffFields } from './sync/diffFields';

/** Returns the new activity's id. */
export async function logActivity(
  session: Session,
  contact: Contact,
  type: 'call' | 'email' | 'note',
  text = '',
): Promise<string> {
  const write = createActivityWrite(session, { type, contactId: contact.id, text });
  await session.sync.enqueueMutation(contact.name, [write]);
  return write.id;
}

export async function updateActivityText(
  session: Session,
  contact: Contact,
  activity: Activity,
  text: string,
): Promise<void> {
  if (text === activity.text) return;
  // Always clears `translations`: the server may hold one that this phone has not received.
  const changes = diffFields({}, { text, lang: null, translations: {} });
  await session.sync.enqueueMutation(contact.name, [
    { kind: 'update', collection: 'activities', id: activity.id, changes },
  ]);
}

export function deleteActivity(
  session: Session,
  contact: Contact,
  activityId: string,
): Promise<void> {
  return deleteRecord(session, 'activities', contact.name, activityId);
}

/** The translation arrives through sync, in the activity's `translations`. */
export async function requestTranslation(
  session: Session,
  activityId: string,
  targetLang: Locale,
): Promise<void> {
  await callFunction(session, translateNoteContract, { activityId, targetLang });
}

/** Delivers the contact's newest `maxCount` activities of the types that the phone does not cache. */
export function subscribeToUncachedActivities(
  { firestore, workgroupId }: Session,
  { contactId, maxCount }: { contactId: string; maxCount: number },
  onData: (activities: Activity[]) => void,
  onError: (error: unknown) => void,
): () => void {
  const activityQuery = query(
    collection(firestore, 'activities'),
    where('workgroupId', '==', workgroupId),
    where('contactId', '==', contactId),
    where('type', 'in', UNCACHED_ACTIVITY_TYPES),
    orderBy('at', 'desc'),
    limit(maxCount),
  );
  return onSnapshot(
    activityQuery,
    snapshot => onData(parseDocuments(activitySchema, snapshot.docs)),
    onError,
  );
}
