import { z } from 'zod';
import { workgroupRecordSchema } from './fields';

export const contactBoatLinkSchema = workgroupRecordSchema.extend({
  contactId: z.string(),
  boatId: z.string(),
  kind: z.enum(['owns', 'interested']),
});
export type ContactBoatLink = z.infer<typeof contactBoatLinkSchema>;

/** A contact and a boat have at most one link, whichever client creates it. */
export function getLinkId(contactId: string, boatId: string): string {
  return `${contactId}_${boatId}`;
}
