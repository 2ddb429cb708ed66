import { getBoatTitle, type Boat } from '../domain/boat';
import type { Session } from './session/Session';
import { diffFields } from './sync/diffFields';

/** `boat` is the version that the user started editing. */
export function updateBoat(session: Session, boat: Boat, fields: Partial<Boat>): Promise<void> {
  return session.sync.enqueueMutation(getBoatTitle(boat), [
    { kind: 'update', collection: 'boats', id: boat.id, changes: diffFields(boat, fields) },
  ]);
}
