import { z } from 'zod';
import type { CallableContract } from './callable';
import {
  documentIdInput,
  nullableText,
  storedText,
  storedTextMap,
  storedTimestamp,
  workgroupRecordSchema,
} from './fields';
import { localeSchema } from './locale';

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

export const UNCACHED_ACTIVITY_TYPES = activityTypeSchema.options.filter(
  type => !CACHED_ACTIVITY_TYPES.includes(type),
);

/** Types that advance a contact's `lastContactAt`. */
export const OUTREACH_TYPES: ActivityType[] = ['call', 'email', 'quote_sent', 'show_visit'];

/** `at`, limited to the server's write time, because a phone's clock can be ahead. */
export function getActivityTime({ at, updatedAt }: Pick<Activity, 'at' | 'updatedAt'>): number {
  return updatedAt === 0 ? at : Math.min(at, updatedAt);
}

export function isActivityEditable(activity: Activity, userId: string): boolean {
  return activity.byUserId === userId && (activity.type === 'note' || activity.type === 'call');
}

export const translateNoteContract = {
  name: 'translateNote',
  requiredRole: 'member',
  request: z.object({ activityId: documentIdInput, targetLang: localeSchema }),
  response: z.object({ translatedText: z.string() }),
  timeoutSeconds: 30,
} satisfies CallableContract;
