import { z } from 'zod';
import { boatTypeSchema, getBoatTitle, type Boat } from './boat';
import { priceInput } from './fields';
import { isWithinBounds } from './isWithinBounds';
import { memoizeByIdentity } from './memoizeByIdentity';
import { splitModelTokens } from './modelSearch';
import { normalizeSearchText, splitSearchWords } from './searchText';

export const boatSortOrderSchema = z.enum([
  'recent',
  'title',
  'priceAscending',
  'priceDescending',
  'length',
  'year',
]);

const lengthBoundInput = z.number().min(0).nullable();

export const boatFilterSchema = z
  .object({
    sortOrder: boatSortOrderSchema,
    types: z.array(boatTypeSchema),
    lengthMinM: lengthBoundInput,
    lengthMaxM: lengthBoundInput,
    priceMinEur: priceInput.nullable(),
    priceMaxEur: priceInput.nullable(),
  })
  .refine(filter => isWithinBounds(filter.lengthMinM ?? 0, null, filter.lengthMaxM), {
    path: ['lengthMaxM'],
    error: 'validation.range',
  })
  .refine(filter => isWithinBounds(filter.priceMinEur ?? 0, null, filter.priceMaxEur), {
    path: ['priceMaxEur'],
    error: 'validation.range',
  });
export type BoatFilter = z.infer<typeof boatFilterSchema>;

export const DEFAULT_BOAT_FILTER: BoatFilter = {
  sortOrder: 'recent',
  types: [],
  lengthMinM: null,
  lengthMaxM: null,
  priceMinEur: null,
  priceMaxEur: null,
};

/** Starts with the title, so it is also the alphabetical sort key. The unspaced title finds `oceanis46`. */
const getSearchText = memoizeByIdentity((boat: Boat) => {
  const title = getBoatTitle(boat);
  const unspacedTitle = splitModelTokens(title).join('');
  return normalizeSearchText(
    [title, boat.name, boat.year, boat.location.town, unspacedTitle].join(' '),
  );
});

/** Keys sort ascending, so an unknown value comes last in every order. */
const SORT_KEY_GETTERS: Record<BoatFilter['sortOrder'], (boat: Boat) => number | string> = {
  recent: boat => -boat.createdAt,
  title: getSearchText,
  priceAscending: boat => boat.priceEur ?? Infinity,
  priceDescending: boat => -(boat.priceEur ?? -Infinity),
  length: boat => -(boat.lengthM ?? -Infinity),
  year: boat => -(boat.year ?? -Infinity),
};

/** Returns the boats that match `filter` and every word of `query`, in the filter's sort order. */
export function filterBoats(boats: readonly Boat[], filter: BoatFilter, query: string): Boat[] {
  const words = splitSearchWords(query);
  const getSortKey = SORT_KEY_GETTERS[filter.sortOrder];
  return boats
    .filter(
      boat =>
        (filter.types.length === 0 || filter.types.some(type => type === boat.type)) &&
        isWithinBounds(boat.lengthM, filter.lengthMinM, filter.lengthMaxM) &&
        isWithinBounds(boat.priceEur, filter.priceMinEur, filter.priceMaxEur) &&
        words.every(word => getSearchText(boat).includes(word)),
    )
    .map(boat => ({ boat, sortKey: getSortKey(boat) }))
    .sort((a, b) => {
      const isBefore = a.sortKey === b.sortKey ? a.boat.id < b.boat.id : a.sortKey < b.sortKey;
      return isBefore ? -1 : 1;
    })
    .map(({ boat }) => boat);
}

/** Type, length and price each count once. */
export function countActiveCriteria(filter: BoatFilter): number {
  return [
    filter.types.length > 0,
    filter.lengthMinM !== null || filter.lengthMaxM !== null,
    filter.priceMinEur !== null || filter.priceMaxEur !== null,
  ].filter(Boolean).length;
}
