import {
  arrayRemove,
  arrayUnion,
  collection,
  deleteField,
  doc,
  FieldPath,
  getDocFromServer,
  runTransaction,
  serverTimestamp,
  setDoc,
  Timestamp,
  writeBatch,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
} from 'firebase/firestore';
import { isTimestampField, storedTimestamp } from '../../domain/fields';
import { SYNC_RETENTION_MS } from '../../domain/tombstone';
import { getErrorCode } from '../errors';
import { calculateFieldValue } from './applyWrite';
import type { FieldChange, Mutation, Write } from './mutation';

export interface SyncContext {
  firestore: Firestore;
  userId: string;
  workgroupId: string;
}

/** The methods that WriteBatch and Transaction share. */
interface AtomicWriter {
  set(reference: DocumentReference, data: DocumentData): unknown;
  update(
    reference: DocumentReference,
    field: FieldPath,
    value: unknown,
    ...moreFieldsAndValues: unknown[]
  ): unknown;
  delete(reference: DocumentReference): unknown;
}

export function createDocumentId(firestore: Firestore): string {
  return doc(collection(firestore, 'ids')).id;
}

function getWriteReference(firestore: Firestore, write: Write): DocumentReference {
  return doc(firestore, `${write.parentPath ?? ''}/${write.collection}/${write.id}`);
}

function getReceiptReference({ firestore, userId }: SyncContext, mutationId: string) {
  return doc(firestore, 'users', userId, 'mutations', mutationId);
}

function createReceipt(): DocumentData {
  return {
    appliedAt: serverTimestamp(),
    expiresAt: Timestamp.fromMillis(Date.now() + SYNC_RETENTION_MS),
  };
}

function encodeValue(path: string[], value: unknown): unknown {
  const isTimestamp = path.length === 1 && path.every(isTimestampField);
  return isTimestamp && typeof value === 'number' ? Timestamp.fromMillis(value) : value;
}

function encodeChange(change: FieldChange, serverDocument: DocumentSnapshot | undefined): unknown {
  switch (change.operation) {
    case 'set':
      return encodeValue(change.path, change.value);
    case 'delete':
      return deleteField();
    case 'arrayUnion':
      return arrayUnion(...change.values);
    case 'arrayRemove':
      return arrayRemove(...change.values);
    default:
      return calculateFieldValue(serverDocument?.get(new FieldPath(...change.path)), change);
  }
}

function addUpdate(
  writer: AtomicWriter,
  reference: DocumentReference,
  changes: FieldChange[],
  serverDocument?: DocumentSnapshot,
): void {
  if (changes.length === 0) return;
  const fieldsAndValues = changes.flatMap(change => [
    new FieldPath(...change.path),
    encodeChange(change, serverDocument),
  ]);
  writer.update(reference, new FieldPath('updatedAt'), serverTimestamp(), ...fieldsAndValues);
}

function addWrite(
  context: SyncContext,
  writer: AtomicWriter,
  write: Write,
  serverDocument?: DocumentSnapshot,
): void {
  const reference = getWriteReference(context.firestore, write);
  if (write.kind === 'delete') {
    writer.delete(reference);
  } else if (write.kind === 'create') {
    const fields = Object.entries(write.fields).map(
      ([name, value]) => [name, encodeValue([name], value)] as const,
    );
    writer.set(reference, {
      ...Object.fromEntries(fields),
      workgroupId: context.workgroupId,
      updatedAt: serverTimestamp(),
    });
  } else {
    // One update takes one operation a field, so array removals go in an update of their own.
    addUpdate(
      writer,
      reference,
      write.changes.filter(change => change.operation === 'arrayRemove'),
    );
    addUpdate(
      writer,
      reference,
      write.changes.filter(change => change.operation !== 'arrayRemove'),
      serverDocument,
    );
  }
}

function needsServerDocument(write: Write): boolean {
  return write.kind === 'update' && write.changes.some(change => 'urls' in change);
}

async function sendWrites(context: SyncContext, { id, writes }: Mutation): Promise<void> {
  const { firestore } = context;
  function addWrites(writer: AtomicWriter, serverDocuments: (DocumentSnapshot | undefined)[]) {
    writer.set(getReceiptReference(context, id), createReceipt());
    writes.forEach((write, index) => addWrite(context, writer, write, serverDocuments[index]));
  }

  if (writes.some(needsServerDocument)) {
    return runTransaction(firestore, async transaction => {
      const reads = writes.map(async write =>
        needsServerDocument(write)
          ? transaction.get(getWriteReference(firestore, write))
          : undefined,
      );
      addWrites(transaction, await Promise.all(reads));
    });
  }
  const batch = writeBatch(firestore);
  addWrites(batch, []);
  return batch.commit();
}

/**
 * Commits the writes together with a create-only receipt. The rules therefore refuse a resend,
 * and an existing receipt distinguishes that from a real refusal. Throws on any other error.
 */
export async function commitMutation(
  context: SyncContext,
  mutation: Mutation,
): Promise<'committed' | 'duplicate' | 'rejected'> {
  try {
    await sendWrites(context, mutation);
    return 'committed';
  } catch (error) {
    if (!['permission-denied', 'not-found'].includes(getErrorCode(error))) throw error;
    const receipt = await getDocFromServer(getReceiptReference(context, mutation.id));
    return receipt.exists() ? 'duplicate' : 'rejected';
  }
}

/** Returns the server's clock in epoch milliseconds, from the receipt of an empty mutation. */
export async function fetchServerTime(context: SyncContext): Promise<number> {
  const reference = getReceiptReference(context, createDocumentId(context.firestore));
  await setDoc(reference, createReceipt());
  return storedTimestamp.parse((await getDocFromServer(reference)).get('appliedAt'));
}
