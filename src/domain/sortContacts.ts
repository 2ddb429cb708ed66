import anyAscii from 'any-ascii';
import type { Contact } from './contact';

const ACCENTED_LATIN_PATTERN = /[\u00C0-\u024F\u1E00-\u1EFF]+/g;

const sortKeysByContact = new WeakMap<Contact, string>();

/** Cyrillic is not transliterated, because its code points are already in alphabetical order. */
function getSortKey(contact: Contact): string {
  let key = sortKeysByContact.get(contact);
  if (key === undefined) {
    const name = contact.name.replace(ACCENTED_LATIN_PATTERN, anyAscii).toLowerCase();
    key = `${name.replaceAll('ё', 'е')}\n${contact.id}`;
    sortKeysByContact.set(contact, key);
  }
  return key;
}

/** Sorts by name. The default string sort is native; a comparator or collator is slow on Hermes. */
export function sortContacts(contacts: readonly Contact[]): Contact[] {
  const contactsByKey = new Map<string, Contact>();
  contacts.forEach(contact => contactsByKey.set(getSortKey(contact), contact));
  return [...contactsByKey.keys()]
    .sort()
    .map(key => contactsByKey.get(key))
    .filter(contact => contact !== undefined);
}
