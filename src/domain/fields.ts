import { z } from 'zod';

// Building blocks for schemas. "Stored" schemas read documents: another client may omit a field,
// so they substitute an empty value. "Input" schemas validate what a user or a file supplies.

/** Reads a Firestore Timestamp of either SDK, or epoch milliseconds, as epoch milliseconds. */
export const storedTimestamp = z.union([
  z
    .custom<{ toMillis(): number }>(
      value => typeof value === 'object' && value !== null && 'toMillis' in value,
    )
    .transform(timestamp => timestamp.toMillis()),
  z.number(),
]);

/** A top-level field named `at` or ending in `At` is a Timestamp in Firestore. */
export function isTimestampField(fieldName: string): boolean {
  return fieldName === 'at' || fieldName.endsWith('At');
}

export function createNullableField<Schema extends z.ZodType>(schema: Schema) {
  return schema.nullable().catch(null);
}

export const storedText = z.string().catch('');
export const storedTextList = z.array(z.string()).catch([]);
export const storedTextMap = z.record(z.string(), z.string()).catch({});
export const storedBoolean = z.boolean().catch(false);
export const nullableText = createNullableField(z.string());
export const nullableNumber = createNullableField(z.number());
export const nullableTimestamp = createNullableField(storedTimestamp);

/** Fields of every workgroup record. `updatedAt` is 0 until the server has stored the record. */
export const workgroupRecordSchema = z.object({
  id: z.string(),
  workgroupId: z.string(),
  updatedAt: storedTimestamp.catch(0),
});
export type WorkgroupRecord = z.infer<typeof workgroupRecordSchema>;

/** Unlike zod's default, accepts international addresses such as `jürgen@müller.de`. */
const EMAIL_PATTERN = /^[^\s@",;<>]+@[^\s@",;<>]+\.[^\s@",;<>.]{2,}$/;

export const MAX_SHORT_TEXT_LENGTH = 200;
export const MAX_LONG_TEXT_LENGTH = 10_000;

/** One path segment, so a client-supplied id cannot address another collection. */
export const documentIdInput = z.string().regex(/^[\w-]{1,200}$/);
export const shortTextInput = z.string().trim().max(MAX_SHORT_TEXT_LENGTH);
export const requiredTextInput = shortTextInput.min(1);
export const longTextInput = z.string().trim().max(MAX_LONG_TEXT_LENGTH);
export const emailInput = shortTextInput.pipe(z.email({ pattern: EMAIL_PATTERN }));
export const optionalEmailInput = z.union(
  [shortTextInput.length(0), emailInput],
  'validation.email',
);
export const priceInput = z.number().min(0).max(1_000_000_000);
export const lengthInput = z.number().positive().max(200);
export const calendarDateInput = z.iso.date();
