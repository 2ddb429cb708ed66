import {
  FieldValue,
  getFirestore,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import { HttpsError } from 'firebase-functions/https';
import type { z } from 'zod';
import {
  CACHED_SCHEMAS,
  type CollectionName,
  type RecordOf,
} from '../../../src/domain/cachedCollections';
import { documentIdInput, type WorkgroupRecord } from '../../../src/domain/fields';

/** Returns null for a missing or invalid document. */
export function parseDocument<Output>(
  schema: z.ZodType<Output>,
  document: DocumentSnapshot | undefined,
): Output | null {
  if (!document?.exists) return null;
  const result = schema.safeParse({ ...document.data(), id: document.id });
  if (!result.success) warn(`${document.ref.path} does not match its schema`);
  return result.data ?? null;
}

/** Returns null for a missing or invalid document. */
export async function fetchDocument<Output>(
  schema: z.ZodType<Output>,
  reference: DocumentReference,
  transaction?: Transaction,
): Promise<Output | null> {
  return parseDocument(schema, await (transaction ? transaction.get(reference) : reference.get()));
}

export async function fetchDocuments<Output>(
  schema: z.ZodType<Output>,
  query: Query,
  transaction?: Transaction,
): Promise<Output[]> {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs
    .map(document => parseDocument(schema, document))
    .filter(record => record !== null);
}

export function queryWorkgroup(collection: string, workgroupId: string): Query {
  const firestore = getFirestore();
  const source =
    collection === 'cards'
      ? firestore.collectionGroup(collection)
      : firestore.collection(collection);
  return source.where('workgroupId', '==', workgroupId);
}

/** Follows a client-supplied id. Returns null unless the record exists in `workgroupId`. */
export async function findRecord<Name extends Exclude<CollectionName, 'cards'>>(
  collection: Name,
  workgroupId: string,
  id: string | null,
  transaction?: Transaction,
): Promise<RecordOf<Name> | null> {
  if (!documentIdInput.safeParse(id).success) return null;
  const reference = getFirestore().doc(`${collection}/${id}`);
  const record = await fetchDocument<WorkgroupRecord>(
    CACHED_SCHEMAS[collection],
    reference,
    transaction,
  );
  return record?.workgroupId === workgroupId ? (record as RecordOf<Name>) : null;
}

/** Like findRecord, but throws `not-found`, also for another workgroup's record. */
export async function requireRecord<Name extends Exclude<CollectionName, 'cards'>>(
  collection: Name,
  workgroupId: string,
  id: string | null,
  transaction?: Transaction,
): Promise<RecordOf<Name>> {
  const record = await findRecord(collection, workgroupId, id, transaction);
  if (!record)
    throw new HttpsError('not-found', `${collection}/${id} is not in workgroup ${workgroupId}`);
  return record;
}

/** Phones sync on `updatedAt`, so every server write to a cached collection goes through this. */
export function addUpdatedAt<Fields extends object>(fields: Fields) {
  return { ...fields, updatedAt: FieldValue.serverTimestamp() };
}
