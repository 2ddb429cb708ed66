import type { Activity } from '../activity';
import { getBoatTitle, type Boat, type BoatType } from '../boat';
import type { Contact } from '../contact';
import { getPhoneDigits } from '../phoneNumbers';
import { foldText } from './parseQuery';

const EXCERPT_LEADING_WORD_COUNT = 2;
const EXCERPT_WORD_COUNT = 7;

export type RelatedRecord = Activity | Boat;
export type BoatTypeLabels = ReadonlyMap<BoatType, string>;

export interface SearchEntry {
  contact: Contact;
  relatedRecords: readonly RelatedRecord[];
  /** The folded name, with a space before each word. */
  nameText: string;
  /** Every searchable field, folded. */
  text: string;
}

function listRecordTexts(record: RelatedRecord): string[] {
  return 'translations' in record
    ? [record.text, ...Object.values(record.translations)]
    : [`${getBoatTitle(record)} ${record.name}`];
}

function listDetails(
  contact: Contact,
  relatedRecords: readonly RelatedRecord[],
  boatTypeLabels: BoatTypeLabels,
): string[] {
  return [contact.company, contact.habits.homePort].concat(
    contact.tags,
    contact.habits.boatTypes.map(type => boatTypeLabels.get(type) ?? ''),
    contact.emails,
    relatedRecords.flatMap(listRecordTexts),
  );
}

export function createSearchEntry(
  contact: Contact,
  relatedRecords: readonly RelatedRecord[],
  boatTypeLabels: BoatTypeLabels,
): SearchEntry {
  const { lengthMinM, lengthMaxM, budgetMax } = contact.habits;
  const nameText = ` ${foldText(contact.name).replaceAll('-', ' ')}`;
  const text = [
    nameText,
    contact.phones.map(getPhoneDigits).join(' '),
    lengthMinM && `${lengthMinM}m`,
    lengthMaxM && `${lengthMaxM}m`,
    budgetMax,
    foldText(listDetails(contact, relatedRecords, boatTypeLabels).join(' ')),
  ].join(' ');
  return { contact, relatedRecords, nameText, text };
}

function createExcerpt(text: string, queryWord: string): string {
  const words = text.trim().split(/\s+/);
  if (words.length <= EXCERPT_WORD_COUNT) return words.join(' ');
  const matchIndex = words.findIndex(word => foldText(word).includes(queryWord));
  const startIndex = Math.max(0, matchIndex - EXCERPT_LEADING_WORD_COUNT);
  const endIndex = startIndex + EXCERPT_WORD_COUNT;
  const excerpt = words.slice(startIndex, endIndex).join(' ');
  return `${startIndex > 0 ? '…' : ''}${excerpt}${endIndex < words.length ? '…' : ''}`;
}

/** Returns the original text around each of `queryWords` that the name does not contain. */
export function listExcerpts(
  { contact, relatedRecords, nameText }: SearchEntry,
  queryWords: string[],
  boatTypeLabels: BoatTypeLabels,
): string[] {
  const details = listDetails(contact, relatedRecords, boatTypeLabels);
  const excerpts: string[] = [];
  for (const word of queryWords) {
    const containsWord = (text: string) => foldText(text).includes(word);
    if (nameText.includes(word) || excerpts.some(containsWord)) continue;
    const detail =
      contact.phones.find(phone => getPhoneDigits(phone).includes(word)) ??
      details.find(containsWord);
    if (detail) excerpts.push(createExcerpt(detail, word));
  }
  return [...new Set(excerpts)];
}
