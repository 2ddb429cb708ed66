import { emailInput } from '../../../../src/domain/fields';
import {
  acceptsSeveralColumns,
  listImportFields,
  type ColumnMapping,
  type ImportField,
  type RecordType,
} from '../../../../src/domain/importFields';
import type { Role } from '../../../../src/domain/user';
import type { Table } from '../readTable';
import { parseBoatStatus, parseCondition } from '../values/choices';
import { hasPhoneLength } from '../values/lists';
import { parseDate } from '../values/parseDate';
import { findAmbiguousName, findContactField } from './contactHeaders';
import { recognizeHeader } from './recognizeHeader';

const SAMPLE_COUNT = 50;

/** Returns the first non-empty cells of a column. */
export function listSamples({ rows }: Table, columnIndex: number, sampleCount: number): string[] {
  const samples: string[] = [];
  for (const { cells } of rows) {
    const cell = cells[columnIndex];
    if (cell) samples.push(cell);
    if (samples.length === sampleCount) break;
  }
  return samples;
}

function resemblesDate(text: string): boolean {
  return (parseDate(text, 'dayFirst') ?? parseDate(text, 'monthFirst')) !== null;
}

function resemblesPhone(text: string): boolean {
  return hasPhoneLength(text) && !/\p{L}{5}/u.test(text) && !resemblesDate(text);
}

/** Checks the header's field against the column's values, where the header alone can mislead. */
function proposeField(
  header: string,
  samples: string[],
  recordType: RecordType,
): ImportField | null {
  if (header === '' && samples.length > 0)
    return samples.every(sample => emailInput.safeParse(sample).success) ? 'emails' : null;

  const field = recognizeHeader(header, recordType);
  // "Emails opened" and "Last phone call" hold no addresses.
  const isKeywordMatch = findContactField(header) === null;
  if (field === 'emails' && isKeywordMatch && !samples.some(sample => sample.includes('@')))
    return null;
  if (field === 'phones' && isKeywordMatch && !samples.some(resemblesPhone)) return null;
  // A column of "yes" and "no" does not say when a consent was given.
  if (field === 'marketingConsentAt' && !samples.some(resemblesDate)) return null;
  // "Stato", "Estado" and "État" name both the status and the condition.
  if (field === 'status' && samples.every(parseCondition)) return 'condition';
  if (field === 'condition' && samples.every(parseBoatStatus)) return 'status';
  return field;
}

/** "Nome" beside "Cognome" is a first name, and "Nom" beside "Prénom" is a last name. */
function resolveNameField(headers: string[]): ImportField {
  const fields = headers.map(header => recognizeHeader(header, 'contacts'));
  if (fields.includes('firstName') === fields.includes('lastName')) return 'name';
  return fields.includes('firstName') ? 'lastName' : 'firstName';
}

export function proposeMapping(table: Table, recordType: RecordType, role: Role): ColumnMapping {
  const allowedFields = listImportFields(recordType, role);
  const nameField = resolveNameField(table.headers);
  const columns = table.headers.map((header, columnIndex) => {
    const samples = listSamples(table, columnIndex, SAMPLE_COUNT);
    const field = proposeField(header, samples, recordType);
    return {
      field: field === 'name' && findAmbiguousName(header) ? nameField : field,
      hasValues: samples.length > 0,
    };
  });
  return columns.map(column => {
    const { field } = column;
    if (!field || !allowedFields.includes(field)) return null;
    const candidates = columns.filter(other => other.field === field);
    const preferredColumn = candidates.find(other => other.hasValues) ?? candidates[0];
    return acceptsSeveralColumns(field) || column === preferredColumn ? field : null;
  });
}
