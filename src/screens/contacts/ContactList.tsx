import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useContactSubtitle } from '../../components/contacts/useContactSubtitle';
import { CacheLoadState } from '../../components/sync/CacheLoadState';
import {
  Chip,
  ChipBar,
  NoResultsState,
  RowGroupItem,
  ScreenList,
  ScreenToolbar,
  SearchField,
} from '../../components/ui';
import type { Contact } from '../../domain/contact';
import { listTags } from '../../domain/contactTags';
import { useContactSearch } from '../../hooks/useContactSearch';
import { useFormat } from '../../hooks/useFormat';
import { useIsLoaded, useRecords } from '../../hooks/useRecords';
import { ContactRow } from './ContactRow';

/** A rarer tag is found by typing it. */
const MAX_TAG_CHIP_COUNT = 30;

function NoMatchingContacts() {
  // The search also covers notes and linked boats, which load after the contacts.
  return useIsLoaded('boats', 'contactBoatLinks', 'activities') ? (
    <NoResultsState />
  ) : (
    <CacheLoadState />
  );
}

export function ContactList() {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const getSubtitle = useContactSubtitle();
  const listRef = useRef<FlashListRef<Contact>>(null);
  const [query, setQuery] = useState('');
  const [selectedTag, setSelectedTag] = useState<string>();
  const allContacts = useRecords('contacts');
  const tags = useMemo(() => listTags(allContacts).slice(0, MAX_TAG_CHIP_COUNT), [allContacts]);
  // The selected tag disappears when its last contact loses it.
  const activeTag = tags.find(tag => tag === selectedTag);
  const { contacts, getExcerpts } = useContactSearch(query);
  const results = useMemo(
    () => (activeTag ? contacts.filter(contact => contact.tags.includes(activeTag)) : contacts),
    [contacts, activeTag],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, activeTag]);

  return (
    <>
      <ScreenToolbar>
        <SearchField placeholder={t('contacts.searchPlaceholder')} onChangeQuery={setQuery} />
      </ScreenToolbar>
      {tags.length > 0 && (
        <ChipBar>
          <Chip
            label={t('common.showAll', { total: formatNumber(contacts.length) })}
            isSelected={!activeTag}
            onPress={() => setSelectedTag(undefined)}
          />
          {tags.map(tag => (
            <Chip
              key={tag}
              label={tag}
              isSelected={tag === activeTag}
              onPress={() => setSelectedTag(tag === activeTag ? undefined : tag)}
            />
          ))}
        </ChipBar>
      )}
      {results.length === 0 ? (
        <NoMatchingContacts />
      ) : (
        <ScreenList
          ref={listRef}
          data={results}
          keyExtractor={contact => contact.id}
          renderItem={({ item: contact, index }) => (
            <RowGroupItem index={index} rowCount={results.length}>
              <ContactRow contact={contact} subtitle={getSubtitle(contact, getExcerpts(contact))} />
            </RowGroupItem>
          )}
        />
      )}
    </>
  );
}
