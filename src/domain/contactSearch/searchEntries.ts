import uFuzzy from '@leeoniya/ufuzzy';
import type { Contact } from '../contact';
import type { SearchEntry } from './searchEntry';

const TYPO_WORD_PATTERN = /^[a-z]{4,30}$/;

// intraMode 1 allows one insertion, deletion, substitution or transposition after the first letter.
const typoMatcher = new uFuzzy({ intraMode: 1 });

function filterByMistypedName(entries: readonly SearchEntry[], word: string): SearchEntry[] {
  if (!TYPO_WORD_PATTERN.test(word)) return [];
  const wordStart = ` ${word.charAt(0)}`;
  const candidates = entries.filter(entry => entry.nameText.includes(wordStart));
  const names = candidates.map(entry => entry.nameText);
  return (typoMatcher.filter(names, word) ?? []).flatMap(index => candidates[index] ?? []);
}

export function filterByText(entries: readonly SearchEntry[], word: string): SearchEntry[] {
  return entries.filter(entry => entry.text.includes(word));
}

/** A stable partition: `word` starts a word of the name, is inside the name, or is elsewhere. */
function rankByName(entries: readonly SearchEntry[], word: string): readonly SearchEntry[] {
  const wordStart = ` ${word}`;
  const prefixMatches: SearchEntry[] = [];
  const infixMatches: SearchEntry[] = [];
  const otherMatches: SearchEntry[] = [];
  entries.forEach(entry => {
    if (!entry.nameText.includes(word)) otherMatches.push(entry);
    else if (entry.nameText.includes(wordStart)) prefixMatches.push(entry);
    else infixMatches.push(entry);
  });
  return prefixMatches.concat(infixMatches, otherMatches);
}

/**
 * Returns the contacts that match all `words`, with name matches first. `findExactMatches` is a
 * faster equivalent of `filterByText` on all `entries`.
 */
export function searchEntries(
  entries: readonly SearchEntry[],
  words: string[],
  findExactMatches: (word: string) => readonly SearchEntry[],
): Contact[] {
  // The longest word is usually the rarest, which leaves the fewest entries for the others.
  const longestFirst = [...words].sort((a, b) => b.length - a.length);
  let matches = entries;
  for (const [index, word] of longestFirst.entries()) {
    const exactMatches = index === 0 ? findExactMatches(word) : filterByText(matches, word);
    matches = exactMatches.length > 0 ? exactMatches : filterByMistypedName(matches, word);
  }
  return longestFirst.reduceRight(rankByName, matches).map(entry => entry.contact);
}
