import { z } from 'zod';
import {
  messageSearchResultSchema,
  type MessageSearchPage,
} from '../../../src/domain/chatContracts';
import { storedTimestamp } from '../../../src/domain/fields';
import type { User } from '../../../src/domain/user';
import { fetchDocuments } from '../shared/records';
import { splitIntoChunks } from '../shared/splitIntoChunks';
import { fetchConversationIds } from './conversationLists';
import { queryIndexNewestFirst, splitIndexWords } from './messageIndex';

const PAGE_SIZE = 15;
const MAX_WORD_COUNT = 10;
// Firestore's limits. Filters are counted after expanding `in` into one disjunction per value.
const MAX_IN_VALUE_COUNT = 30;
const MAX_FILTER_COUNT = 99;

const entrySchema = messageSearchResultSchema.extend({ id: z.string(), sentAt: storedTimestamp });

type Entry = z.infer<typeof entrySchema>;

/** Fetches one entry more than a page, which shows whether another page exists. */
function fetchEntries(
  conversationIds: string[],
  words: string[],
  { afterId, beforeId }: { afterId?: string | null; beforeId?: string },
) {
  let query = queryIndexNewestFirst()
    .select(...Object.keys(messageSearchResultSchema.shape))
    .where('conversationId', 'in', conversationIds);
  for (const word of words) query = query.where(`prefixes.${word}`, '==', true);
  if (afterId) query = query.startAfter(afterId);
  if (beforeId) query = query.endBefore(beforeId);
  return fetchDocuments(entrySchema, query.limit(PAGE_SIZE + 1));
}

export async function searchMessages(
  caller: Pick<User, 'id'>,
  { query, cursor }: { query: string; cursor?: string | null },
): Promise<MessageSearchPage> {
  const words = splitIndexWords(query).slice(0, MAX_WORD_COUNT);
  if (words.length === 0) return { results: [], nextCursor: null };

  const conversationIds = await fetchConversationIds(caller.id);
  const chunkSize = Math.min(MAX_IN_VALUE_COUNT, Math.floor(MAX_FILTER_COUNT / (words.length + 1)));
  const entries: Entry[] = [];
  // Once a page is full, a chunk reads only newer entries, so the latest conversations go first.
  for (const chunk of splitIntoChunks(conversationIds.toReversed(), chunkSize)) {
    const bounds = { afterId: cursor, beforeId: entries[PAGE_SIZE]?.id };
    entries.push(...(await fetchEntries(chunk, words, bounds)));
    entries.sort((a, b) => (a.id < b.id ? -1 : 1));
  }
  const page = entries.slice(0, PAGE_SIZE);
  return {
    results: page.map(({ id, ...result }) => result),
    nextCursor: entries.length > PAGE_SIZE ? (page.at(-1)?.id ?? null) : null,
  };
}
