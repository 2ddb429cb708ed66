import { z } from 'zod';
import { resolveColumn, type Board } from './board';
import {
  calendarDateInput,
  createNullableField,
  documentIdInput,
  nullableNumber,
  nullableText,
  priceInput,
  requiredTextInput,
  storedText,
  workgroupRecordSchema,
} from './fields';

export const prioritySchema = z.enum(['low', 'normal', 'high']);

export const cardSchema = workgroupRecordSchema.extend({
  boardId: z.string(),
  columnId: storedText,
  title: storedText,
  contactId: nullableText,
  boatId: nullableText,
  ownerUserId: storedText,
  priority: prioritySchema.catch('normal'),
  deadline: createNullableField(calendarDateInput),
  valueEur: nullableNumber,
  order: z.number().catch(0),
});
export type Card = z.infer<typeof cardSchema>;

export const cardInputSchema = z.object({
  title: requiredTextInput,
  contactId: documentIdInput.nullable(),
  boatId: documentIdInput.nullable(),
  ownerUserId: documentIdInput,
  priority: prioritySchema,
  deadline: calendarDateInput.nullable(),
  valueEur: priceInput.nullable(),
});
export type CardInput = z.infer<typeof cardInputSchema>;

/** A card is open while its board exists and its column is neither won nor lost. */
export function isCardOpen(card: Card, board: Board | undefined): boolean {
  return board !== undefined && resolveColumn(board, card.columnId).terminal === 'none';
}

/** Rounded to whole euros, as totals are displayed. */
export function sumCardValues(cards: readonly Card[]): number {
  return Math.round(cards.reduce((total, card) => total + (card.valueEur ?? 0), 0));
}
