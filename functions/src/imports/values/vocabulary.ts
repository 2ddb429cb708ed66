import { splitSearchWords } from '../../../../src/domain/searchText';

/** Returns the value that `text` names, whatever its case, accents, spacing and punctuation. */
type Vocabulary<Value> = (text: string) => Value | null;

function createKey(text: string): string {
  return splitSearchWords(text).join('');
}

/** Each value has a comma-separated list of phrases, and is also named by itself. */
export function createVocabulary<Value extends string>(
  phrasesByValue: Partial<Record<Value, string>>,
): Vocabulary<Value> {
  const valuesByKey = new Map<string, Value>();
  for (const value in phrasesByValue) {
    for (const phrase of `${value},${phrasesByValue[value]}`.split(','))
      valuesByKey.set(createKey(phrase), value);
  }
  valuesByKey.delete('');
  return text => valuesByKey.get(createKey(text)) ?? null;
}

/** Also splits `beamFt` and `phone2` into two words. */
export function splitHeaderWords(header: string): string[] {
  return splitSearchWords(
    header.replace(/[a-z](?=[A-Z])|\p{L}(?=\d)/gu, '$& ').replace(/\p{Sc}/gu, ' '),
  );
}
