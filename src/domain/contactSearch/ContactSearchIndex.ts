import type { Activity } from '../activity';
import type { Boat } from '../boat';
import type { Contact } from '../contact';
import type { ContactBoatLink } from '../contactBoatLink';
import { parseQuery } from './parseQuery';
import { filterByText, searchEntries } from './searchEntries';
import {
  createSearchEntry,
  listExcerpts,
  type BoatTypeLabels,
  type RelatedRecord,
  type SearchEntry,
} from './searchEntry';

export interface SearchSources {
  /** In the order that equally ranked results keep. */
  contacts: readonly Contact[];
  activitiesById: ReadonlyMap<string, Activity>;
  linksById: ReadonlyMap<string, ContactBoatLink>;
  boatsById: ReadonlyMap<string, Boat>;
  /** The workgroup's country, for a phone number typed with no country code. */
  country: string;
}

/** Shared by successive indexes of one language, so an edit folds the text of one contact only. */
export interface SearchCache {
  boatTypeLabels: BoatTypeLabels;
  entriesByContact: WeakMap<Contact, SearchEntry>;
}

export interface ContactSearchResult {
  contacts: readonly Contact[];
  /** The text that matched outside the name. It is computed on demand, for visible rows. */
  getExcerpts: (contact: Contact) => string[];
}

function groupRelatedRecords({ activitiesById, linksById, boatsById }: SearchSources) {
  const recordsByContactId = new Map<string, RelatedRecord[]>();
  function addRecord(contactId: string | null, record: RelatedRecord | undefined) {
    if (contactId === null || !record) return;
    const records = recordsByContactId.get(contactId);
    if (records) records.push(record);
    else recordsByContactId.set(contactId, [record]);
  }
  linksById.forEach(link => addRecord(link.contactId, boatsById.get(link.boatId)));
  boatsById.forEach(boat => addRecord(boat.ownerContactId, boat));
  activitiesById.forEach(activity => addRecord(activity.contactId, activity));
  return recordsByContactId;
}

/** Searches one version of the records. Construction is free: entries are built when needed. */
export class ContactSearchIndex {
  private readonly entries: SearchEntry[] = [];
  private recordsByContactId?: Map<string, RelatedRecord[]>;
  private previousMatches?: { word: string; entries: readonly SearchEntry[] };

  constructor(
    private readonly sources: SearchSources,
    private readonly cache: SearchCache,
  ) {}

  /** Indexes up to `contactCount` more contacts, and returns whether the index is complete. */
  indexContacts(contactCount: number): boolean {
    const { contacts } = this.sources;
    contacts
      .slice(this.entries.length, this.entries.length + contactCount)
      .forEach(contact => this.entries.push(this.getEntry(contact)));
    return this.entries.length === contacts.length;
  }

  search(query: string): ContactSearchResult {
    for (const words of parseQuery(query, this.sources.country)) {
      if (words.length === 0) return { contacts: this.sources.contacts, getExcerpts: () => [] };
      this.indexContacts(Infinity);
      const contacts = searchEntries(this.entries, words, word => this.findExactMatches(word));
      if (contacts.length === 0) continue;
      const { boatTypeLabels } = this.cache;
      return {
        contacts,
        getExcerpts: contact => listExcerpts(this.getEntry(contact), words, boatTypeLabels),
      };
    }
    return { contacts: [], getExcerpts: () => [] };
  }

  /** A keystroke usually extends the previous word, so only that word's matches can still match. */
  private findExactMatches(word: string): readonly SearchEntry[] {
    const previous = this.previousMatches;
    const candidates = previous && word.includes(previous.word) ? previous.entries : this.entries;
    const entries = filterByText(candidates, word);
    this.previousMatches = { word, entries };
    return entries;
  }

  private getEntry(contact: Contact): SearchEntry {
    this.recordsByContactId ??= groupRelatedRecords(this.sources);
    const records = this.recordsByContactId.get(contact.id) ?? [];
    const cachedEntry = this.cache.entriesByContact.get(contact);
    const isCurrent =
      cachedEntry?.relatedRecords.length === records.length &&
      cachedEntry.relatedRecords.every((record, index) => record === records[index]);
    if (isCurrent) return cachedEntry;

    const entry = createSearchEntry(contact, records, this.cache.boatTypeLabels);
    this.cache.entriesByContact.set(contact, entry);
    return entry;
  }
}
