import type { Activity, ActivityType } from '../../src/domain/activity';
import { getLinkId } from '../../src/domain/contactBoatLink';
import { writeRecords } from '../writeRecords';
import { ACCOUNTS, WORKGROUPS } from './accounts';
import { getTimeDaysAgo } from './relativeTime';
import { SAMPLE_NOTES } from './sampleNotes';

type ActivityRow = [
  contactId: string,
  type: ActivityType,
  daysAgo: number,
  text: string,
  fields?: Partial<Activity>,
];

// prettier-ignore
const ACTIVITY_ROWS: ActivityRow[] = [
  ['marco-rossi', 'enquiry', 1, 'How many engine hours does she have?', { boatId: 'prestige-420' }],
  ['marco-rossi', 'web_visit', 1.1, '', { boatId: 'cranchi-m44-ht' }],
  ['marco-rossi', 'stage_change', 4, 'Sea trial and survey', { cardId: 'sea-trial-and-survey', fromColumnName: 'Viewing', toColumnName: 'Offer' }],
  ['marco-rossi', 'call', 18, 'Sea trial agreed. He will bring his own surveyor.'],
  ['marco-rossi', 'quote_sent', 26, 'Levante 28 Open'],
  ['marco-rossi', 'email', 33, '', { byUserId: ACCOUNTS.member.id }],
  ['marco-rossi', 'show_visit', 58, 'Came to the stand with his wife. Moving up from a 9 m open boat.'],
  ['lena-brandt', 'enquiry', 0.01, 'Is she VAT paid? We could view on Saturday.', { boatId: 'axopar-37-sun-top' }],
  ['lena-brandt', 'web_visit', 0.02, '', { boatId: 'axopar-37-sun-top' }],
  ['oyvind-hansen', 'enquiry', 2, 'When was the standing rigging last replaced?', { boatId: 'hallberg-rassy-412' }],
  ['anke-visser', 'call', 12, 'The deposit is on its way. Wants the handover in Antibes.'],
  ['alessandro-ricci', 'call', 9, 'Confirmed the viewing in Portofino.'],
];

const INTERESTS = [
  ['marco-rossi', 'prestige-420'],
  ['lena-brandt', 'axopar-37-sun-top'],
  ['anke-visser', 'beneteau-oceanis-46-1'],
  ['alessandro-ricci', 'azimut-50-fly'],
  ['oyvind-hansen', 'hallberg-rassy-412'],
] as const;

export async function seedActivities(): Promise<void> {
  const workgroupId = WORKGROUPS.brokerage.id;
  const noteRows = SAMPLE_NOTES.map(({ contactId, lang, texts }, index): ActivityRow => [
    contactId,
    'note',
    0.1 + index * 3,
    texts[lang],
    { lang },
  ]);
  await writeRecords(
    'activities',
    [...noteRows, ...ACTIVITY_ROWS].map(([contactId, type, daysAgo, text, fields]) => ({
      id: `${contactId}-${type}`,
      workgroupId,
      contactId,
      type,
      text,
      lang: 'en',
      at: getTimeDaysAgo(daysAgo),
      byUserId: type === 'enquiry' || type === 'web_visit' ? null : ACCOUNTS.admin.id,
      ...fields,
    })),
  );
  await writeRecords(
    'contactBoatLinks',
    INTERESTS.map(([contactId, boatId]) => ({
      id: getLinkId(contactId, boatId),
      workgroupId,
      contactId,
      boatId,
      kind: 'interested',
    })),
  );
}
