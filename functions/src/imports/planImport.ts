import { getDuplicateKeys, type ContactIdentity } from '../../../src/domain/duplicates';
import {
  getRecordTitle,
  type ImportedRecord,
  type ImportRequest,
  type IssueCause,
  type PreviewEntry,
  type RowCounts,
} from '../../../src/domain/importContracts';
import type { ColumnMapping, RecordType } from '../../../src/domain/importFields';
import type { User } from '../../../src/domain/user';
import { getLanguage } from '../shared/getLanguage';
import { hashValues } from '../shared/tokens';
import type { CsvRow } from './csv';
import { proposeMapping } from './headers/proposeMapping';
import type { Table } from './readTable';
import { isLayoutRow } from './rows/isLayoutRow';
import { PriceConverter } from './rows/PriceConverter';
import { readBoat } from './rows/readBoat';
import { readContact } from './rows/readContact';
import { readPriceLists } from './rows/readPriceLists';
import {
  createCountryFinder,
  createOwnerReader,
  findFileDateOrder,
  type Member,
  type RowContext,
} from './rows/RowContext';
import { createRowReaders, type RowReader } from './rows/RowReader';

export type Importer = Pick<User, 'id' | 'workgroupId' | 'role' | 'locale'>;
export type ImportOptions = Omit<ImportRequest, 'fileBase64'> & { importId?: string };

/** What the workgroup holds before the import. */
export interface WorkgroupState {
  country: string;
  activeMembers: Member[];
  /** The records of the imported type. Only contacts have phones and emails. */
  records: (ContactIdentity & { id: string; importId: string | null })[];
}

/** One record and its rows. Only a price list has more than one row. */
export interface PlanEntry extends PreviewEntry {
  id: string;
  rows: CsvRow[];
}

interface ImportPlan {
  columnMapping: ColumnMapping;
  currencies: string[];
  entries: PlanEntry[];
}

interface ParsedRecord {
  readers: [RowReader, ...RowReader[]];
  record: ImportedRecord | null;
}

function readRecords(
  readers: RowReader[],
  recordType: RecordType,
  context: RowContext,
): ParsedRecord[] {
  if (recordType === 'priceLists') return readPriceLists(readers, context);
  const readRecord = recordType === 'contacts' ? readContact : readBoat;
  return readers.map(reader => ({ readers: [reader], record: readRecord(reader, context) }));
}

/** Depends on the cells alone, so a row has one id whatever the mapping, rates and column order. */
function createRecordId(workgroupId: string, recordType: RecordType, rows: CsvRow[]): string {
  const content = rows.map(row => row.cells.filter(Boolean).sort());
  return hashValues(workgroupId, recordType, content).slice(0, 24);
}

/** Returns a function that gives the cause for skipping a record, and remembers those it accepts. */
function createSkipCheck({ records, country }: WorkgroupState, importId: string | undefined) {
  const importIdsByRecordId = new Map(records.map(record => [record.id, record.importId]));
  const duplicateKeys = new Set(records.flatMap(record => getDuplicateKeys(record, country)));
  const acceptedIds = new Set<string>();

  return (id: string, exportedId: string, record: ImportedRecord): IssueCause | null => {
    if (acceptedIds.has(id)) return 'repeatedRow';
    // A retried request counts the records of its first attempt as created, not as skipped.
    const isFromFirstAttempt = importId !== undefined && importIdsByRecordId.get(id) === importId;
    if (!isFromFirstAttempt) {
      if (importIdsByRecordId.has(id) || importIdsByRecordId.has(exportedId))
        return 'alreadyImported';
      const keys = record.type === 'contacts' ? getDuplicateKeys(record.input, country) : [];
      if (keys.some(key => duplicateKeys.has(key))) return 'duplicateContact';
      keys.forEach(key => duplicateKeys.add(key));
    }
    acceptedIds.add(id);
    return null;
  };
}

function skipLayoutRow(reader: RowReader): PlanEntry {
  const { row, issues } = reader;
  reader.addIssue('skipped', 'notARecord', '', row.cells.filter(Boolean).join(', '));
  return {
    id: '',
    rowNumber: row.rowNumber,
    rows: [row],
    record: null,
    outcome: 'skipped',
    issues,
  };
}

/** Decides the outcome of every row. It performs no I/O. */
export function planImport(
  table: Table,
  options: ImportOptions,
  importer: Importer,
  state: WorkgroupState,
): ImportPlan {
  const { recordType } = options;
  const columnMapping = options.columnMapping ?? proposeMapping(table, recordType, importer.role);
  const allReaders = createRowReaders(table, columnMapping);
  const dataReaders = allReaders.filter(reader => !isLayoutRow(table, reader.row));
  const context: RowContext = {
    locale: importer.locale,
    originalPriceLabel: getLanguage(importer.locale).t('imports.originalPrice'),
    boatStatus: options.boatStatus ?? 'draft',
    dateOrder: findFileDateOrder(dataReaders),
    findCountryCode: createCountryFinder(),
    prices: new PriceConverter(options.exchangeRates ?? {}),
    readOwnerId: createOwnerReader(state.activeMembers, options.ownerUserId ?? importer.id),
  };
  const findSkipCause = createSkipCheck(state, options.importId);

  function planEntry({ readers, record }: ParsedRecord): PlanEntry {
    const rows = readers.map(reader => reader.row);
    const { rowNumber } = readers[0].row;
    const id = createRecordId(importer.workgroupId, recordType, rows);
    const entry = { id, rowNumber, rows, record, issues: readers.flatMap(reader => reader.issues) };
    if (!record) return { ...entry, outcome: 'error' };
    const cause = findSkipCause(id, readers[0].getText('recordId'), record);
    if (!cause) return { ...entry, outcome: 'created' };
    return {
      ...entry,
      outcome: 'skipped',
      issues: [
        { severity: 'skipped', cause, rowNumber, column: '', value: getRecordTitle(record) },
      ],
    };
  }

  const entries = [
    ...readRecords(dataReaders, recordType, context).map(planEntry),
    ...allReaders.filter(reader => isLayoutRow(table, reader.row)).map(skipLayoutRow),
  ].sort((a, b) => a.rowNumber - b.rowNumber);
  return { columnMapping, entries, currencies: [...context.prices.foreignCurrencies] };
}

export function countRows(entries: readonly PlanEntry[]): RowCounts {
  const counts = { createdCount: 0, skippedCount: 0, errorCount: 0 };
  for (const { outcome, rows } of entries) counts[`${outcome}Count`] += rows.length;
  return counts;
}
