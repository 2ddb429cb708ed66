import { getFirestore, type DocumentReference } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import { boatSchema, isOnMarketplace } from '../../../src/domain/boat';
import { createOfferedBoat, networkOfferSchema } from '../../../src/domain/networkOffer';
import { addUpdatedAt, fetchDocument, parseDocument } from '../shared/records';

/** Copies the boat's current state into the offer, or deletes an offer that has no shared boat. */
export function refreshNetworkOffer(reference: DocumentReference): Promise<void> {
  return getFirestore().runTransaction(async transaction => {
    const document = await transaction.get(reference);
    const offer = parseDocument(networkOfferSchema.omit({ boat: true }), document);
    if (!offer) return;

    const boat = await fetchDocument(
      boatSchema,
      getFirestore().doc(`boats/${offer.boatId}`),
      transaction,
    );
    if (!boat || !isOnMarketplace(boat) || boat.workgroupId === offer.workgroupId) {
      transaction.delete(reference);
    } else if (!isDeepStrictEqual(document.get('boat'), createOfferedBoat(boat))) {
      transaction.update(reference, addUpdatedAt({ boat: createOfferedBoat(boat) }));
    }
  });
}

export async function refreshOffersOfBoat(boatId: string): Promise<void> {
  const offers = await getFirestore()
    .collection('networkOffers')
    .where('boatId', '==', boatId)
    .select()
    .get();
  await Promise.all(offers.docs.map(offer => refreshNetworkOffer(offer.ref)));
}
