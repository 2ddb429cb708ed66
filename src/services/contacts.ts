import { getBoatTitle, type Boat } from '../domain/boat';
import type { Contact, ContactInput } from '../domain/contact';
import { getLinkId, type ContactBoatLink } from '../domain/contactBoatLink';
import type { Session } from './session/Session';
import { diffFields } from './sync/diffFields';
import type { Write } from './sync/mutation';

/** Returns the new contact's id. */
export async function createContact(session: Session, input: ContactInput): Promise<string> {
  const id = session.sync.createId();
  const fields = { ...input, ownerUserId: session.userId, createdAt: Date.now() };
  await session.sync.enqueueMutation(input.name, [
    { kind: 'create', collection: 'contacts', id, fields },
  ]);
  return id;
}

/** `contact` is the version that the user started editing. */
export function updateContact(
  session: Session,
  contact: Contact,
  fields: Partial<ContactInput & Pick<Contact, 'ownerUserId'>>,
): Promise<void> {
  return session.sync.enqueueMutation(contact.name, [
    {
      kind: 'update',
      collection: 'contacts',
      id: contact.id,
      changes: diffFields(contact, fields),
    },
  ]);
}

/** The server then removes the contact's links, matches and activities. */
export function deleteContact(session: Session, contact: Contact): Promise<void> {
  return session.sync.enqueueMutation(contact.name, [
    { kind: 'delete', collection: 'contacts', id: contact.id },
  ]);
}

/** Replaces the kind of an existing link between the two. */
export function linkBoat(
  session: Session,
  contact: Contact,
  boatId: string,
  kind: ContactBoatLink['kind'],
): Promise<void> {
  return session.sync.enqueueMutation(contact.name, [
    {
      kind: 'create',
      collection: 'contactBoatLinks',
      id: getLinkId(contact.id, boatId),
      fields: { contactId: contact.id, boatId, kind },
    },
  ]);
}

/** Also clears the boat's `ownerContactId` if it names the contact. */
export function unlinkBoat(session: Session, contact: Contact, boat: Boat): Promise<void> {
  const writes = [...session.sync.store.getRecords('contactBoatLinks').values()]
    .filter(link => link.contactId === contact.id && link.boatId === boat.id)
    .map(({ id }): Write => ({ kind: 'delete', collection: 'contactBoatLinks', id }));
  if (boat.ownerContactId === contact.id) {
    const changes = diffFields(boat, { ownerContactId: null });
    writes.push({ kind: 'update', collection: 'boats', id: boat.id, changes });
  }
  return session.sync.enqueueMutation(getBoatTitle(boat), writes);
}
