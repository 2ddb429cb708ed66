import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { getActivityTime, OUTREACH_TYPES, type Activity } from '../../../src/domain/activity';
import { addUpdatedAt, findRecord } from '../shared/records';

/** `lastContactAt` only increases, so repeated and reordered events give the same result. */
export async function advanceLastContact(activity: Activity | null): Promise<void> {
  if (!activity || activity.importId !== null || !OUTREACH_TYPES.includes(activity.type)) return;
  const { workgroupId, contactId } = activity;
  const contactTime = getActivityTime(activity);
  await getFirestore().runTransaction(async transaction => {
    const contact = await findRecord('contacts', workgroupId, contactId, transaction);
    if (!contact || (contact.lastContactAt ?? 0) >= contactTime) return;
    transaction.update(
      getFirestore().doc(`contacts/${contact.id}`),
      addUpdatedAt({ lastContactAt: Timestamp.fromMillis(contactTime) }),
    );
  });
}
