import { z } from 'zod';
import {
  calendarDateInput,
  documentIdInput,
  requiredTextInput,
  shortTextInput,
  storedText,
  storedTextList,
  workgroupRecordSchema,
} from './fields';

export const showSchema = workgroupRecordSchema.extend({
  name: storedText,
  venue: storedText,
  stand: storedText,
  startDate: calendarDateInput,
  endDate: calendarDateInput,
  staffIds: storedTextList,
});
export type Show = z.infer<typeof showSchema>;

export const showInputSchema = z
  .object({
    name: requiredTextInput,
    venue: shortTextInput,
    stand: shortTextInput,
    startDate: calendarDateInput,
    endDate: calendarDateInput,
    staffIds: z.array(documentIdInput).max(200),
  })
  .refine(show => show.startDate <= show.endDate, {
    path: ['endDate'],
    error: 'shows.endBeforeStart',
  });
export type ShowInput = z.infer<typeof showInputSchema>;

export const SHOW_PERIODS = ['upcoming', 'past'] as const;
export type ShowPeriod = (typeof SHOW_PERIODS)[number];

/** Returns the shows nearest to `today` first. A running show counts as upcoming. */
export function listShows(shows: readonly Show[], period: ShowPeriod, today: string): Show[] {
  const sortedShows = [...shows].sort((a, b) => (a.startDate < b.startDate ? -1 : 1));
  return period === 'upcoming'
    ? sortedShows.filter(show => show.endDate >= today)
    : sortedShows.filter(show => show.endDate < today).reverse();
}
