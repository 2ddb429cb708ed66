import { z } from 'zod';
import {
  messageSearchResultSchema,
  type MessageSearchPage,
} from '../../../src/domain/chatContracts';
import { storedTimestamp } from '../../../src/domain/fields';
import type { User } from '../../../src/domain/user';
import { fetchDocuments } from '../shared/records';
import { queryIndexNewestFirst, splitIndexWords } from './messageIndex';
import { queryConversations } from './queryConversations';

const PAGE_SIZE = 15;
const MAX_WORD_COUNT = 10;
// Firestore's limits. Filters are counted after expanding `in` into one disjunction per value.
const MAX_IN_VALUE_COUNT = 30;
const MAX_FILTER_COUNT = 99;

const entrySchema = messageSearchResultSchema.extend({ id: z.string(), sentAt: storedTimestamp });

function splitIntoChunks(conversationIds: string[], wordCount: number): string[][] {
  const chunkSize = Math.min(MAX_IN_VALUE_COUNT, Math.floor(MAX_FILTER_COUNT / (wordCount + 1)));
  return Array.from({ length: Math.ceil(conversationIds.length / chunkSize) }, (_, index) =>
    conversationIds.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Fetches one entry more than a page, which shows whether another page exists. */
function fetchEntries(conversationIds: string[], words: string[], cursor?: string | null) {
  let query = queryIndexNewestFirst()
    .select(...Object.keys(messageSearchResultSchema.shape))
    .where('conversationId', 'in', conversationIds);
  for (const word of words) query = query.where(`prefixes.${word}`, '==', true);
  if (cursor) query = query.startAfter(cursor);
  return fetchDocuments(entrySchema, query.limit(PAGE_SIZE + 1));
}

export async function searchMessages(
  caller: Pick<User, 'id'>,
  { query, cursor }: { query: string; cursor?: string | null },
): Promise<MessageSearchPage> {
  const words = splitIndexWords(query).slice(0, MAX_WORD_COUNT);
  if (words.length === 0) return { results: [], nextCursor: null };

  const conversationIds = (await queryConversations(caller.id).get()).docs.map(({ id }) => id);
  const entryLists = await Promise.all(
    splitIntoChunks(conversationIds, words.length).map(ids => fetchEntries(ids, words, cursor)),
  );
  const entries = entryLists.flat().sort((a, b) => (a.id < b.id ? -1 : 1));
  const page = entries.slice(0, PAGE_SIZE);
  return {
    results: page.map(({ id, ...result }) => result),
    nextCursor: entries.length > PAGE_SIZE ? (page.at(-1)?.id ?? null) : null,
  };
}
