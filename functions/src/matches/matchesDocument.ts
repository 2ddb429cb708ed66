import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { Contact } from '../../../src/domain/contact';
import { nullableTimestamp } from '../../../src/domain/fields';
import {
  findMatchingBoats,
  hasMatchCriteria,
  type MatchableBoat,
  type OwnershipIndex,
} from '../../../src/domain/matching';

/** The `matchedAt` of a match that began through an import, which therefore is never new. */
export const IMPORTED_MATCH_TIME = 0;

export const matchesSchema = z.object({
  id: z.string(),
  workgroupId: z.string(),
  ownerUserId: z.string(),
  /** Epoch milliseconds at which each current match began. */
  matchedAtByBoatId: z.record(z.string(), z.number()).catch({}),
  newMatchCount: z.number(),
  lastContactAt: nullableTimestamp,
});
export type Matches = z.infer<typeof matchesSchema>;

type MatchTimes = Matches['matchedAtByBoatId'];
type MatchedContact = Pick<
  Contact,
  'id' | 'workgroupId' | 'ownerUserId' | 'habits' | 'lastContactAt'
>;

export interface Inventory {
  boats: readonly MatchableBoat[];
  ownership: OwnershipIndex;
}

export function getMatchesReference(contactId: string) {
  return getFirestore().doc(`matches/${contactId}`);
}

/** A match in `previousTimes` keeps its time, and any other begins at `matchedAt`. */
export function calculateMatchTimes(
  contact: MatchedContact,
  { boats, ownership }: Inventory,
  matchedAt: number,
  previousTimes: MatchTimes,
): MatchTimes {
  if (!hasMatchCriteria(contact.habits)) return {};
  const timesByBoatId = new Map(Object.entries(previousTimes));
  return Object.fromEntries(
    findMatchingBoats(contact, boats, ownership).map(({ id }) => [
      id,
      timesByBoatId.get(id) ?? matchedAt,
    ]),
  );
}

export function encodeMatches(contact: MatchedContact, matchedAtByBoatId: MatchTimes) {
  const { workgroupId, ownerUserId, lastContactAt } = contact;
  const newMatchTimes = Object.values(matchedAtByBoatId).filter(
    matchedAt => matchedAt > (lastContactAt ?? IMPORTED_MATCH_TIME),
  );
  return {
    workgroupId,
    ownerUserId,
    matchedAtByBoatId,
    boatIds: Object.keys(matchedAtByBoatId).sort(),
    newMatchCount: newMatchTimes.length,
    lastContactAt: lastContactAt === null ? null : Timestamp.fromMillis(lastContactAt),
  };
}

/** Returns the content of `matches/{contact.id}`. It performs no I/O. */
export function buildMatchesDocument(
  contact: MatchedContact,
  inventory: Inventory,
  matchedAt: number,
  previousTimes: MatchTimes = {},
) {
  return encodeMatches(contact, calculateMatchTimes(contact, inventory, matchedAt, previousTimes));
}
