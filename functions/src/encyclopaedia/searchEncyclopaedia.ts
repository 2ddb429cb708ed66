import { getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { boatSchema, isOnMarketplace } from '../../../src/domain/boat';
import {
  createBoatProposal,
  encyclopaediaEntryInputSchema,
  modelSpecsSchema,
  type SpecProposal,
} from '../../../src/domain/encyclopaedia';
import { createQueryKeyLists } from '../../../src/domain/modelSearch';
import { fetchDocument, fetchDocuments, findRecord } from '../shared/records';
import { queryBySearchKeys } from './searchKeys';

const storedEntrySchema = encyclopaediaEntryInputSchema.extend({ id: z.string() });

async function searchEntries(keyLists: string[][]): Promise<SpecProposal[]> {
  const entries = await fetchDocuments(
    storedEntrySchema,
    queryBySearchKeys('encyclopaedia', keyLists),
  );
  return entries.map(entry => ({
    id: entry.id,
    source: entry.isSample ? 'sample' : 'encyclopaedia',
    sourceName: '',
    year: entry.yearFrom,
    specs: modelSpecsSchema.parse(entry),
  }));
}

/** The index can lag, so the boat itself decides whether it is still shared. */
async function fetchMarketplaceProposal(boatId: string, callerWorkgroupId: string) {
  const boat = await fetchDocument(boatSchema, getFirestore().doc(`boats/${boatId}`));
  if (!boat || !isOnMarketplace(boat) || boat.workgroupId === callerWorkgroupId) return null;
  const workgroup = await findRecord('workgroups', boat.workgroupId, boat.workgroupId);
  return workgroup?.active ? createBoatProposal(boat, 'marketplace', workgroup.name) : null;
}

async function searchMarketplace(keyLists: string[][], callerWorkgroupId: string) {
  const { docs } = await queryBySearchKeys('sharedBoatIndex', keyLists).select().get();
  const proposals = await Promise.all(
    docs.map(({ id }) => fetchMarketplaceProposal(id, callerWorkgroupId)),
  );
  return proposals.filter(proposal => proposal !== null);
}

/** Omits the caller's own boats, which the app searches in its cache. */
export async function searchEncyclopaedia(
  callerWorkgroupId: string,
  query: string,
): Promise<SpecProposal[]> {
  const keyLists = createQueryKeyLists(query);
  if (keyLists.length === 0) return [];
  const results = await Promise.all([
    searchEntries(keyLists),
    searchMarketplace(keyLists, callerWorkgroupId),
  ]);
  return results.flat();
}
