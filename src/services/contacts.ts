import { getBoatTitle, type Boat } from '../domain/boat';
import type { Contact, ContactInput } from '../domain/contact';
import { getLinkId, type ContactBoatLink } from '../domain/contactBoatLink';
import { listTags } from '../domain/contactTags';
import { findDuplicates, getDuplicateKeys } from '../domain/duplicates';
import { createRecord, deleteRecord, updateRecord } from './recordMutations';
import type { Session } from './session/Session';
import { diffFields } from './sync/diffFields';
import type { Write } from './sync/mutation';

function listCachedContacts({ sync }: Session): Contact[] {
  return [...sync.store.getRecords('contacts').values()];
}

/** The workgroup's tags, the most frequent first. */
export function listKnownTags(session: Session): string[] {
  return listTags(listCachedContacts(session));
}

/** Returns a contact that `input` duplicates, unless it adds no key to those of `editedContact`. */
export function findNewDuplicate(
  session: Session,
  input: ContactInput,
  editedContact: Contact | undefined,
): Contact | undefined {
  const country =
    session.sync.store.getRecords('workgroups').get(session.workgroupId)?.country ?? '';
  const previousKeys = editedContact ? getDuplicateKeys(editedContact, country) : [];
  if (getDuplicateKeys(input, country).every(key => previousKeys.includes(key))) return undefined;
  return findDuplicates(input, listCachedContacts(session), country).find(
    ({ id }) => id !== editedContact?.id,
  );
}

/** Returns the new contact's id. */
export async function createContact(session: Session, input: ContactInput): Promise<string> {
  const fields = { ...input, ownerUserId: session.userId, createdAt: Date.now() };
  return createRecord(session, 'contacts', input.name, fields);
}

/** `contact` is the version that the user started editing. */
export function updateContact(
  session: Session,
  contact: Contact,
  fields: Partial<ContactInput & Pick<Contact, 'ownerUserId' | 'marketingConsentAt'>>,
): Promise<void> {
  return updateRecord(session, 'contacts', contact.name, contact, fields);
}

/** The server then removes the contact's links, matches and activities. */
export function deleteContact(session: Session, contact: Contact): Promise<void> {
  return deleteRecord(session, 'contacts', contact.name, contact.id);
}

/** Replaces the kind of an existing link between the two. */
export async function linkBoat(
  session: Session,
  contact: Contact,
  boatId: string,
  kind: ContactBoatLink['kind'],
): Promise<void> {
  const link = { contactId: contact.id, boatId, kind };
  await createRecord(
    session,
    'contactBoatLinks',
    contact.name,
    link,
    getLinkId(contact.id, boatId),
  );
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
