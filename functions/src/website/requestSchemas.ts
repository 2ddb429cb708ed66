import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { boatTypeSchema, conditionSchema } from '../../../src/domain/boat';
import { phoneInput } from '../../../src/domain/contact';
import {
  documentIdInput,
  emailInput,
  requiredTextInput,
  shortTextInput,
} from '../../../src/domain/fields';
import { resolveLocale } from '../../../src/domain/locale';
import { ApiError } from './ApiError';

const langInput = shortTextInput.transform(resolveLocale);
const boundInput = z.coerce.number().min(0).optional();

export const languageQuerySchema = z.object({ lang: langInput.default('en') });

export const boatQuerySchema = languageQuerySchema.extend({
  limit: z.coerce.number().int().min(1).max(50).default(12),
  /** `publishedAt` in epoch milliseconds, and `externalId`. */
  cursor: z
    .string()
    .regex(/^\d{1,14}-[0-9a-f]{20}$/)
    .optional(),
  q: shortTextInput.default(''),
  type: boatTypeSchema.optional(),
  condition: conditionSchema.optional(),
  minPriceEur: boundInput,
  maxPriceEur: boundInput,
  minLengthM: boundInput,
  maxLengthM: boundInput,
  minYear: boundInput,
  maxYear: boundInput,
});
export type BoatQuery = z.infer<typeof boatQuerySchema>;

export const visitSchema = z.object({
  boatId: documentIdInput,
  requestId: requiredTextInput.default(() => randomUUID()),
  /** Random and chosen by the site. An enquiry associates it with a contact. */
  visitorId: z
    .string()
    .regex(/^[\w-]{16,200}$/)
    .optional(),
});
export type Visit = z.infer<typeof visitSchema>;

export const enquirySchema = visitSchema.extend({
  boatId: documentIdInput.optional(),
  name: requiredTextInput,
  email: emailInput,
  phone: shortTextInput
    .refine(phone => phoneInput.safeParse(phone).success, 'Invalid phone number')
    .optional(),
  message: z.string().trim().max(4_000).default(''),
  lang: langInput.optional(),
});
export type Enquiry = z.infer<typeof enquirySchema>;

function isBlank(value: unknown): boolean {
  return value === null || (typeof value === 'string' && value.trim() === '');
}

/** Throws a 400 that names the first invalid field. A blank value, as forms send, counts as absent. */
export function parseRequest<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const fields = z.record(z.string(), z.unknown()).safeParse(input).data;
  if (!fields) throw new ApiError(400, 'body: expected a JSON object', { field: 'body' });
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(fields).filter(([, value]) => !isBlank(value))),
  );
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const field = issue?.path.join('.');
  throw new ApiError(400, `${field}: ${issue?.message}`, { field });
}
