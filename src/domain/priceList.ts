import { z } from 'zod';
import {
  calendarDateInput,
  createNullableField,
  priceInput,
  requiredTextInput,
  storedText,
  storedTimestamp,
  workgroupRecordSchema,
} from './fields';

export const MAX_OPTIONAL_COUNT = 500;

export const optionalListSchema = z.array(
  z.object({ code: z.string(), label: storedText, priceEur: z.number() }),
);

export const priceListSchema = workgroupRecordSchema.extend({
  shipyard: storedText,
  model: storedText,
  basePriceEur: z.number(),
  /** ISO 4217 code of the shipyard's own list. Every stored price is in euros. */
  currency: z.string().catch('EUR'),
  validFrom: createNullableField(calendarDateInput),
  validUntil: createNullableField(calendarDateInput),
  /** `code` is unique within the list. */
  optionals: optionalListSchema.default([]),
  createdAt: storedTimestamp.catch(0),
});
export type PriceList = z.infer<typeof priceListSchema>;

export const priceListInputSchema = z.object({
  shipyard: requiredTextInput,
  model: requiredTextInput,
  basePriceEur: priceInput,
  validFrom: calendarDateInput.nullable(),
  validUntil: calendarDateInput.nullable(),
  optionals: z
    .array(z.object({ code: requiredTextInput, label: requiredTextInput, priceEur: priceInput }))
    .max(MAX_OPTIONAL_COUNT),
});
export type PriceListInput = z.infer<typeof priceListInputSchema>;
