import { getFirestore } from 'firebase-admin/firestore';
import { getBoatTitle } from '../../../src/domain/boat';
import {
  encyclopaediaEntryInputSchema,
  type EncyclopaediaEntryInput,
} from '../../../src/domain/encyclopaedia';
import { splitModelTokens } from '../../../src/domain/modelSearch';
import { splitIntoChunks } from '../shared/splitIntoChunks';
import { createSearchKeys } from './searchKeys';

const BATCH_SIZE = 200;

/** Validates every entry, then stores each one, replacing any with its make, model and year. */
export async function storeEncyclopaediaEntries(
  inputs: readonly EncyclopaediaEntryInput[],
): Promise<void> {
  const firestore = getFirestore();
  const entries = encyclopaediaEntryInputSchema.array().parse(inputs);
  for (const batchEntries of splitIntoChunks(entries, BATCH_SIZE)) {
    const batch = firestore.batch();
    for (const entry of batchEntries) {
      const title = getBoatTitle(entry);
      // Results are in id order, in which Lagoon 42 precedes Lagoon 420.
      const id = `${splitModelTokens(title).join('-')}--${entry.yearFrom ?? 0}`;
      batch.set(firestore.doc(`encyclopaedia/${id}`), {
        ...entry,
        searchKeys: createSearchKeys(title),
      });
    }
    await batch.commit();
  }
}
