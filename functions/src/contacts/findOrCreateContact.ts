import { getFirestore, Timestamp, type Transaction } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import { contactSchema, type Contact, type ContactInput } from '../../../src/domain/contact';
import { mergeContactDetails } from '../../../src/domain/mergeContactDetails';
import { addUpdatedAt } from '../shared/records';
import {
  buildDuplicateKeysDocument,
  fetchWorkgroupCountry,
  getDuplicateKeysReference,
} from './duplicateKeys';
import { findDuplicateContact } from './findDuplicateContact';

interface Lead extends Pick<Contact, 'workgroupId' | 'ownerUserId' | 'leadSource'> {
  /** Already validated with `contactInputSchema`. */
  input: ContactInput;
  /** Epoch milliseconds. The earliest consent is kept, in whatever order leads arrive. */
  marketingConsentAt?: number | null;
}

/**
 * Creates the lead's contact, or completes the existing one without overwriting anything. It reads
 * and then writes, so the caller must finish its own transactional reads first.
 */
export async function findOrCreateContact(
  transaction: Transaction,
  { workgroupId, ownerUserId, leadSource, input, marketingConsentAt }: Lead,
): Promise<Contact> {
  const country = await fetchWorkgroupCountry(workgroupId);
  const existingContact = await findDuplicateContact(transaction, workgroupId, input);
  const consentTimes = [existingContact?.marketingConsentAt, marketingConsentAt].filter(
    time => typeof time === 'number',
  );
  const fields = {
    ...(existingContact
      ? mergeContactDetails(existingContact, input, country)
      : { ...input, workgroupId, ownerUserId, leadSource, createdAt: Timestamp.now() }),
    marketingConsentAt:
      consentTimes.length > 0 ? Timestamp.fromMillis(Math.min(...consentTimes)) : null,
  };

  const contacts = getFirestore().collection('contacts');
  const reference = existingContact ? contacts.doc(existingContact.id) : contacts.doc();
  const contact = contactSchema.parse({ ...existingContact, ...fields, id: reference.id });
  if (!isDeepStrictEqual(contact, existingContact)) {
    transaction.set(reference, addUpdatedAt(fields), { merge: true });
    transaction.set(
      getDuplicateKeysReference(contact.id),
      buildDuplicateKeysDocument(contact, country),
    );
  }
  return contact;
}
