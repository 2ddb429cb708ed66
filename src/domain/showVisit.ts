import { z } from 'zod';
import { boatTypeSchema } from './boat';
import { phoneInput } from './contact';
import type { ContactIdentity } from './duplicates';
import {
  documentIdInput,
  nullableText,
  nullableTimestamp,
  optionalEmailInput,
  requiredTextInput,
  shortTextInput,
  storedText,
  storedTimestamp,
  workgroupRecordSchema,
} from './fields';

export const showVisitSchema = workgroupRecordSchema.extend({
  showId: z.string(),
  byUserId: z.string(),
  /** Time on the phone that registered the visitor. */
  at: storedTimestamp,
  name: storedText,
  phone: storedText,
  email: storedText,
  boatTypes: z.array(boatTypeSchema).catch([]),
  boatId: nullableText,
  marketingConsentAt: nullableTimestamp,
  /** Null until the server has found or created the contact. */
  contactId: nullableText,
});
export type ShowVisit = z.infer<typeof showVisitSchema>;

export const visitorInputSchema = z
  .object({
    name: requiredTextInput,
    phone: z.union([shortTextInput.length(0), phoneInput], 'validation.phone'),
    email: optionalEmailInput,
    boatTypes: z.array(boatTypeSchema),
    boatId: documentIdInput.nullable(),
    hasMarketingConsent: z.boolean(),
  })
  .refine(visitor => visitor.phone !== '' || visitor.email !== '', {
    path: ['phone'],
    error: 'shows.phoneOrEmail',
  });
export type VisitorInput = z.infer<typeof visitorInputSchema>;

export const EMPTY_VISITOR_INPUT: VisitorInput = {
  name: '',
  phone: '',
  email: '',
  boatTypes: [],
  boatId: null,
  hasMarketingConsent: false,
};

export function getVisitorIdentity({
  name,
  phone,
  email,
}: Pick<ShowVisit, 'name' | 'phone' | 'email'>): ContactIdentity {
  return { name, phones: [phone].filter(Boolean), emails: [email].filter(Boolean) };
}
