import { normalizeSearchText } from './searchText';

const MAX_KEY_LENGTH = 40;
const MAX_QUERY_TOKEN_COUNT = 10;

/** Also splits between letters and digits, so `Oceanis46` equals `Oceanis 46`. */
export function splitModelTokens(text: string): string[] {
  return normalizeSearchText(text).match(/[a-z]+|\d+/g) ?? [];
}

function joinTokens(tokens: string[]): string {
  return tokens.join('').slice(0, MAX_KEY_LENGTH);
}

/** Returns every prefix of `title` from each token on, unspaced: `Bali 4` has `ba`, `bali4`, `4`. */
export function createModelKeys(title: string): Set<string> {
  const tokens = splitModelTokens(title);
  const suffixes = tokens.map((_, index) => joinTokens(tokens.slice(index)));
  return new Set(
    suffixes.flatMap(suffix => [...suffix].map((_, index) => suffix.slice(0, index + 1))),
  );
}

/**
 * A title matches when it has every key of one returned list. The first accepts words in any order,
 * and the second accepts surplus spaces (`sun seeker`). A query with no token returns no list.
 */
export function createQueryKeyLists(query: string): string[][] {
  const tokens = splitModelTokens(query).slice(0, MAX_QUERY_TOKEN_COUNT);
  if (tokens.length === 0) return [];
  return [tokens.map(token => joinTokens([token])), [joinTokens(tokens)]];
}
