import { z } from 'zod';
import { requiredTextInput, storedText, storedTimestamp, workgroupRecordSchema } from './fields';

export const terminalSchema = z.enum(['none', 'won', 'lost']);

const columnSchema = z.object({
  id: z.string(),
  name: storedText,
  order: z.number().catch(0),
  terminal: terminalSchema.catch('none'),
});
export type Column = z.infer<typeof columnSchema>;

export const boardSchema = workgroupRecordSchema.extend({
  name: storedText,
  /** Sorted by `order`. */
  columns: z
    .tuple([columnSchema], columnSchema)
    .transform(columns => columns.sort((a, b) => a.order - b.order)),
  createdAt: storedTimestamp.catch(0),
});
export type Board = z.infer<typeof boardSchema>;

export const MAX_COLUMN_COUNT = 20;

export const boardInputSchema = z.object({
  name: requiredTextInput,
  columns: z
    .array(z.object({ id: z.string(), name: requiredTextInput, terminal: terminalSchema }))
    .min(1)
    .max(MAX_COLUMN_COUNT),
});
export type BoardInput = z.infer<typeof boardInputSchema>;

/** A card whose column was removed belongs to the first column, so no card is ever hidden. */
export function resolveColumn(board: Board, columnId: string): Column {
  return board.columns.find(column => column.id === columnId) ?? board.columns[0];
}
