import { z } from 'zod';
import { contactInputSchema, phoneInput, type ContactInput } from './contact';
import { resolveTags } from './contactTags';
import { emailInput, shortTextInput } from './fields';

/** Drops blank and repeated rows after validation, so that an error keeps the index of its row. */
function createRowListSchema(rowSchema: z.ZodType<string, string>) {
  const optionalRow = z
    .string()
    .transform(text => text.trim() || undefined)
    .pipe(rowSchema.optional());
  return z
    .array(optionalRow)
    .transform(rows => [...new Set(rows.filter(row => row !== undefined))]);
}

/** `knownTags` are the workgroup's tags, whose spelling a typed tag adopts. */
export function createContactFormSchema(knownTags: readonly string[]): z.ZodType<ContactInput> {
  return contactInputSchema
    .extend({
      phones: createRowListSchema(phoneInput),
      emails: createRowListSchema(emailInput),
      newTags: shortTextInput,
    })
    .transform(({ newTags, ...input }) => ({
      ...input,
      tags: [...new Set([...input.tags, ...resolveTags(newTags, knownTags)])],
    }))
    .pipe(contactInputSchema);
}

export function createContactFormValues(contact: ContactInput) {
  return {
    ...contact,
    phones: contact.phones.length > 0 ? contact.phones : [''],
    emails: contact.emails.length > 0 ? contact.emails : [''],
    newTags: '',
  };
}
