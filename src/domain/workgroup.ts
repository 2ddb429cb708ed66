import { z } from 'zod';
import type { CallableContract } from './callable';
import {
  optionalEmailInput,
  requiredTextInput,
  shortTextInput,
  nullableText,
  storedText,
  storedTextList,
  workgroupRecordSchema,
} from './fields';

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

export const workgroupInputSchema = z.object({
  name: requiredTextInput,
  country: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{2}$/),
  address: shortTextInput,
  postcode: shortTextInput,
  town: shortTextInput,
  phone: shortTextInput,
  email: optionalEmailInput,
});
export type WorkgroupInput = z.infer<typeof workgroupInputSchema>;

export const updateWorkgroupContract = {
  name: 'updateWorkgroup',
  requiredRole: 'admin',
  request: workgroupInputSchema.extend({ logoUrl: z.url().nullable() }).partial(),
  response: z.null(),
} satisfies CallableContract;
