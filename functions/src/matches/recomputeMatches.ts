import { getFirestore, type DocumentSnapshot, type Transaction } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import { contactSchema } from '../../../src/domain/contact';
import { findMatchingBuyers, type MatchableBoat } from '../../../src/domain/matching';
import { fetchDocument, fetchDocuments, parseDocument, queryWorkgroup } from '../shared/records';
import { splitIntoChunks } from '../shared/splitIntoChunks';
import { fetchInventory, fetchPartialInventory } from './fetchInventory';
import {
  buildMatchesDocument,
  calculateMatchTimes,
  encodeMatches,
  getMatchesReference,
  IMPORTED_MATCH_TIME,
  matchesSchema,
} from './matchesDocument';

// Each transaction locks its `matches` documents first and reads boats afterwards, without a lock.
// A boat that changes in between has its own trigger, which waits for the lock and corrects them.

const CONTACTS_PER_TRANSACTION = 100;

function getMatchTimes(document: DocumentSnapshot) {
  return parseDocument(matchesSchema, document)?.matchedAtByBoatId ?? {};
}

function writeIfChanged(transaction: Transaction, document: DocumentSnapshot, fields: object) {
  if (!isDeepStrictEqual(document.data(), fields)) transaction.set(document.ref, fields);
}

/** Matches a contact against every boat, or removes the document of a deleted contact. */
export function recomputeContactMatches(contactId: string): Promise<void> {
  const firestore = getFirestore();
  return firestore.runTransaction(async transaction => {
    const document = await transaction.get(getMatchesReference(contactId));
    const contact = await fetchDocument(contactSchema, firestore.doc(`contacts/${contactId}`));
    if (!contact) return void transaction.delete(document.ref);
    const inventory = await fetchInventory(contact.workgroupId, contactId);
    const fields = buildMatchesDocument(contact, inventory, Date.now(), getMatchTimes(document));
    writeIfChanged(transaction, document, fields);
  });
}

/** Re-evaluates `boatIds` for each contact, keeps its other matches, and refreshes its counters. */
export function recomputePairs(
  workgroupId: string,
  contactIds: readonly string[],
  boatIds: readonly string[],
  matchedAt = Date.now(),
): Promise<void> {
  const firestore = getFirestore();
  const evaluatedBoatIds = new Set(boatIds);
  return firestore.runTransaction(async transaction => {
    const documents = await transaction.getAll(...contactIds.map(getMatchesReference));
    const [contactDocuments, inventory] = await Promise.all([
      firestore.getAll(...contactIds.map(contactId => firestore.doc(`contacts/${contactId}`))),
      fetchPartialInventory(workgroupId, boatIds),
    ]);
    documents.forEach((document, index) => {
      const contact = parseDocument(contactSchema, contactDocuments[index]);
      if (contact?.workgroupId !== workgroupId) return;
      const previousTimes = getMatchTimes(document);
      const keptTimes = Object.entries(previousTimes).filter(([id]) => !evaluatedBoatIds.has(id));
      const fields = encodeMatches(contact, {
        ...Object.fromEntries(keptTimes),
        ...calculateMatchTimes(contact, inventory, matchedAt, previousTimes),
      });
      writeIfChanged(transaction, document, fields);
    });
  });
}

/** Ignores ownership, so the result is a superset of the buyers. */
async function findPossibleBuyerIds(
  workgroupId: string,
  boats: readonly MatchableBoat[],
): Promise<Set<string>> {
  const buyerIds = new Set<string>();
  if (!boats.some(boat => boat.status === 'available')) return buyerIds;
  const contacts = await fetchDocuments(
    contactSchema.pick({ id: true, habits: true }),
    queryWorkgroup('contacts', workgroupId).select('habits'),
  );
  for (const boat of boats) {
    findMatchingBuyers(boat, contacts, new Set()).forEach(buyer => buyerIds.add(buyer.id));
  }
  return buyerIds;
}

async function recomputeInBatches(
  workgroupId: string,
  contactIds: ReadonlySet<string>,
  boatIds: readonly string[],
  matchedAt: number,
): Promise<void> {
  for (const batchIds of splitIntoChunks([...contactIds].sort(), CONTACTS_PER_TRANSACTION)) {
    await recomputePairs(workgroupId, batchIds, boatIds, matchedAt);
  }
}

/** `versions` (before and after a write) only select the contacts; the stored boat is evaluated. */
export async function recomputeBoatMatches(
  workgroupId: string,
  boatId: string,
  versions: readonly MatchableBoat[],
): Promise<void> {
  const [contactIds, currentMatches] = await Promise.all([
    findPossibleBuyerIds(workgroupId, versions),
    queryWorkgroup('matches', workgroupId)
      .where('boatIds', 'array-contains', boatId)
      .select()
      .get(),
  ]);
  currentMatches.forEach(document => contactIds.add(document.id));
  await recomputeInBatches(workgroupId, contactIds, [boatId], Date.now());
}

/** Call it after storing `boats`. Their matches are never new. */
export async function recomputeImportedBoatMatches(
  workgroupId: string,
  boats: readonly MatchableBoat[],
): Promise<void> {
  const contactIds = await findPossibleBuyerIds(workgroupId, boats);
  const boatIds = boats.filter(boat => boat.status === 'available').map(boat => boat.id);
  await recomputeInBatches(workgroupId, contactIds, boatIds, IMPORTED_MATCH_TIME);
}
