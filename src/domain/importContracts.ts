import { z } from 'zod';
import { boatInputSchema, boatStatusSchema } from './boat';
import type { CallableContract } from './callable';
import { contactInputSchema } from './contact';
import { documentIdInput } from './fields';
import { importFieldSchema, recordTypeSchema } from './importFields';
import { priceListInputSchema } from './priceList';

export const MAX_IMPORT_BYTES = 10 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 50_000;
export const MAX_IMPORT_COLUMN_COUNT = 1_000;

/** The `details` of the error with which a whole file is refused. */
export const fileRefusalSchema = z.object({
  reason: z.enum([
    'tooLarge',
    'tooManyRows',
    'tooManyColumns',
    'empty',
    'workbook',
    'notCsv',
    'unclosedQuote',
  ]),
  rowNumber: z.number().nullish(),
});
export type FileRefusal = z.infer<typeof fileRefusalSchema>;

const importIssueSchema = z.object({
  /** An error loses the row, and a warning loses one value. */
  severity: z.enum(['error', 'warning', 'skipped']),
  cause: z.enum([
    'missingName',
    'missingMakeAndModel',
    'missingValue',
    'invalidPriceList',
    'unreadableNumber',
    'unreadableDate',
    'ambiguousDate',
    'unknownWord',
    'outOfRange',
    'tooLong',
    'tooMany',
    'invalidEmail',
    'invalidPhone',
    'damagedPhone',
    'damagedText',
    'missingRate',
    'beamAboveLength',
    'reversedRange',
    'unknownOwner',
    'conflictingValue',
    'extraCells',
    'duplicateContact',
    'notARecord',
    'repeatedRow',
    'alreadyImported',
  ]),
  /** Starts at 1 and counts title, header and empty rows, as a spreadsheet does. */
  rowNumber: z.number(),
  /** The column's header or letter. Empty when the issue concerns the whole row. */
  column: z.string(),
  value: z.string(),
});
export type ImportIssue = z.infer<typeof importIssueSchema>;
export type IssueCause = ImportIssue['cause'];

const importedRecordSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('contacts'),
    input: contactInputSchema,
    notes: z.array(z.string()),
    /** Epoch milliseconds. */
    marketingConsentAt: z.number().nullable(),
    ownerUserId: z.string(),
  }),
  z.object({ type: z.literal('boats'), input: boatInputSchema, ownerUserId: z.string() }),
  z.object({ type: z.literal('priceLists'), input: priceListInputSchema, currency: z.string() }),
]);
export type ImportedRecord = z.infer<typeof importedRecordSchema>;

const previewEntrySchema = z.object({
  rowNumber: z.number(),
  outcome: z.enum(['created', 'skipped', 'error']),
  record: importedRecordSchema.nullable(),
  issues: z.array(importIssueSchema),
});
export type PreviewEntry = z.infer<typeof previewEntrySchema>;

export const encodingSchema = z.enum([
  'utf-8',
  'utf-16',
  'windows-1252',
  'windows-1250',
  'windows-1251',
  'windows-1253',
  'windows-1254',
  'macintosh',
]);
export type Encoding = z.infer<typeof encodingSchema>;
export const columnMappingSchema = z
  .array(importFieldSchema.nullable())
  .max(MAX_IMPORT_COLUMN_COUNT);
export const exchangeRateInput = z.number().positive().max(1_000);

const importRequestSchema = z.object({
  recordType: recordTypeSchema,
  fileBase64: z.string(),
  // The server proposes each of the next three when it is absent.
  columnMapping: columnMappingSchema.nullish(),
  hasHeader: z.boolean().nullish(),
  encoding: encodingSchema.nullish(),
  /** Euros for one unit of each currency. */
  exchangeRates: z.record(z.string(), exchangeRateInput).nullish(),
  /** For rows that name no owner. Defaults to the caller; only an admin names another member. */
  ownerUserId: documentIdInput.nullish(),
  /** For rows that name no status. Defaults to `draft`. */
  boatStatus: boatStatusSchema.nullish(),
});
export type ImportRequest = z.infer<typeof importRequestSchema>;

/** The three counts add up to the non-empty rows below the header. */
const rowCountsSchema = z.object({
  createdCount: z.number(),
  skippedCount: z.number(),
  errorCount: z.number(),
});
export type RowCounts = z.infer<typeof rowCountsSchema>;

export const previewImportContract = {
  name: 'previewImport',
  requiredRole: 'member',
  request: importRequestSchema,
  response: rowCountsSchema.extend({
    columnMapping: columnMappingSchema,
    hasHeader: z.boolean(),
    columns: z.array(z.object({ name: z.string(), samples: z.array(z.string()) })),
    /** The currencies, other than the euro, of the mapped prices. */
    currencies: z.array(z.string()),
    entries: z.array(previewEntrySchema),
  }),
  timeoutSeconds: 180,
} satisfies CallableContract;
export type ImportPreview = z.infer<typeof previewImportContract.response>;

export const importRecordsContract = {
  name: 'importRecords',
  requiredRole: 'member',
  request: importRequestSchema.extend({
    importId: documentIdInput,
    columnMapping: columnMappingSchema,
  }),
  response: rowCountsSchema.extend({
    /** The first issues of each severity, out of `issueCount`. */
    issues: z.array(importIssueSchema),
    issueCount: z.number(),
    /** Every row in error, with its cause in a last column. Null when there is none. */
    failedRowsCsv: z.string().nullable(),
  }),
  timeoutSeconds: 540,
} satisfies CallableContract;
export type ImportResult = z.infer<typeof importRecordsContract.response>;

export const exportTypeSchema = recordTypeSchema.exclude(['priceLists']);
export type ExportType = z.infer<typeof exportTypeSchema>;

export const exportRecordsContract = {
  name: 'exportRecords',
  requiredRole: 'admin',
  request: z.object({ recordType: exportTypeSchema }),
  response: z.object({ csv: z.string() }),
  timeoutSeconds: 180,
} satisfies CallableContract;

export const importProgressSchema = z.object({ storedCount: z.number(), plannedCount: z.number() });
export type ImportProgress = z.infer<typeof importProgressSchema>;

export function getImportReportPath(workgroupId: string, userId: string, importId: string): string {
  return `imports/${workgroupId}_${userId}_${importId}`;
}

export function getRecordTitle({ type, input }: ImportedRecord): string {
  if (type === 'contacts') return input.name;
  return `${type === 'boats' ? input.make : input.shipyard} ${input.model}`.trim();
}
