import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { EMPTY_CONTACT_INPUT, EMPTY_HABITS } from '../../../src/domain/contact';
import { getNetworkOfferId } from '../../../src/domain/networkOffer';
import { getVisitorIdentity, showVisitSchema, type ShowVisit } from '../../../src/domain/showVisit';
import { findOrCreateContact } from '../contacts/findOrCreateContact';
import { addUpdatedAt, fetchDocument, findRecord } from '../shared/records';

/** Returns the visit's `boatId` if the workgroup lists or offers that boat. */
async function verifyBoatId({ workgroupId, boatId }: ShowVisit): Promise<string | null> {
  if (!boatId) return null;
  const record =
    (await findRecord('boats', workgroupId, boatId)) ??
    (await findRecord('networkOffers', workgroupId, getNetworkOfferId(workgroupId, boatId)));
  return record ? boatId : null;
}

/** Finds or creates the contact and logs `show_visit`. A visit that has a `contactId` is done. */
export function processShowVisit(visitId: string): Promise<void> {
  const firestore = getFirestore();
  const reference = firestore.doc(`showVisits/${visitId}`);
  return firestore.runTransaction(async transaction => {
    const visit = await fetchDocument(showVisitSchema, reference, transaction);
    if (!visit || visit.contactId) return;

    const { workgroupId, byUserId, boatTypes, marketingConsentAt } = visit;
    const [show, boatId] = await Promise.all([
      findRecord('shows', workgroupId, visit.showId),
      verifyBoatId(visit),
    ]);
    const contact = await findOrCreateContact(transaction, {
      workgroupId,
      marketingConsentAt,
      ownerUserId: byUserId,
      leadSource: 'show',
      input: {
        ...EMPTY_CONTACT_INPUT,
        ...getVisitorIdentity(visit),
        habits: { ...EMPTY_HABITS, boatTypes },
      },
    });
    transaction.create(
      firestore.collection('activities').doc(),
      addUpdatedAt({
        workgroupId,
        byUserId,
        boatId,
        type: 'show_visit',
        contactId: contact.id,
        showId: show?.id ?? null,
        text: show?.name ?? '',
        at: Timestamp.fromMillis(visit.at),
      }),
    );
    transaction.update(reference, addUpdatedAt({ contactId: contact.id }));
  });
}
