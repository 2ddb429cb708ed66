import type { Contact } from './contact';
import { getPhoneDigits, parsePhone } from './phoneNumbers';
import { splitSearchWords } from './searchText';

export type ContactIdentity = Pick<Contact, 'name' | 'phones' | 'emails'>;

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

/** Returns E.164 where `phone` can be parsed, and its digits otherwise. */
export function normalizePhone(phone: string, country: string): string {
  return parsePhone(phone, country)?.number ?? getPhoneDigits(phone);
}

// Parsing dominates an import, which needs a contact's keys to plan it and again to store it.
const normalizedPhonesCache = new WeakMap<string[], { country: string; numbers: string[] }>();

function normalizePhones(phones: string[], country: string): string[] {
  const cachedEntry = normalizedPhonesCache.get(phones);
  if (cachedEntry?.country === country) return cachedEntry.numbers;
  const numbers = phones.map(phone => normalizePhone(phone, country)).filter(Boolean);
  normalizedPhonesCache.set(phones, { country, numbers });
  return numbers;
}

/** Ignores case, accents and word order: `ROSSI, Niccolò` equals `Niccolo Rossi`. */
function normalizeName(name: string): string {
  return splitSearchWords(name).sort().join(' ');
}

/**
 * Two contacts are duplicates when they share a key: an email, or a name with a phone. A phone
 * alone is no key, because an office shares one. `country` is the workgroup's.
 */
export function getDuplicateKeys(contact: ContactIdentity, country: string): string[] {
  const name = normalizeName(contact.name);
  const emails = contact.emails.map(normalizeEmail).filter(Boolean);
  const phones = normalizePhones(contact.phones, country);
  return [
    ...new Set([
      ...emails.map(email => `email:${email}`),
      ...phones.map(phone => `phone:${phone}:${name}`),
    ]),
  ];
}

export function findDuplicates<Identity extends ContactIdentity>(
  candidate: ContactIdentity,
  contacts: readonly Identity[],
  country: string,
): Identity[] {
  const keys = new Set(getDuplicateKeys(candidate, country));
  if (keys.size === 0) return [];
  const emails = new Set(candidate.emails.map(normalizeEmail));
  const phoneEndings = candidate.phones.map(phone => normalizePhone(phone, country).slice(-3));
  // Parsing 10,000 phones takes seconds without a JIT, so a cheap necessary condition goes first.
  const mayShareKey = (contact: Identity) =>
    contact.emails.some(email => emails.has(normalizeEmail(email))) ||
    phoneEndings.some(ending => getPhoneDigits(contact.phones.join('')).includes(ending));
  return contacts.filter(
    contact =>
      mayShareKey(contact) && getDuplicateKeys(contact, country).some(key => keys.has(key)),
  );
}
