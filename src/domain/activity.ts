import { z } from 'zod';
import {
  nullableText,
  storedText,
  storedTextMap,
  storedTimestamp,
  workgroupRecordSchema,
} from './fields';

const activityTypeSchema = z.enum([
  'call',
  'note',
  'email',
  'web_visit',
  'enquiry',
  'show_visit',
  'quote_sent',
  'stage_change',
]);
export type ActivityType = z.infer<typeof activityTypeSchema>;

export const activitySchema = workgroupRecordSchema.extend({
  type: activityTypeSchema,
  contactId: nullableText,
  boatId: nullableText,
  /** For `stage_change`, the card title at the time of the move. */
  text: storedText,
  lang: nullableText,
  translations: storedTextMap,
  /** Time on the phone that recorded the activity. */
  at: storedTimestamp,
  byUserId: nullableText,
  cardId: nullableText,
  fromColumnName: nullableText,
  toColumnName: nullableText,
  quoteId: nullableText,
  showId: nullableText,
  importId: nullableText,
});
export type Activity = z.infer<typeof activitySchema>;

/** Types cached on the phone. `web_visit` and `stage_change` are numerous and hold no typed text. */
export const CACHED_ACTIVITY_TYPES: ActivityType[] = [
  'call',
  'note',
  'email',
  'enquiry',
  'show_visit',
  'quote_sent',
];
