import { getFirestore, GrpcStatus } from 'firebase-admin/firestore';
import type { ImportedRecord } from '../../../src/domain/importContracts';
import { hasGrpcStatus } from '../shared/hasGrpcStatus';
import { splitIntoChunks } from '../shared/splitIntoChunks';
import { buildDocuments, type DocumentContext } from './buildDocuments';

export const RECORDS_PER_BATCH = 150;
export const CONCURRENT_BATCH_COUNT = 4;

interface NewRecord {
  id: string;
  record: ImportedRecord;
}

/** Commits records atomically with their derived documents, and returns the ids that it created. */
async function commitRecords(records: NewRecord[], context: DocumentContext): Promise<string[]> {
  const firestore = getFirestore();
  const batch = firestore.batch();
  const references = records.map(({ id, record }) => {
    const [document, ...derivedDocuments] = buildDocuments(id, record, context);
    batch.create(document.reference, document.fields);
    derivedDocuments.forEach(({ reference, fields }) => batch.set(reference, fields));
    return document.reference;
  });
  try {
    await batch.commit();
    return records.map(({ id }) => id);
  } catch (error) {
    if (!hasGrpcStatus(error, GrpcStatus.ALREADY_EXISTS)) throw error;
    // A concurrent import of the same rows has stored some of them.
    const documents = await firestore.getAll(...references);
    const missingRecords = records.filter((_, index) => !documents[index]?.exists);
    if (missingRecords.length === records.length) throw error;
    return commitRecords(missingRecords, context);
  }
}

/** Never overwrites a record. Returns the ids that it created. */
export async function storeRecords(
  records: readonly NewRecord[],
  context: DocumentContext,
  reportProgress: (storedCount: number) => Promise<unknown>,
): Promise<Set<string>> {
  const createdIds = new Set<string>();
  const roundSize = RECORDS_PER_BATCH * CONCURRENT_BATCH_COUNT;
  for (const [roundIndex, roundRecords] of splitIntoChunks(records, roundSize).entries()) {
    const storedCount = roundIndex * roundSize;
    const commits = splitIntoChunks(roundRecords, RECORDS_PER_BATCH).map(batchRecords =>
      commitRecords(batchRecords, context),
    );
    const [idLists] = await Promise.all([Promise.all(commits), reportProgress(storedCount)]);
    idLists.flat().forEach(id => createdIds.add(id));
  }
  return createdIds;
}
