import { OUTREACH_TYPES, type Activity } from './activity';
import type { ShowVisit } from './showVisit';

/** Returns `[key, count]` pairs in order of first appearance. A null key is not counted. */
export function countVisits(
  visits: readonly ShowVisit[],
  getKey: (visit: ShowVisit) => string | null,
): [string, number][] {
  const countsByKey = new Map<string, number>();
  for (const key of visits.map(getKey)) {
    if (key !== null) countsByKey.set(key, (countsByKey.get(key) ?? 0) + 1);
  }
  return [...countsByKey];
}

/** Returns each visitor's latest visit, newest first. An unsynced visit counts as its own visitor. */
export function listLatestVisits(visits: readonly ShowVisit[]): ShowVisit[] {
  const visitsByVisitor = new Map<string, ShowVisit>();
  for (const visit of [...visits].sort((a, b) => b.at - a.at)) {
    const visitorKey = visit.contactId ?? visit.id;
    if (!visitsByVisitor.has(visitorKey)) visitsByVisitor.set(visitorKey, visit);
  }
  return [...visitsByVisitor.values()];
}

/** Returns the visits after which nobody has called, emailed or sent a quote to the visitor. */
export function listVisitsWithoutFollowUp(
  latestVisits: readonly ShowVisit[],
  activities: readonly Activity[],
): ShowVisit[] {
  const followUpTimes = new Map<string | null, number>();
  for (const { type, contactId, at } of activities) {
    if (contactId && type !== 'show_visit' && OUTREACH_TYPES.includes(type)) {
      followUpTimes.set(contactId, Math.max(at, followUpTimes.get(contactId) ?? 0));
    }
  }
  return latestVisits.filter(visit => (followUpTimes.get(visit.contactId) ?? 0) < visit.at);
}
