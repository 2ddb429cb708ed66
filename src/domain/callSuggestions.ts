import { z } from 'zod';
import { DAY_MS } from './calendarDate';
import type { CallableContract } from './callable';

export const SUGGESTION_COUNT = 10;
export const DEADLINE_WINDOW_DAYS = 7;
export const ENQUIRY_WINDOW_MS = 7 * DAY_MS;

const MAX_DAY_POINTS = 30;
const NEW_MATCH_POINTS = 20;
const ENQUIRY_POINTS = 15;
const DEADLINE_POINTS = 10;

const callCandidateSchema = z.object({
  contactId: z.string(),
  lastContactAt: z.number().nullable(),
  newMatchCount: z.number(),
  enquiryCount: z.number(),
  /** The earliest deadline of an open card within DEADLINE_WINDOW_DAYS. */
  deadline: z.string().nullable(),
});
type CallCandidate = z.infer<typeof callCandidateSchema>;

const callSuggestionSchema = callCandidateSchema.extend({ score: z.number() });
export type CallSuggestion = z.infer<typeof callSuggestionSchema>;

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const getCallSuggestionsContract = {
  name: 'getCallSuggestions',
  requiredRole: 'member',
  request: z.object({
    timeZone: z.string().max(100).refine(isTimeZone, 'timeZone must be an IANA time zone'),
  }),
  response: z.object({ suggestions: z.array(callSuggestionSchema) }),
} satisfies CallableContract;

export function countDaysSince(time: number, now: number): number {
  return Math.max(0, Math.floor((now - time) / DAY_MS));
}

function calculateCallScore(candidate: CallCandidate, now: number): number {
  return (
    Math.min(MAX_DAY_POINTS, countDaysSince(candidate.lastContactAt ?? 0, now)) +
    NEW_MATCH_POINTS * candidate.newMatchCount +
    ENQUIRY_POINTS * candidate.enquiryCount +
    (candidate.deadline === null ? 0 : DEADLINE_POINTS)
  );
}

/** Returns the highest scores. Ties go to the earliest `lastContactAt`, then to the lowest id. */
export function rankCallCandidates(candidates: CallCandidate[], now: number): CallSuggestion[] {
  return candidates
    .map(candidate => ({ ...candidate, score: calculateCallScore(candidate, now) }))
    .sort(
      (a, b) =>
        b.score - a.score ||
        (a.lastContactAt ?? 0) - (b.lastContactAt ?? 0) ||
        (a.contactId < b.contactId ? -1 : 1),
    )
    .slice(0, SUGGESTION_COUNT);
}
