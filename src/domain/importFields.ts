import { z } from 'zod';
import type { Role } from './user';

export const recordTypeSchema = z.enum(['contacts', 'boats', 'priceLists']);
export type RecordType = z.infer<typeof recordTypeSchema>;

const FIELDS_BY_RECORD_TYPE = {
  contacts: [
    'name',
    'firstName',
    'middleName',
    'lastName',
    'company',
    'phones',
    'emails',
    'tags',
    'notes',
    'lang',
    'boatTypes',
    'lengthMinM',
    'lengthMaxM',
    'budgetMax',
    'currency',
    'homePort',
    'marketingConsentAt',
    'owner',
    'recordId',
  ],
  boats: [
    'make',
    'model',
    'boatName',
    'type',
    'condition',
    'year',
    'lengthM',
    'beamM',
    'draftM',
    'lengthUnit',
    'displacementKg',
    'engines',
    'fuel',
    'fuelL',
    'waterL',
    'berths',
    'price',
    'currency',
    'isPriceOnRequest',
    'vatStatus',
    'status',
    'town',
    'country',
    'description',
    'spec',
    'specList',
    'owner',
    'recordId',
  ],
  priceLists: [
    'shipyard',
    'model',
    'basePrice',
    'currency',
    'validFrom',
    'validUntil',
    'optionCode',
    'optionLabel',
    'optionPrice',
  ],
} as const;

export const importFieldSchema = z.enum(Object.values(FIELDS_BY_RECORD_TYPE).flat());
export type ImportField = z.infer<typeof importFieldSchema>;

/** The field of each column, by column index. Null leaves the column out. */
export type ColumnMapping = (ImportField | null)[];

/** A mapping needs one field of each group. */
const REQUIRED_FIELD_GROUPS: Record<RecordType, ImportField[][]> = {
  contacts: [['name', 'firstName', 'lastName']],
  boats: [['make', 'model']],
  priceLists: [['shipyard'], ['model'], ['basePrice', 'optionPrice']],
};

const MULTI_COLUMN_FIELDS: ImportField[] = [
  'phones',
  'emails',
  'tags',
  'notes',
  'boatTypes',
  'engines',
  'description',
  'spec',
];

export function acceptsSeveralColumns(field: ImportField): boolean {
  return MULTI_COLUMN_FIELDS.includes(field);
}

export function listRecordTypes(role: Role): RecordType[] {
  return recordTypeSchema.options.filter(type => role === 'admin' || type !== 'priceLists');
}

export function listImportFields(recordType: RecordType, role: Role): ImportField[] {
  return [...FIELDS_BY_RECORD_TYPE[recordType]].filter(
    field => role === 'admin' || field !== 'owner',
  );
}

export function hasRequiredFields(recordType: RecordType, mapping: ColumnMapping): boolean {
  return REQUIRED_FIELD_GROUPS[recordType].every(group =>
    group.some(field => mapping.includes(field)),
  );
}

/** Maps one column. A field that takes a single column is removed from its previous one. */
export function assignField(
  mapping: ColumnMapping,
  columnIndex: number,
  field: ImportField | null,
): ColumnMapping {
  return mapping.map((currentField, index) => {
    if (index === columnIndex) return field;
    return field && currentField === field && !acceptsSeveralColumns(field) ? null : currentField;
  });
}

/** Keeps the columns that `mapping` has assigned, and takes the others from `proposal`. */
export function completeMapping(mapping: ColumnMapping, proposal: ColumnMapping): ColumnMapping {
  return mapping.reduce(
    (result, field, index) => (field ? assignField(result, index, field) : result),
    proposal,
  );
}
