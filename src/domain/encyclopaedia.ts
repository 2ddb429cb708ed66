import { z } from 'zod';
import { boatInputSchema, boatSchema, getBoatTitle, type Boat } from './boat';
import type { CallableContract } from './callable';
import { MAX_SHORT_TEXT_LENGTH, nullableNumber, requiredTextInput } from './fields';
import { memoizeByIdentity } from './memoizeByIdentity';
import { createModelKeys, createQueryKeyLists } from './modelSearch';

const MAX_OWN_PROPOSAL_COUNT = 5;

const boatFields = boatInputSchema.shape;

/** An omitted value is unknown. */
export const encyclopaediaEntryInputSchema = z.object({
  make: requiredTextInput,
  model: requiredTextInput,
  yearFrom: boatFields.year.default(null),
  type: boatFields.type.default(null),
  lengthM: boatFields.lengthM.default(null),
  beamM: boatFields.beamM.default(null),
  draftM: boatFields.draftM.default(null),
  displacementKg: boatFields.displacementKg.default(null),
  fuelL: boatFields.fuelL.default(null),
  waterL: boatFields.waterL.default(null),
  /** The app labels the entry as sample data. */
  isSample: z.boolean().default(false),
});
export type EncyclopaediaEntryInput = z.input<typeof encyclopaediaEntryInputSchema>;

/** The fields that all boats of one model share. Year, engines and berths vary by boat. */
export const modelSpecsSchema = boatSchema.pick({
  make: true,
  model: true,
  type: true,
  lengthM: true,
  beamM: true,
  draftM: true,
  displacementKg: true,
  fuelL: true,
  waterL: true,
});
export type ModelSpecs = z.infer<typeof modelSpecsSchema>;
export const MODEL_SPEC_FIELDS = modelSpecsSchema.keyof().options;

const specProposalSchema = z.object({
  /** The id of the entry or boat that supplies `specs`. */
  id: z.string(),
  source: z.enum(['encyclopaedia', 'sample', 'ownBoat', 'marketplace']),
  /** The name of an own boat, or of the workgroup that lists a marketplace boat. */
  sourceName: z.string(),
  year: nullableNumber,
  specs: modelSpecsSchema,
});
export type SpecProposal = z.infer<typeof specProposalSchema>;

export const searchEncyclopaediaContract = {
  name: 'searchEncyclopaedia',
  requiredRole: 'member',
  // The longest query is a make, a space and a model.
  request: z.object({ query: z.string().max(2 * MAX_SHORT_TEXT_LENGTH + 1) }),
  response: z.object({ proposals: z.array(specProposalSchema) }),
} satisfies CallableContract;

export function createBoatProposal(
  boat: Boat,
  source: SpecProposal['source'],
  sourceName: string,
): SpecProposal {
  return { id: boat.id, source, sourceName, year: boat.year, specs: modelSpecsSchema.parse(boat) };
}

const getBoatKeys = memoizeByIdentity((boat: Boat) => createModelKeys(getBoatTitle(boat)));

export function findOwnProposals(boats: readonly Boat[], query: string): SpecProposal[] {
  const keyLists = createQueryKeyLists(query);
  return boats
    .filter(boat => keyLists.some(keys => keys.every(key => getBoatKeys(boat).has(key))))
    .slice(0, MAX_OWN_PROPOSAL_COUNT)
    .map(boat => createBoatProposal(boat, 'ownBoat', boat.name));
}

/** Zero is a value, and so is text that a number field could not parse. */
function isBlank(value: string | number | null): boolean {
  return String(value ?? '').trim() === '';
}

/** Splits the fields that `proposed` knows into those to fill and those that `current` keeps. */
export function planSpecFill(current: ModelSpecs, proposed: ModelSpecs) {
  const knownFields = MODEL_SPEC_FIELDS.filter(field => !isBlank(proposed[field]));
  const filledFields = knownFields.filter(field => isBlank(current[field]));
  const keptFields = knownFields.filter(field => !isBlank(current[field]));
  const changes: Partial<ModelSpecs> = Object.fromEntries(
    filledFields.map(field => [field, proposed[field]]),
  );
  return { filledFields, keptFields, changes };
}
