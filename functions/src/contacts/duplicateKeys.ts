import { getFirestore } from 'firebase-admin/firestore';
import { contactSchema } from '../../../src/domain/contact';
import { getDuplicateKeys, type ContactIdentity } from '../../../src/domain/duplicates';
import { fetchDocument, findRecord } from '../shared/records';

// The keys are not stored in `matches`, so that editing a name, phone or email touches no match.

export function getDuplicateKeysReference(contactId: string) {
  return getFirestore().doc(`duplicateKeys/${contactId}`);
}

/** Returns the content of `duplicateKeys/{contactId}`. It performs no I/O. */
export function buildDuplicateKeysDocument(
  contact: ContactIdentity & { workgroupId: string },
  country: string,
) {
  return { workgroupId: contact.workgroupId, keys: getDuplicateKeys(contact, country) };
}

export async function fetchWorkgroupCountry(workgroupId: string): Promise<string> {
  return (await findRecord('workgroups', workgroupId, workgroupId))?.country ?? '';
}

/** Stores the current keys of a contact, or removes those of a deleted one. */
export function refreshDuplicateKeys(contactId: string): Promise<void> {
  const firestore = getFirestore();
  return firestore.runTransaction(async transaction => {
    // This lock serializes concurrent refreshes, so the last one reads the latest contact.
    const { ref: reference } = await transaction.get(getDuplicateKeysReference(contactId));
    const contact = await fetchDocument(contactSchema, firestore.doc(`contacts/${contactId}`));
    if (!contact) return void transaction.delete(reference);
    const country = await fetchWorkgroupCountry(contact.workgroupId);
    transaction.set(reference, buildDuplicateKeysDocument(contact, country));
  });
}
