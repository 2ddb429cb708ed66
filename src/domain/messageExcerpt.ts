import { splitSearchWords } from './searchText';

const LEADING_WORD_COUNT = 4;
const EXCERPT_WORD_COUNT = 40;

/** Returns the words of `text` from shortly before the first match, each with its trailing space. */
export function createMessageExcerpt(
  text: string,
  query: string,
): { text: string; isMatch: boolean }[] {
  const prefixes = splitSearchWords(query);
  const parts = (text.match(/\S+/g) ?? []).map(part => ({
    text: `${part} `,
    isMatch: splitSearchWords(part).some(word => prefixes.some(prefix => word.startsWith(prefix))),
  }));
  const startIndex = Math.max(0, parts.findIndex(part => part.isMatch) - LEADING_WORD_COUNT);
  const excerpt = parts.slice(startIndex, startIndex + EXCERPT_WORD_COUNT);
  return startIndex > 0 ? [{ text: '… ', isMatch: false }, ...excerpt] : excerpt;
}
