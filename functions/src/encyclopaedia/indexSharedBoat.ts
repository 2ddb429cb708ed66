import { getFirestore, type DocumentSnapshot } from 'firebase-admin/firestore';
import { boatSchema, getBoatTitle, isOnMarketplace } from '../../../src/domain/boat';
import { parseDocument } from '../shared/records';
import { createSearchKeys } from './searchKeys';

/** Returns null for a boat that is deleted or that other workgroups cannot read. */
export function getSharedTitle(document: DocumentSnapshot | undefined): string | null {
  const boat = parseDocument(boatSchema, document);
  return boat && isOnMarketplace(boat) ? getBoatTitle(boat) : null;
}

/** Makes `sharedBoatIndex/{boatId}` agree with the boat's current state. */
export function indexSharedBoat(boatId: string): Promise<void> {
  const firestore = getFirestore();
  const indexReference = firestore.doc(`sharedBoatIndex/${boatId}`);
  return firestore.runTransaction(async transaction => {
    const title = getSharedTitle(await transaction.get(firestore.doc(`boats/${boatId}`)));
    if (title === null) transaction.delete(indexReference);
    else transaction.set(indexReference, { searchKeys: createSearchKeys(title) });
  });
}
