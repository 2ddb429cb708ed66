import {
  getFirestore,
  type Query,
  type QueryDocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import { addUpdatedAt } from './records';

const BATCH_SIZE = 400;

/** `writeDocument` must make the document stop matching `query`, or the loop would not end. */
async function drainQuery(
  query: Query,
  writeDocument: (transaction: Transaction, document: QueryDocumentSnapshot) => void,
): Promise<number> {
  let totalCount = 0;
  let batchCount: number;
  do {
    batchCount = await getFirestore().runTransaction(async transaction => {
      const snapshot = await transaction.get(query.select().limit(BATCH_SIZE));
      snapshot.docs.forEach(document => writeDocument(transaction, document));
      return snapshot.size;
    });
    totalCount += batchCount;
  } while (batchCount === BATCH_SIZE);
  return totalCount;
}

/** Returns the number of deleted documents. */
export function deleteMatching(query: Query): Promise<number> {
  return drainQuery(query, (transaction, document) => transaction.delete(document.ref));
}

/** Replaces `currentValue` of a field in each document of `query`, and returns their number. */
export async function replaceFieldValue(
  query: Query,
  fieldName: string,
  currentValue: string,
  newValue: string | null,
): Promise<number> {
  if (currentValue === newValue) return 0;
  return drainQuery(query.where(fieldName, '==', currentValue), (transaction, document) =>
    transaction.update(document.ref, addUpdatedAt({ [fieldName]: newValue })),
  );
}
