import { Timestamp } from 'firebase-admin/firestore';
import { addUpdatedAt } from '../functions/src/shared/records';
import { isTimestampField } from '../src/domain/fields';
import { adminFirestore } from './adminFirestore';

const BATCH_SIZE = 500;

function encodeFields(fields: object): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]: [string, unknown]) => [
      name,
      isTimestampField(name) && typeof value === 'number' ? Timestamp.fromMillis(value) : value,
    ]),
  );
}

/** Writes records, with times in epoch milliseconds, as the server would. */
export async function writeRecords<Fields extends { id: string }>(
  collectionPath: string,
  records: readonly Fields[],
): Promise<void> {
  for (let startIndex = 0; startIndex < records.length; startIndex += BATCH_SIZE) {
    const batch = adminFirestore.batch();
    for (const { id, ...fields } of records.slice(startIndex, startIndex + BATCH_SIZE)) {
      batch.set(adminFirestore.doc(`${collectionPath}/${id}`), addUpdatedAt(encodeFields(fields)));
    }
    await batch.commit();
  }
}
