import { getPhoneDigits, parsePhone } from '../phoneNumbers';
import { normalizeSearchText, splitSearchWords } from '../searchText';

const PHONE_QUERY_PATTERN = /^[\d\s+()./-]+$/;
const MIN_PHONE_DIGIT_COUNT = 5;

/** Also drops apostrophes, so that `oconnell` finds O’Connell. */
export function foldText(text: string): string {
  return normalizeSearchText(text).replaceAll("'", '');
}

/** A number stored with its country code has no trunk prefix: `0151` is stored as `+49 151`. */
function removeTrunkPrefix(word: string): string {
  return word.replace(/^0+(?=\d{3,}$)/, '');
}

/** Returns the word lists to search for, most specific first: a phone number, then plain words. */
export function parseQuery(query: string, country: string): string[][] {
  const text = foldText(query);
  const words = [...new Set(splitSearchWords(text).map(removeTrunkPrefix))];
  const digits = getPhoneDigits(text);
  if (!PHONE_QUERY_PATTERN.test(text) || digits.length < MIN_PHONE_DIGIT_COUNT) return [words];

  const phoneWord = removeTrunkPrefix(parsePhone(text, country)?.nationalNumber ?? digits);
  return phoneWord === words.join(' ') ? [words] : [[phoneWord], words];
}
