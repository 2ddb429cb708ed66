import { z } from 'zod';
import { boatSchema, type Boat } from './boat';
import { workgroupRecordSchema } from './fields';

/** Another workgroup's boat that this workgroup offers alongside its own. */
export const networkOfferSchema = workgroupRecordSchema.extend({
  boatId: z.string(),
  /** A copy that a trigger keeps current, so that the boat is cached like the workgroup's own. */
  boat: boatSchema,
});

export function getNetworkOfferId(workgroupId: string, boatId: string): string {
  return `${workgroupId}_${boatId}`;
}

export function createOfferedBoat(boat: Boat): Boat {
  return { ...boat, ownerContactId: null, importId: null };
}
