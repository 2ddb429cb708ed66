import { z } from 'zod';
import { boatTypeSchema } from './boat';
import {
  createNullableField,
  emailInput,
  lengthInput,
  nullableNumber,
  nullableText,
  nullableTimestamp,
  priceInput,
  requiredTextInput,
  shortTextInput,
  storedText,
  storedTextList,
  storedTimestamp,
  workgroupRecordSchema,
} from './fields';
import { localeSchema } from './locale';

const habitsSchema = z.object({
  boatTypes: z.array(boatTypeSchema).catch([]),
  lengthMinM: nullableNumber,
  lengthMaxM: nullableNumber,
  budgetMax: nullableNumber,
  homePort: storedText,
});
export type Habits = z.infer<typeof habitsSchema>;
export const EMPTY_HABITS: Habits = habitsSchema.parse({});

export const contactSchema = workgroupRecordSchema.extend({
  name: storedText,
  company: storedText,
  phones: storedTextList,
  emails: storedTextList,
  tags: storedTextList,
  habits: habitsSchema.catch(EMPTY_HABITS),
  lang: createNullableField(localeSchema),
  ownerUserId: storedText,
  leadSource: createNullableField(z.enum(['website', 'show', 'import'])),
  marketingConsentAt: nullableTimestamp,
  lastContactAt: nullableTimestamp,
  importId: nullableText,
  createdAt: storedTimestamp.catch(0),
});
export type Contact = z.infer<typeof contactSchema>;

/** Applies to `phones` and to `emails`. */
export const MAX_ADDRESS_COUNT = 20;
export const MAX_TAG_COUNT = 50;

export const phoneInput = shortTextInput.regex(/(\d\D*){3}/, 'validation.phone');

export const contactInputSchema = z.object({
  name: requiredTextInput,
  company: shortTextInput,
  phones: z.array(phoneInput).max(MAX_ADDRESS_COUNT),
  emails: z.array(emailInput).max(MAX_ADDRESS_COUNT),
  tags: z.array(requiredTextInput).max(MAX_TAG_COUNT),
  lang: localeSchema.nullable(),
  habits: z
    .object({
      boatTypes: z.array(boatTypeSchema),
      lengthMinM: lengthInput.nullable(),
      lengthMaxM: lengthInput.nullable(),
      budgetMax: priceInput.nullable(),
      homePort: shortTextInput,
    })
    .refine(habits => (habits.lengthMinM ?? 0) <= (habits.lengthMaxM ?? Infinity), {
      path: ['lengthMaxM'],
      error: 'validation.range',
    }),
});
export type ContactInput = z.infer<typeof contactInputSchema>;

export const EMPTY_CONTACT_INPUT: ContactInput = {
  name: '',
  company: '',
  phones: [],
  emails: [],
  tags: [],
  lang: null,
  habits: EMPTY_HABITS,
};
