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
import { filterByQuery } from './searchText';

export const MAX_OPTIONAL_COUNT = 500;

export const optionalListSchema = z.array(
  z.object({ code: z.string(), label: storedText, priceEur: z.number() }),
);
export type Optional = z.infer<typeof optionalListSchema>[number];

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

/** Every field except `optionals`, which are edited one at a time. */
export const priceListDetailsSchema = priceListInputSchema
  .omit({ optionals: true })
  .refine(({ validFrom, validUntil }) => !validFrom || !validUntil || validFrom <= validUntil, {
    path: ['validUntil'],
    error: 'quotes.validityOrder',
  });

export const optionalInputSchema = priceListInputSchema.shape.optionals.element;

/** `Levante 28 Open`, also when the model already starts with the shipyard's name. */
export function getModelTitle({ shipyard, model }: Pick<PriceList, 'shipyard' | 'model'>): string {
  const hasShipyard = model.toLowerCase().startsWith(`${shipyard.toLowerCase()} `);
  return hasShipyard ? model : `${shipyard} ${model}`.trim();
}

/** A list is still valid on the day of `validUntil`. */
export function isPriceListExpired(
  priceList: PriceList,
  today: string,
): priceList is PriceList & { validUntil: string } {
  return priceList.validUntil !== null && priceList.validUntil < today;
}

/** By shipyard, then from the lowest base price. */
export function sortPriceLists(priceLists: readonly PriceList[]): PriceList[] {
  const collator = new Intl.Collator();
  return [...priceLists].sort(
    (a, b) => collator.compare(a.shipyard, b.shipyard) || a.basePriceEur - b.basePriceEur,
  );
}

export function searchOptionals(optionals: Optional[], query: string): readonly Optional[] {
  return filterByQuery(optionals, query, ({ code, label }) => `${code} ${label}`);
}
