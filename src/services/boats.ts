import { createBoatCopy, getBoatTitle, type Boat, type BoatInput } from '../domain/boat';
import { createRecord, deleteRecord, updateRecord } from './recordMutations';
import type { Session } from './session/Session';
import type { FieldChange } from './sync/mutation';

function enqueueChanges(session: Session, boat: Boat, changes: FieldChange[]): Promise<void> {
  return session.sync.enqueueMutation(getBoatTitle(boat), [
    { kind: 'update', collection: 'boats', id: boat.id, changes },
  ]);
}

/** Returns the new boat's id. */
export async function createBoat(session: Session, input: BoatInput): Promise<string> {
  const fields = {
    ...input,
    photos: [],
    sharedToMarketplace: false,
    listerUserId: session.userId,
    createdAt: Date.now(),
  };
  return createRecord(session, 'boats', getBoatTitle(input), fields);
}

/** Returns the copy's id. */
export function copyBoat(session: Session, boat: Boat): Promise<string> {
  return createBoat(session, createBoatCopy(boat));
}

/** `boat` is the version that the user started editing. */
export function updateBoat(session: Session, boat: Boat, fields: Partial<Boat>): Promise<void> {
  return updateRecord(session, 'boats', getBoatTitle(boat), boat, fields);
}

/** Triggers then remove the boat's links and photo files. */
export function deleteBoat(session: Session, boat: Boat): Promise<void> {
  return deleteRecord(session, 'boats', getBoatTitle(boat), boat.id);
}

export function appendPhoto(session: Session, boat: Boat, url: string): Promise<void> {
  return enqueueChanges(session, boat, [
    { operation: 'appendPhotos', path: ['photos'], urls: [url] },
  ]);
}

/** A trigger then removes the file. */
export function removePhoto(session: Session, boat: Boat, url: string): Promise<void> {
  return enqueueChanges(session, boat, [
    { operation: 'removePhotos', path: ['photos'], urls: [url] },
  ]);
}

/** Puts `urls` first, in that order. Any other photo follows them. */
export function reorderPhotos(session: Session, boat: Boat, urls: string[]): Promise<void> {
  return enqueueChanges(session, boat, [{ operation: 'reorderPhotos', path: ['photos'], urls }]);
}
