import anyAscii from 'any-ascii';

const NON_ASCII_PATTERN = /[^ -~]+/g;

/** Folds case, accents and scripts: `Müßig` becomes `mussig`, and `Пётр` becomes `petr`. */
export function normalizeSearchText(text: string): string {
  return text.replace(NON_ASCII_PATTERN, anyAscii).toLowerCase();
}

export function splitSearchWords(text: string): string[] {
  return normalizeSearchText(text).match(/[a-z0-9]+/g) ?? [];
}

/** Returns the items whose text contains every word of `query`, in any order. */
export function filterByQuery<Item>(
  items: readonly Item[],
  query: string,
  getText: (item: Item) => string,
): readonly Item[] {
  const words = splitSearchWords(query);
  if (words.length === 0) return items;
  return items.filter(item => {
    const text = normalizeSearchText(getText(item));
    return words.every(word => text.includes(word));
  });
}
