import { getFirestore, type Query } from 'firebase-admin/firestore';
import {
  rankCallCandidates,
  SUGGESTION_COUNT,
  type CallSuggestion,
} from '../../../src/domain/callSuggestions';
import { documentIdInput } from '../../../src/domain/fields';
import type { User } from '../../../src/domain/user';
import { fetchDocuments, parseDocument, queryWorkgroup } from '../shared/records';
import { fetchCallSignals, type CallSignals } from './fetchCallSignals';
import { getMatchesReference, matchesSchema, type Matches } from './matchesDocument';

type Caller = Pick<User, 'id' | 'workgroupId'>;

/** Returns the first SUGGESTION_COUNT results of `query` that were not called today. */
async function fetchUncalled(query: Query, { calledContactIds }: CallSignals): Promise<Matches[]> {
  for (let limit = SUGGESTION_COUNT; ; limit *= 2) {
    const results = await fetchDocuments(matchesSchema, query.limit(limit));
    const uncalledResults = results.filter(({ id }) => !calledContactIds.has(id));
    if (uncalledResults.length >= SUGGESTION_COUNT || results.length < limit)
      return uncalledResults.slice(0, SUGGESTION_COUNT);
  }
}

/**
 * Returns a superset of the best contacts by days and new matches alone. If the tenth-highest
 * `newMatchCount` is n, a contact with n - 2 is 40 points behind, and days add at most 30. So only
 * the longest-uncontacted contacts with n or n - 1 can displace one of those ten.
 */
async function fetchLeadingContacts(caller: Caller, signals: CallSignals): Promise<Matches[]> {
  const ownMatches = queryWorkgroup('matches', caller.workgroupId).where(
    'ownerUserId',
    '==',
    caller.id,
  );
  const rankedQuery = ownMatches.orderBy('newMatchCount', 'desc').orderBy('lastContactAt');
  const leaders = await fetchUncalled(rankedQuery, signals);
  const lowestCount = leaders[SUGGESTION_COUNT - 1]?.newMatchCount;
  if (lowestCount === undefined) return leaders;

  const counts = [lowestCount, lowestCount - 1].filter(count => count >= 0);
  const tiers = await Promise.all(
    counts.map(count => fetchUncalled(rankedQuery.startAt(count), signals)),
  );
  return [...leaders, ...tiers.flat()];
}

/** Returns the caller's contacts that have an enquiry or a deadline. */
async function fetchSignalledContacts(caller: Caller, signals: CallSignals): Promise<Matches[]> {
  const contactIds = [...signals.enquiries, ...signals.dueCards].flatMap(
    ({ contactId }) => documentIdInput.safeParse(contactId).data ?? [],
  );
  if (contactIds.length === 0) return [];
  const documents = await getFirestore().getAll(
    ...[...new Set(contactIds)].map(getMatchesReference),
  );
  return documents
    .flatMap(document => parseDocument(matchesSchema, document) ?? [])
    .filter(
      ({ workgroupId, ownerUserId }) =>
        workgroupId === caller.workgroupId && ownerUserId === caller.id,
    )
    .filter(({ id }) => !signals.calledContactIds.has(id));
}

export async function rankOwnContacts(
  caller: Caller,
  signals: CallSignals,
  now: number,
): Promise<CallSuggestion[]> {
  const results = await Promise.all([
    fetchLeadingContacts(caller, signals),
    fetchSignalledContacts(caller, signals),
  ]);
  const matchesById = new Map(results.flat().map(matches => [matches.id, matches]));
  const candidates = [...matchesById.values()].map(({ id, lastContactAt, newMatchCount }) => ({
    contactId: id,
    lastContactAt,
    newMatchCount,
    enquiryCount: signals.enquiries.filter(enquiry => enquiry.contactId === id).length,
    deadline: signals.dueCards.find(card => card.contactId === id)?.deadline ?? null,
  }));
  return rankCallCandidates(candidates, now);
}

export async function getCallSuggestions(caller: Caller, { timeZone }: { timeZone: string }) {
  const now = Date.now();
  const signals = await fetchCallSignals(caller.workgroupId, timeZone, now);
  return { suggestions: await rankOwnContacts(caller, signals, now) };
}
