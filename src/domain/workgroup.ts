import { z } from 'zod';
import { nullableText, storedText, storedTextList, workgroupRecordSchema } from './fields';

/** `workgroupId` equals `id`, so the document syncs like every other workgroup record. */
export const workgroupSchema = workgroupRecordSchema.extend({
  name: storedText,
  /** ISO 3166-1 alpha-2. */
  country: storedText,
  languages: storedTextList,
  address: storedText,
  postcode: storedText,
  town: storedText,
  phone: storedText,
  email: storedText,
  logoUrl: nullableText,
  active: z.boolean().catch(true),
});
export type Workgroup = z.infer<typeof workgroupSchema>;
