import {
  MAX_IMPORT_COLUMN_COUNT,
  MAX_IMPORT_ROW_COUNT,
  type ImportRequest,
} from '../../../src/domain/importContracts';
import type { RecordType } from '../../../src/domain/importFields';
import { createRefusal, decodeCsv, DELIMITERS, parseCsv, type CsvRow } from './csv';
import { recognizeHeader } from './headers/recognizeHeader';
import { parseCurrency } from './values/parsePrice';
import { findHeaderUnit } from './values/parseQuantity';

const HEADER_SEARCH_ROW_COUNT = 30;
const HEADER_SEARCH_LENGTH = 200_000;
const UNIT_CELL_PATTERN = /^[[(]?([\p{L}\p{Sc}.]{1,8})[\])]?$/u;
const DATA_CELL_PATTERN = /@|^[\d\s+().,/-]{4,}$/;

export interface Table {
  hasHeader: boolean;
  /** One for each column; empty for a column with no header. */
  headers: string[];
  /** The non-empty rows below the header. */
  rows: CsvRow[];
}

/** Returns the column's header or, without one, its spreadsheet letters. */
export function getColumnName({ headers }: Pick<Table, 'headers'>, columnIndex: number): string {
  return headers[columnIndex]?.replace(/\s+/g, ' ') || getColumnLetters(columnIndex);
}

function getColumnLetters(columnIndex: number): string {
  const prefix = columnIndex < 26 ? '' : getColumnLetters(Math.floor(columnIndex / 26) - 1);
  return prefix + String.fromCharCode(65 + (columnIndex % 26));
}

/** A word that another row has in the same column, such as the tag "Client", is a value. */
function scoreHeader(row: CsvRow, rows: CsvRow[], recordType: RecordType): number {
  const cells = row.cells.slice(0, MAX_IMPORT_COLUMN_COUNT);
  const otherRows = rows.filter(other => other.cells.join() !== row.cells.join());
  const titles = cells.filter((cell, index) =>
    otherRows.every(other => other.cells[index] !== cell),
  );
  const fields = new Set(titles.flatMap(title => recognizeHeader(title, recordType) ?? []));
  return fields.size - cells.filter(cell => DATA_CELL_PATTERN.test(cell)).length;
}

/** Finds the row, and the delimiter, that names the most fields. Title lines may precede it. */
function findHeader(text: string, recordType: RecordType) {
  const candidates = DELIMITERS.flatMap(delimiter => {
    const rows = parseCsv(text.slice(0, HEADER_SEARCH_LENGTH), delimiter, HEADER_SEARCH_ROW_COUNT);
    const firstTabularRow = rows.find(row => row.cells.filter(Boolean).length > 1) ?? rows[0];
    return rows
      .map(row => ({ row, delimiter, score: scoreHeader(row, rows, recordType) }))
      .filter(({ row, score }) => score >= (row === rows[0] || row === firstTabularRow ? 1 : 2));
  });
  return candidates.sort((a, b) => b.score - a.score || b.row.cells.length - a.row.cells.length)[0];
}

/** Some sheets continue their header with a row of units, such as `ft` and `$`. */
function isUnitRow({ cells }: CsvRow): boolean {
  const words = cells
    .filter(cell => cell !== '' && cell !== '-')
    .map(cell => UNIT_CELL_PATTERN.exec(cell)?.[1]);
  // The first cell holds a record's name or make, which can spell a unit or a currency: "Bob".
  return (
    !/\p{L}/u.test(cells[0] ?? '') &&
    words.length > 0 &&
    words.every(word => word && (findHeaderUnit(word) ?? parseCurrency(word)))
  );
}

export function readTable(
  bytes: Buffer,
  options: Pick<ImportRequest, 'recordType' | 'hasHeader' | 'encoding'>,
): Table {
  const text = decodeCsv(bytes, options.encoding);
  const header = findHeader(text, options.recordType);
  const allRows = parseCsv(
    text,
    header?.delimiter,
    HEADER_SEARCH_ROW_COUNT + MAX_IMPORT_ROW_COUNT + 1,
  );
  // An unbalanced quotation mark merges the rows after it, so no count would be right.
  const malformedRow = allRows.find(row => row.hasQuoteError);
  if (malformedRow) throw createRefusal('unclosedQuote', malformedRow.rowNumber);

  const hasHeader = options.hasHeader ?? header !== undefined;
  const headerRow = hasHeader ? (header?.row ?? allRows[0]) : undefined;
  const rows = allRows.filter(row => row.rowNumber > (headerRow?.rowNumber ?? 0));
  const unitRow = headerRow && rows[0] && isUnitRow(rows[0]) ? rows.shift() : undefined;
  if (rows.length === 0) throw createRefusal('empty');
  if (rows.length > MAX_IMPORT_ROW_COUNT) throw createRefusal('tooManyRows');

  const columnCount = allRows.reduce((count, row) => Math.max(count, row.cells.length), 0);
  if (columnCount > MAX_IMPORT_COLUMN_COUNT) throw createRefusal('tooManyColumns');
  const titles = headerRow?.cells ?? Array<string>(columnCount).fill('');
  const headers = titles.map((title, index) => {
    const unit = UNIT_CELL_PATTERN.exec(unitRow?.cells[index] ?? '')?.[1];
    return unit ? `${title} (${unit})` : title;
  });
  return { hasHeader, rows, headers };
}
