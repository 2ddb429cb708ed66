import type { CsvRow } from '../csv';
import type { Table } from '../readTable';
import { parsePrice } from '../values/parsePrice';
import { createVocabulary } from '../values/vocabulary';
import { MAX_VALUE_LENGTH } from './RowReader';

const findTotalWord = createVocabulary({
  total: 'totals, grand total, sum, totale, Summe, Gesamt, totaal, итого, всего',
});

function isTotalRow({ cells }: CsvRow): boolean {
  const [label = '', ...sums] = cells.filter(Boolean);
  return (
    findTotalWord(label) !== null &&
    sums.every(sum => sum.length <= MAX_VALUE_LENGTH && parsePrice(sum))
  );
}

/** A repeated header, a divider such as `-----`, or the totals at the end of the sheet. */
export function isLayoutRow({ headers, rows }: Table, row: CsvRow): boolean {
  const isHeader =
    row.cells.length > 1 && row.cells.every((cell, index) => cell === headers[index]);
  const isDivider = !row.cells.some(cell => /[\p{L}\p{N}\p{So}]/u.test(cell));
  return isHeader || isDivider || (row === rows.at(-1) && isTotalRow(row));
}
