import { Timestamp } from 'firebase-admin/firestore';
import { activitySchema, getActivityTime, type ActivityType } from '../../../src/domain/activity';
import { boardSchema } from '../../../src/domain/board';
import { addDays } from '../../../src/domain/calendarDate';
import { DEADLINE_WINDOW_DAYS, ENQUIRY_WINDOW_MS } from '../../../src/domain/callSuggestions';
import { cardSchema, isCardOpen } from '../../../src/domain/card';
import { fetchDocuments, queryWorkgroup } from '../shared/records';

/** The day on which daylight saving time ends has 25 hours. */
const LONGEST_DAY_MS = 25 * 3_600_000;

/** The parts of the call score that depend on the date, and so are not stored in `matches`. */
export interface CallSignals {
  calledContactIds: ReadonlySet<string | null>;
  enquiries: { contactId: string | null }[];
  /** Open cards, earliest deadline first. */
  dueCards: { contactId: string | null; deadline: string | null }[];
}

function fetchActivitiesSince(workgroupId: string, type: ActivityType, startTime: number) {
  return fetchDocuments(
    activitySchema,
    queryWorkgroup('activities', workgroupId)
      .where('type', '==', type)
      .where('at', '>=', Timestamp.fromMillis(startTime)),
  );
}

async function fetchDueCards(workgroupId: string, today: string) {
  const cardQuery = queryWorkgroup('cards', workgroupId)
    .where('deadline', '>=', today)
    .where('deadline', '<=', addDays(today, DEADLINE_WINDOW_DAYS))
    .orderBy('deadline');
  const [cards, boards] = await Promise.all([
    fetchDocuments(cardSchema, cardQuery),
    fetchDocuments(boardSchema, queryWorkgroup('boards', workgroupId)),
  ]);
  const boardsById = new Map(boards.map(board => [board.id, board]));
  return cards.filter(card => isCardOpen(card, boardsById.get(card.boardId)));
}

export async function fetchCallSignals(
  workgroupId: string,
  timeZone: string,
  now: number,
): Promise<CallSignals> {
  // The Swedish short date format is YYYY-MM-DD.
  const calendarFormat = new Intl.DateTimeFormat('sv-SE', { timeZone });
  const today = calendarFormat.format(now);
  const [calls, enquiries, dueCards] = await Promise.all([
    fetchActivitiesSince(workgroupId, 'call', now - LONGEST_DAY_MS),
    fetchActivitiesSince(workgroupId, 'enquiry', now - ENQUIRY_WINDOW_MS),
    fetchDueCards(workgroupId, today),
  ]);
  const todaysCalls = calls.filter(call => calendarFormat.format(getActivityTime(call)) === today);
  return {
    calledContactIds: new Set(todaysCalls.map(call => call.contactId)),
    enquiries,
    dueCards,
  };
}
