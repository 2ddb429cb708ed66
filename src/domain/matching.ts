import type { Boat } from './boat';
import type { Contact, Habits } from './contact';
import { getLinkId, type ContactBoatLink } from './contactBoatLink';
import { isWithinBounds } from './isWithinBounds';

export type MatchableBoat = Pick<
  Boat,
  'id' | 'status' | 'type' | 'lengthM' | 'priceEur' | 'ownerContactId'
>;
type MatchableContact = Pick<Contact, 'id' | 'habits'>;

/** The `getLinkId` value of every pair with an `owns` link. */
export type OwnershipIndex = ReadonlySet<string>;

export function createOwnershipIndex(links: Iterable<ContactBoatLink>): OwnershipIndex {
  const ownershipLinks = [...links].filter(link => link.kind === 'owns');
  return new Set(ownershipLinks.map(link => getLinkId(link.contactId, link.boatId)));
}

export function hasMatchCriteria(habits: Habits): boolean {
  return (
    habits.boatTypes.length > 0 ||
    habits.lengthMinM !== null ||
    habits.lengthMaxM !== null ||
    habits.budgetMax !== null
  );
}

/** Bounds are inclusive. A missing criterion is ignored; an unknown boat value fails a criterion. */
function isMatch(
  contact: MatchableContact,
  boat: MatchableBoat,
  ownership: OwnershipIndex,
): boolean {
  const { boatTypes, lengthMinM, lengthMaxM, budgetMax } = contact.habits;
  return (
    boat.status === 'available' &&
    isWithinBounds(boat.lengthM, lengthMinM, lengthMaxM) &&
    isWithinBounds(boat.priceEur, null, budgetMax) &&
    (boatTypes.length === 0 || (boat.type !== null && boatTypes.includes(boat.type))) &&
    boat.ownerContactId !== contact.id &&
    !ownership.has(getLinkId(contact.id, boat.id))
  );
}

export function findMatchingBoats<BoatRecord extends MatchableBoat>(
  contact: MatchableContact,
  boats: Iterable<BoatRecord>,
  ownership: OwnershipIndex,
): BoatRecord[] {
  return [...boats].filter(boat => isMatch(contact, boat, ownership));
}

/** A contact with no criteria is not counted as a buyer. */
export function findMatchingBuyers<ContactRecord extends MatchableContact>(
  boat: MatchableBoat,
  contacts: Iterable<ContactRecord>,
  ownership: OwnershipIndex,
): ContactRecord[] {
  return [...contacts].filter(
    contact => hasMatchCriteria(contact.habits) && isMatch(contact, boat, ownership),
  );
}
