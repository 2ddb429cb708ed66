import { getFirestore } from 'firebase-admin/firestore';
import { boatSchema } from '../../../src/domain/boat';
import { contactBoatLinkSchema } from '../../../src/domain/contactBoatLink';
import { createOwnershipIndex } from '../../../src/domain/matching';
import { fetchDocuments, parseDocument, queryWorkgroup } from '../shared/records';
import type { Inventory } from './matchesDocument';

function queryOwnershipLinks(workgroupId: string) {
  return queryWorkgroup('contactBoatLinks', workgroupId).where('kind', '==', 'owns');
}

/** Reads every available boat. With `contactId`, it reads the ownership of that contact only. */
export async function fetchInventory(workgroupId: string, contactId?: string): Promise<Inventory> {
  const linkQuery = queryOwnershipLinks(workgroupId);
  const [boats, links] = await Promise.all([
    fetchDocuments(
      boatSchema,
      queryWorkgroup('boats', workgroupId).where('status', '==', 'available'),
    ),
    fetchDocuments(
      contactBoatLinkSchema,
      contactId ? linkQuery.where('contactId', '==', contactId) : linkQuery,
    ),
  ]);
  return { boats, ownership: createOwnershipIndex(links) };
}

/** Reads those of `boatIds` that exist in the workgroup. */
export async function fetchPartialInventory(
  workgroupId: string,
  boatIds: readonly string[],
): Promise<Inventory> {
  if (boatIds.length === 0) return { boats: [], ownership: new Set() };
  const firestore = getFirestore();
  const linkQuery = queryOwnershipLinks(workgroupId);
  const [documents, links] = await Promise.all([
    firestore.getAll(...boatIds.map(boatId => firestore.doc(`boats/${boatId}`))),
    fetchDocuments(
      contactBoatLinkSchema,
      boatIds.length === 1 ? linkQuery.where('boatId', '==', boatIds[0]) : linkQuery,
    ),
  ]);
  const boats = documents
    .flatMap(document => parseDocument(boatSchema, document) ?? [])
    .filter(boat => boat.workgroupId === workgroupId);
  return { boats, ownership: createOwnershipIndex(links) };
}
