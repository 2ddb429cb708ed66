import { useMemo } from 'react';
import type { Boat } from '../domain/boat';
import type { Contact } from '../domain/contact';
import { findMatchingBuyers } from '../domain/matching';
import { memoizeByIdentity } from '../domain/memoizeByIdentity';
import { useOwnershipIndex } from './useOwnershipIndex';
import { useRecords } from './useRecords';

/** Returns a function that lists a boat's matching buyers. It scans the contacts once a boat. */
export function useBuyerFinder(): (boat: Boat) => readonly Contact[] {
  const contacts = useRecords('contacts');
  const ownership = useOwnershipIndex();
  return useMemo(
    () => memoizeByIdentity((boat: Boat) => findMatchingBuyers(boat, contacts, ownership)),
    [contacts, ownership],
  );
}
