import {
  FieldPath,
  getFirestore,
  Timestamp,
  type DocumentSnapshot,
  type Query,
} from 'firebase-admin/firestore';
import type { Message } from '../../../src/domain/message';
import { splitSearchWords } from '../../../src/domain/searchText';

// `messageIndex` has one entry per message. Ids sort newest first and each word prefix is a map
// key, so a search for several words is an equality query that reads only its results.

const MAX_PREFIX_LENGTH = 20;
/** Firestore allows 40,000 index entries per document, and each map key takes two. */
const MAX_PREFIX_COUNT = 10_000;

export function splitIndexWords(text: string): string[] {
  return [...new Set(splitSearchWords(text).map(word => word.slice(0, MAX_PREFIX_LENGTH)))];
}

function listPrefixes(text: string): string[] {
  const prefixes = splitIndexWords(text).flatMap(word =>
    Array.from(word, (_, index) => word.slice(0, index + 1)),
  );
  return [...new Set(prefixes)].slice(0, MAX_PREFIX_COUNT);
}

function createSortKey({ seconds, nanoseconds }: Timestamp): string {
  const microseconds = seconds * 1_000_000 + Math.floor(nanoseconds / 1_000);
  return String(Number.MAX_SAFE_INTEGER - microseconds);
}

function getEntryReference(conversationId: string, messageId: string, sentAt: Timestamp) {
  return getFirestore().doc(`messageIndex/${createSortKey(sentAt)}_${conversationId}_${messageId}`);
}

export async function hasIndexEntry(
  conversationId: string,
  message: DocumentSnapshot,
): Promise<boolean> {
  const sentAt: unknown = message.get('sentAt');
  if (!(sentAt instanceof Timestamp)) return false;
  return (await getEntryReference(conversationId, message.id, sentAt).get()).exists;
}

export function createIndexEntry(conversationId: string, message: Message, sentAt: Timestamp) {
  const { id: messageId, senderId, attachment } = message;
  const text = `${message.text} ${attachment?.type === 'pdf' ? attachment.name : ''}`.trim();
  const prefixes = Object.fromEntries(listPrefixes(text).map(prefix => [prefix, true]));
  return {
    reference: getEntryReference(conversationId, messageId, sentAt),
    fields: { conversationId, messageId, senderId, sentAt, text, prefixes },
  };
}

export function queryIndexNewestFirst(): Query {
  return getFirestore().collection('messageIndex').orderBy(FieldPath.documentId());
}

export async function countEntriesAfter(conversationId: string, time: Timestamp): Promise<number> {
  const snapshot = await queryIndexNewestFirst()
    .where('conversationId', '==', conversationId)
    .endBefore(createSortKey(time))
    .count()
    .get();
  return snapshot.data().count;
}
