import { z } from 'zod';
import { boatInputSchema, listFreeFormSpecs, MAX_SPEC_COUNT, type BoatInput } from './boat';
import { shortTextInput } from './fields';

/** Firestore refuses a map key of this form. */
const RESERVED_KEY_PATTERN = /^__.*__$/;

const specRowSchema = z.object({ label: shortTextInput, value: shortTextInput });
export type SpecRow = z.infer<typeof specRowSchema>;

/** Returns a translation key, or null for a valid or entirely blank row. */
function findLabelError({ label, value }: SpecRow, earlierRows: SpecRow[]): string | null {
  if (label === '') return value === '' ? null : 'validation.required';
  if (RESERVED_KEY_PATTERN.test(label)) return 'validation.invalid';
  const isDuplicate = earlierRows.some(row => row.label.toLowerCase() === label.toLowerCase());
  return isDuplicate ? 'boats.duplicateSpec' : null;
}

const specRowsSchema = z
  .array(specRowSchema)
  .max(MAX_SPEC_COUNT)
  .superRefine((rows, context) => {
    rows.forEach((row, index) => {
      const message = findLabelError(row, rows.slice(0, index));
      if (message) context.addIssue({ code: 'custom', path: [index, 'label'], message });
    });
  });

/** The editor holds `specs` as `specRows`, and `location.country` as the nullable `country`. */
export const boatFormSchema = boatInputSchema
  .safeExtend({ specRows: specRowsSchema, country: z.string().nullable() })
  .transform(({ specRows, country, ...boat }): BoatInput => ({
    ...boat,
    location: { town: boat.location.town, country: country ?? '' },
    description: Object.fromEntries(
      Object.entries(boat.description).filter(([, text]) => text !== ''),
    ),
    specs: Object.fromEntries(
      specRows.filter(row => row.label !== '').map(row => [row.label, row.value]),
    ),
  }));
export type BoatFormValues = z.input<typeof boatFormSchema>;

export function createBoatFormValues(boat: BoatInput): BoatFormValues {
  return {
    ...boat,
    specs: {},
    specRows: listFreeFormSpecs(boat),
    location: { town: boat.location.town, country: '' },
    country: boat.location.country || null,
  };
}
