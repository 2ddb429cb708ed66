import { z } from 'zod';
import {
  createNullableField,
  documentIdInput,
  lengthInput,
  longTextInput,
  nullableNumber,
  nullableText,
  priceInput,
  requiredTextInput,
  shortTextInput,
  storedBoolean,
  storedText,
  storedTextMap,
  storedTimestamp,
  workgroupRecordSchema,
} from './fields';

export const MAX_PHOTO_COUNT = 30;
export const MAX_SPEC_COUNT = 100;

export const boatTypeSchema = z.enum(['motor', 'sail', 'catamaran', 'rib', 'other']);
export const boatStatusSchema = z.enum(['draft', 'available', 'under_offer', 'sold']);
export const fuelSchema = z.enum(['diesel', 'petrol', 'electric', 'hybrid', 'none']);
export const conditionSchema = z.enum(['new', 'used']);
export const vatStatusSchema = z.enum(['paid', 'not_paid']);
export type BoatType = z.infer<typeof boatTypeSchema>;
export type BoatStatus = z.infer<typeof boatStatusSchema>;

export const photoListSchema = z.array(z.object({ url: z.string(), order: z.number() })).catch([]);
type Photo = z.infer<typeof photoListSchema>[number];

export const boatSchema = workgroupRecordSchema.extend({
  make: storedText,
  model: storedText,
  name: storedText,
  type: createNullableField(boatTypeSchema),
  condition: createNullableField(conditionSchema),
  year: nullableNumber,
  lengthM: nullableNumber,
  beamM: nullableNumber,
  draftM: nullableNumber,
  displacementKg: nullableNumber,
  fuelL: nullableNumber,
  waterL: nullableNumber,
  engines: storedText,
  fuel: createNullableField(fuelSchema),
  berths: nullableNumber,
  priceEur: nullableNumber,
  isPriceOnRequest: storedBoolean,
  vatStatus: createNullableField(vatStatusSchema),
  status: boatStatusSchema.catch('draft'),
  /** `country` is ISO 3166-1 alpha-2, or empty. */
  location: z.object({ town: storedText, country: storedText }).catch({ town: '', country: '' }),
  /** Text by locale. */
  description: storedTextMap,
  specs: storedTextMap,
  photos: photoListSchema,
  ownerContactId: nullableText,
  listerUserId: storedText,
  sharedToMarketplace: storedBoolean,
  importId: nullableText,
  createdAt: storedTimestamp.catch(0),
});
export type Boat = z.infer<typeof boatSchema>;

const quantityInput = z.number().min(0).max(100_000_000).nullable();

export const boatInputSchema = z
  .object({
    make: shortTextInput,
    model: shortTextInput,
    name: shortTextInput,
    type: boatTypeSchema.nullable(),
    condition: conditionSchema.nullable(),
    year: z.int().min(1800).max(2100).nullable(),
    lengthM: lengthInput.nullable(),
    beamM: lengthInput.nullable(),
    draftM: z.number().min(0).max(30).nullable(),
    displacementKg: quantityInput,
    fuelL: quantityInput,
    waterL: quantityInput,
    engines: shortTextInput,
    fuel: fuelSchema.nullable(),
    berths: z.int().min(0).max(500).nullable(),
    priceEur: priceInput.nullable(),
    isPriceOnRequest: z.boolean(),
    vatStatus: vatStatusSchema.nullable(),
    status: boatStatusSchema,
    location: z.object({ town: shortTextInput, country: z.string().regex(/^([A-Z]{2})?$/) }),
    description: z.record(z.string(), longTextInput),
    specs: z.record(requiredTextInput, shortTextInput),
    ownerContactId: documentIdInput.nullable(),
  })
  .refine(boat => boat.make !== '' || boat.model !== '', {
    path: ['make'],
    error: 'validation.makeOrModel',
  });
export type BoatInput = z.infer<typeof boatInputSchema>;

export const EMPTY_BOAT_INPUT: BoatInput = {
  make: '',
  model: '',
  name: '',
  type: null,
  condition: null,
  year: null,
  lengthM: null,
  beamM: null,
  draftM: null,
  displacementKg: null,
  fuelL: null,
  waterL: null,
  engines: '',
  fuel: null,
  berths: null,
  priceEur: null,
  isPriceOnRequest: false,
  vatStatus: null,
  status: 'draft',
  location: { town: '', country: '' },
  description: {},
  specs: {},
  ownerContactId: null,
};

export function getBoatTitle(boat: Pick<Boat, 'make' | 'model'>): string {
  return `${boat.make} ${boat.model}`.trim();
}

/** Concurrent additions can have equal `order` values, so `url` breaks ties. */
export function sortPhotos(photos: readonly Photo[]): Photo[] {
  return [...photos].sort((a, b) => a.order - b.order || (a.url < b.url ? -1 : 1));
}

export function getCoverUrl(boat: Pick<Boat, 'photos'>): string | null {
  return sortPhotos(boat.photos)[0]?.url ?? null;
}

/** Sorted by label, because Firestore does not keep the order of a map. */
export function listFreeFormSpecs(boat: Pick<Boat, 'specs'>): { label: string; value: string }[] {
  return Object.entries(boat.specs)
    .map(([label, value]) => ({ label, value }))
    .sort((a, b) => a.label.localeCompare(b.label));
}

export const MARKETPLACE_STATUSES: BoatStatus[] = ['available', 'under_offer'];

/** Whether other workgroups can read the boat. */
export function isOnMarketplace(boat: Pick<Boat, 'sharedToMarketplace' | 'status'>): boolean {
  return boat.sharedToMarketplace && MARKETPLACE_STATUSES.includes(boat.status);
}

/** A draft of a similar boat. The name and the owner identify one hull, so they are not copied. */
export function createBoatCopy(boat: Boat): BoatInput {
  const {
    id,
    workgroupId,
    listerUserId,
    importId,
    createdAt,
    updatedAt,
    photos,
    sharedToMarketplace,
    ...input
  } = boat;
  return { ...input, name: '', status: 'draft', ownerContactId: null };
}
