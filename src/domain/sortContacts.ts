import anyAscii from 'any-ascii';
import type { Contact } from './contact';
import { memoizeByIdentity } from './memoizeByIdentity';

const ACCENTED_LATIN_PATTERN = /[\u00C0-\u024F\u1E00-\u1EFF]+/g;

/** Cyrillic is not transliterated, because its code points are already in alphabetical order. */
const getSortKey = memoizeByIdentity((contact: Contact) => {
  const name = contact.name.replace(ACCENTED_LATIN_PATTERN, anyAscii).toLowerCase();
  return `${name.replaceAll('ё', 'е')}\n${contact.id}`;
});

/** Sorts by name. The default string sort is native; a comparator or collator is slow on Hermes. */
export function sortContacts(contacts: readonly Contact[]): Contact[] {
  const contactsByKey = new Map<string, Contact>();
  contacts.forEach(contact => contactsByKey.set(getSortKey(contact), contact));
  return [...contactsByKey.keys()]
    .sort()
    .map(key => contactsByKey.get(key))
    .filter(contact => contact !== undefined);
}
