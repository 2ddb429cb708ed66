import type { Contact } from './contact';

/** Returns every tag in use, the most frequent first. */
export function listTags(contacts: readonly Contact[]): string[] {
  const countsByTag = new Map<string, number>();
  for (const contact of contacts) {
    for (const tag of contact.tags) countsByTag.set(tag, (countsByTag.get(tag) ?? 0) + 1);
  }
  return [...countsByTag]
    .sort(([tagA, countA], [tagB, countB]) => countB - countA || (tagA < tagB ? -1 : 1))
    .map(([tag]) => tag);
}

/** Splits comma-separated `text`. A tag that differs from a known one only in case becomes it. */
export function resolveTags(text: string, knownTags: readonly string[]): string[] {
  return text
    .split(/[,;]/)
    .map(tag => tag.trim())
    .filter(Boolean)
    .map(tag => knownTags.find(known => known.toLowerCase() === tag.toLowerCase()) ?? tag);
}
