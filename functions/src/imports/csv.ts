import { detect } from 'chardet';
import { HttpsError } from 'firebase-functions/https';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_COLUMN_COUNT,
  MAX_IMPORT_ROW_COUNT,
  type Encoding,
  type FileRefusal,
} from '../../../src/domain/importContracts';
import type { Locale } from '../../../src/domain/locale';
import { getCsvDelimiter } from '../../../src/i18n/getCsvDelimiter';

export const DELIMITERS = [',', ';', '\t', '|'];

/** ZIP (xlsx, ods, numbers) and OLE (xls). */
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];
const OTHER_FORMAT_PATTERN = /^\s*(%PDF|BEGIN:VCARD|<[?!a-z]|\{\s*["\\]|\[\s*[{["])/i;
const CONTROL_CHARACTER_PATTERN = /[^\P{Cc}\s]/gu;
const FORMAT_SAMPLE_LENGTH = 2_000;
const MAX_CONTROL_CHARACTER_RATIO = 0.02;

/** A spreadsheet has no more rows than this, counting the empty ones. */
const MAX_ROW_NUMBER = 1_048_576;

// A spreadsheet that expects another delimiter also starts a cell inside quoted text. The patterns
// match apostrophes too, so that removing one on import always restores the value.
const FORMULA_START_PATTERN = /(^|[,;\t\n])(?=['" \r]*[=+\-@])/g;
const ESCAPED_FORMULA_PATTERN = /(^|[,;\t\n])'(?=['" \r]*[=+\-@])/g;

const REFUSAL_MESSAGES: Record<FileRefusal['reason'], string> = {
  tooLarge: `file exceeds ${MAX_IMPORT_BYTES} bytes; split it`,
  tooManyRows: `file exceeds ${MAX_IMPORT_ROW_COUNT} rows; split it`,
  tooManyColumns: `file exceeds ${MAX_IMPORT_COLUMN_COUNT} columns; remove the unused ones`,
  empty: 'file has no data rows',
  workbook: 'file is a workbook or an archive; save it as CSV',
  notCsv: 'file is not CSV text; export it as CSV',
  unclosedQuote: 'file has an unbalanced quotation mark',
};

export function createRefusal(reason: FileRefusal['reason'], rowNumber?: number): HttpsError {
  const message = REFUSAL_MESSAGES[reason] + (rowNumber ? ` in row ${rowNumber}` : '');
  return new HttpsError('invalid-argument', message, { reason, rowNumber });
}

export interface CsvRow {
  rowNumber: number;
  cells: string[];
  hasQuoteError: boolean;
}

/** Returns the text of a CSV file with `\n` line endings, and refuses any other kind of file. */
export function decodeCsv(bytes: Buffer, encoding?: Encoding | null): string {
  if (bytes.length > MAX_IMPORT_BYTES) throw createRefusal('tooLarge');
  if (WORKBOOK_SIGNATURES.includes(bytes.toString('hex', 0, 4))) throw createRefusal('workbook');
  const encodingName = encoding ?? detect(bytes);
  if (!encodingName || !iconv.encodingExists(encodingName)) throw createRefusal('notCsv');
  const text = iconv.decode(bytes, encodingName);

  const sample = text.slice(0, FORMAT_SAMPLE_LENGTH);
  const controlCount = sample.match(CONTROL_CHARACTER_PATTERN)?.length ?? 0;
  const isBinary = controlCount > Math.max(1, sample.length * MAX_CONTROL_CHARACTER_RATIO);
  if (isBinary || OTHER_FORMAT_PATTERN.test(sample)) throw createRefusal('notCsv');
  return text.replace(/\r\n?/g, '\n').replace(CONTROL_CHARACTER_PATTERN, '').normalize();
}

function cleanCell(cell: string): string {
  // Phones copied from an address book are wrapped in invisible direction marks.
  const text = cell.replace(/[\u200B\u200E\u200F\u202A-\u202E]/g, '').trim();
  // Some exports write ="0185" to keep a leading zero.
  return text.replace(/^="([\d\s+]*)"$/, '$1').replace(ESCAPED_FORMULA_PATTERN, '$1');
}

/** Returns the first `maxRowCount` non-empty rows. Papa Parse picks an undefined `delimiter`. */
export function parseCsv(
  text: string,
  delimiter: string | undefined,
  maxRowCount: number,
): CsvRow[] {
  const rows: CsvRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text.trimEnd(), {
    delimiter,
    delimitersToGuess: DELIMITERS,
    newline: '\n',
    step({ data, errors }, parser) {
      rowNumber += 1;
      if (rowNumber > MAX_ROW_NUMBER) throw createRefusal('tooManyRows');
      const cells = data.map(cleanCell);
      const hasQuoteError = errors.some(error => error.type === 'Quotes');
      if (cells.some(Boolean)) rows.push({ rowNumber, cells, hasQuoteError });
      if (rows.length === maxRowCount) parser.abort();
    },
  });
  return rows;
}

/** No cell runs as a formula. The byte order mark makes Excel read the file as UTF-8. */
export function formatCsv(rows: string[][], locale: Locale): string {
  const escapedRows = rows.map(cells =>
    cells.map(cell => cell.replace(FORMULA_START_PATTERN, "$1'")),
  );
  return (
    Papa.BYTE_ORDER_MARK +
    Papa.unparse(escapedRows, { delimiter: getCsvDelimiter(locale), quotes: true })
  );
}
