import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import { contactSchema, type Contact } from '../../../src/domain/contact';
import {
  findDuplicates,
  getDuplicateKeys,
  type ContactIdentity,
} from '../../../src/domain/duplicates';
import { fetchDocuments, findRecord, queryWorkgroup } from '../shared/records';
import { splitIntoChunks } from '../shared/splitIntoChunks';
import { fetchWorkgroupCountry } from './duplicateKeys';

/** Firestore's limit for `array-contains-any`. */
const KEYS_PER_QUERY = 30;
const RECENT_WINDOW_MS = 5 * 60_000;
const RECENT_CONTACT_COUNT = 25;

async function findIndexedIds(transaction: Transaction, workgroupId: string, keys: string[]) {
  const contactIds: string[] = [];
  for (const queryKeys of splitIntoChunks(keys, KEYS_PER_QUERY)) {
    const snapshot = await transaction.get(
      queryWorkgroup('duplicateKeys', workgroupId).where('keys', 'array-contains-any', queryKeys),
    );
    contactIds.push(...snapshot.docs.map(document => document.id));
  }
  return contactIds;
}

/** Returns contacts whose trigger may not have stored their keys yet. */
function fetchRecentContacts(workgroupId: string): Promise<Contact[]> {
  return fetchDocuments(
    contactSchema,
    queryWorkgroup('contacts', workgroupId)
      .where('updatedAt', '>', Timestamp.fromMillis(Date.now() - RECENT_WINDOW_MS))
      .orderBy('updatedAt', 'desc')
      .limit(RECENT_CONTACT_COUNT),
  );
}

/**
 * Returns the contact that `candidate` duplicates, or null. A caller that then creates the contact
 * must write its `duplicateKeys` document in `transaction`, so that a concurrent creator retries.
 */
export async function findDuplicateContact(
  transaction: Transaction,
  workgroupId: string,
  candidate: ContactIdentity,
): Promise<Contact | null> {
  const country = await fetchWorkgroupCountry(workgroupId);

  async function findCurrentDuplicate(contactIds: string[]): Promise<Contact | null> {
    for (const contactId of contactIds) {
      const contact = await findRecord('contacts', workgroupId, contactId, transaction);
      if (contact && findDuplicates(candidate, [contact], country).length > 0) return contact;
    }
    return null;
  }

  const keys = getDuplicateKeys(candidate, country);
  const indexedContact = await findCurrentDuplicate(
    await findIndexedIds(transaction, workgroupId, keys),
  );
  if (indexedContact) return indexedContact;
  const recentDuplicates = findDuplicates(
    candidate,
    await fetchRecentContacts(workgroupId),
    country,
  );
  return findCurrentDuplicate(recentDuplicates.map(contact => contact.id));
}
