import { useMemo } from 'react';
import type { Boat } from '../../domain/boat';
import type { ContactBoatLink } from '../../domain/contactBoatLink';
import { useBuyerFinder } from '../../hooks/useBuyerFinder';
import { useOpenCards } from '../../hooks/useOpenCards';
import { useRecords, useRecordsById } from '../../hooks/useRecords';

/** The contacts and open deals that concern `boat`, from the cache. */
export function useBoatRelations(boat: Boat) {
  const contactsById = useRecordsById('contacts');
  const links = useRecords('contactBoatLinks');
  const openCards = useOpenCards();
  const findBuyers = useBuyerFinder();

  return useMemo(() => {
    const listLinkedIds = (kind: ContactBoatLink['kind']) =>
      links
        .filter(link => link.boatId === boat.id && link.kind === kind)
        .map(link => link.contactId);
    const findContacts = (ids: (string | null)[]) =>
      [...new Set(ids)].filter(id => id !== null).flatMap(id => contactsById.get(id) ?? []);
    return {
      owners: findContacts([boat.ownerContactId, ...listLinkedIds('owns')]),
      interestedContacts: findContacts(listLinkedIds('interested')),
      /** The most recently contacted come first. */
      buyers: [...findBuyers(boat)].sort((a, b) => (b.lastContactAt ?? 0) - (a.lastContactAt ?? 0)),
      cards: openCards.filter(card => card.boatId === boat.id),
    };
  }, [boat, contactsById, findBuyers, links, openCards]);
}
