import { z } from 'zod';
import type { Boat } from './boat';
import {
  createNullableField,
  lengthInput,
  nullableNumber,
  priceInput,
  requiredTextInput,
  storedBoolean,
  storedText,
  workgroupRecordSchema,
} from './fields';
import { filterByQuery } from './searchText';

export const berthModeSchema = z.enum(['sale', 'rent']);
export const rentPeriodSchema = z.enum(['day', 'month', 'season', 'year']);
export type BerthMode = z.infer<typeof berthModeSchema>;

export const berthSchema = workgroupRecordSchema.extend({
  marina: storedText,
  code: storedText,
  lengthM: z.number(),
  widthM: z.number(),
  mode: berthModeSchema.catch('sale'),
  priceEur: nullableNumber,
  rentPeriod: createNullableField(rentPeriodSchema),
  listerUserId: storedText,
  sharedToMarketplace: storedBoolean,
});
export type Berth = z.infer<typeof berthSchema>;

export const berthInputSchema = z
  .object({
    marina: requiredTextInput,
    code: requiredTextInput,
    lengthM: lengthInput,
    widthM: lengthInput,
    mode: berthModeSchema,
    priceEur: priceInput.nullable(),
    rentPeriod: rentPeriodSchema.nullable(),
  })
  .refine(berth => berth.mode === 'sale' || berth.rentPeriod !== null, {
    path: ['rentPeriod'],
    error: 'validation.required',
  })
  .transform(berth => (berth.mode === 'sale' ? { ...berth, rentPeriod: null } : berth));
export type BerthInput = z.infer<typeof berthInputSchema>;

export function getBerthTitle(berth: Pick<Berth, 'marina' | 'code'>): string {
  return `${berth.marina} · ${berth.code}`;
}

export interface BerthFilter {
  query: string;
  mode: BerthMode | null;
}

export function filterBerths(berths: readonly Berth[], { query, mode }: BerthFilter): Berth[] {
  return filterByQuery(berths, query, getBerthTitle).filter(berth => !mode || berth.mode === mode);
}

/** Returns the unsold boats that fit, longest first. An unknown beam passes; an unknown length fails. */
export function findFittingBoats(
  berth: Pick<Berth, 'lengthM' | 'widthM'>,
  boats: readonly Boat[],
): Boat[] {
  return boats
    .filter(
      ({ status, lengthM, beamM }) =>
        status !== 'sold' && (lengthM ?? Infinity) <= berth.lengthM && (beamM ?? 0) <= berth.widthM,
    )
    .sort((a, b) => (b.lengthM ?? 0) - (a.lengthM ?? 0));
}
