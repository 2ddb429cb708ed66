import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { boatTypeSchema } from '../domain/boat';
import {
  ContactSearchIndex,
  type ContactSearchResult,
  type SearchCache,
} from '../domain/contactSearch/ContactSearchIndex';
import { memoizeByIdentity } from '../domain/memoizeByIdentity';
import { sortContacts } from '../domain/sortContacts';
import { useBoatsById } from './useBoats';
import { useRecords, useRecordsById } from './useRecords';
import { useWorkgroupCountry } from './useWorkgroupCountry';

const INDEXING_DELAY_MS = 200;
const CONTACTS_PER_TASK = 100;

// Entries are held weakly by their contact, so they are released with the signed-out user's store.
const cachesByLanguage = new Map<string, SearchCache>();

// The list and the pickers share one sorted array.
const getSortedContacts = memoizeByIdentity(sortContacts);

function useSearchCache(): SearchCache {
  const { t, i18n } = useTranslation();
  const cache = cachesByLanguage.get(i18n.language) ?? {
    boatTypeLabels: new Map(boatTypeSchema.options.map(type => [type, t(`boats.type.${type}`)])),
    entriesByContact: new WeakMap(),
  };
  cachesByLanguage.set(i18n.language, cache);
  return cache;
}

/** Builds the index in short tasks after the first render, so that scrolling stays responsive. */
function useBackgroundIndexing(index: ContactSearchIndex): void {
  useEffect(() => {
    let timer = setTimeout(indexNextContacts, INDEXING_DELAY_MS);
    function indexNextContacts() {
      if (!index.indexContacts(CONTACTS_PER_TASK)) timer = setTimeout(indexNextContacts, 0);
    }
    return () => clearTimeout(timer);
  }, [index]);
}

/** Searches the cached contacts. An empty `query` returns all of them by name. */
export function useContactSearch(query: string): ContactSearchResult {
  const contacts = getSortedContacts(useRecords('contacts'));
  const activitiesById = useRecordsById('activities');
  const linksById = useRecordsById('contactBoatLinks');
  const boatsById = useBoatsById();
  const country = useWorkgroupCountry();
  const cache = useSearchCache();

  const index = useMemo(
    () =>
      new ContactSearchIndex({ contacts, activitiesById, linksById, boatsById, country }, cache),
    [contacts, activitiesById, linksById, boatsById, country, cache],
  );
  useBackgroundIndexing(index);
  return useMemo(() => index.search(query), [index, query]);
}
