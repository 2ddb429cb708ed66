import type { z } from 'zod';
import { MAX_SHORT_TEXT_LENGTH } from '../../../../src/domain/fields';
import type { ImportIssue, IssueCause } from '../../../../src/domain/importContracts';
import type { ColumnMapping, ImportField } from '../../../../src/domain/importFields';
import type { CsvRow } from '../csv';
import { getColumnName, type Table } from '../readTable';
import { parseDate, type DateOrder } from '../values/parseDate';
import { findHeaderPriceFormat, type PriceFormat } from '../values/parsePrice';
import { findHeaderUnit, parseQuantity, type Dimension, type Unit } from '../values/parseQuantity';

/** No number, date or known word is longer. It also limits the text that an issue quotes. */
export const MAX_VALUE_LENGTH = 80;
const PLACEHOLDER_PATTERN = /^([-–—?]+|#?n\/[ad]|n\.[ad]\.?|k\.\s?a\.|null|nan|unknown|н\/д)$/i;

interface Column {
  index: number;
  name: string;
  unit: Unit | null;
  priceFormat: PriceFormat;
}

export interface Cell {
  column: Column;
  text: string;
}

/** Reads the fields of one row, and collects an issue for each value that it cannot use. */
export class RowReader {
  readonly issues: ImportIssue[] = [];

  constructor(
    readonly row: CsvRow,
    private readonly columnsByField: ReadonlyMap<ImportField, Column[]>,
  ) {}

  /** Returns the non-empty cells of the columns mapped to `field`. */
  getCells(field: ImportField): Cell[] {
    return (this.columnsByField.get(field) ?? [])
      .map(column => ({ column, text: this.row.cells[column.index] ?? '' }))
      .filter(cell => cell.text !== '');
  }

  /** Like getCells, without placeholders such as `n/a`. Free text keeps them. */
  getValueCells(field: ImportField): Cell[] {
    return this.getCells(field).filter(cell => !PLACEHOLDER_PATTERN.test(cell.text));
  }

  getText(field: ImportField): string {
    return this.getValueCells(field)[0]?.text ?? '';
  }

  addIssue(
    severity: ImportIssue['severity'],
    cause: IssueCause,
    column: string,
    value: string,
  ): null {
    this.issues.push({
      severity,
      cause,
      rowNumber: this.row.rowNumber,
      column: column.slice(0, MAX_VALUE_LENGTH),
      value: value.slice(0, MAX_VALUE_LENGTH),
    });
    return null;
  }

  /** Returns null, the value of the field that the warning concerns. */
  addWarning(cause: IssueCause, { column, text }: Cell): null {
    return this.addIssue('warning', cause, column.name, text);
  }

  /** Reports the column of the first of `fields` that is mapped. */
  addFieldIssue(
    severity: ImportIssue['severity'],
    cause: IssueCause,
    ...fields: ImportField[]
  ): null {
    const [column] = fields.flatMap(field => this.columnsByField.get(field) ?? []);
    return this.addIssue(
      severity,
      cause,
      column?.name ?? '',
      (column && this.row.cells[column.index]) ?? '',
    );
  }

  limitText(cell: Cell, maxLength = MAX_SHORT_TEXT_LENGTH): string {
    if (cell.text.includes('\uFFFD')) this.addWarning('damagedText', cell);
    if (cell.text.length <= maxLength) return cell.text;
    this.addWarning('tooLong', cell);
    // The cut must not leave half of a surrogate pair.
    return cell.text.slice(0, maxLength).replace(/\p{Cs}$/u, '');
  }

  /** Returns the field's cells as one line. */
  readText(field: ImportField): string {
    return this.joinCells(this.getCells(field));
  }

  joinCells(cells: Cell[]): string {
    const text = cells
      .map(cell => cell.text)
      .join(' ')
      .replace(/\s+/g, ' ');
    return cells[0] ? this.limitText({ column: cells[0].column, text }) : '';
  }

  parseCell<Value>(
    cell: Cell,
    parseText: (text: string) => Value | null,
    cause: IssueCause,
  ): Value | null {
    const value = cell.text.length > MAX_VALUE_LENGTH ? null : parseText(cell.text);
    return value ?? this.addWarning(cause, cell);
  }

  readChoice<Value>(
    field: ImportField,
    parseText: (text: string) => Value | null,
    cause: IssueCause = 'unknownWord',
  ): Value | null {
    const [cell] = this.getValueCells(field);
    return cell ? this.parseCell(cell, parseText, cause) : null;
  }

  /** Returns `YYYY-MM-DD`. `order` is null when no date of the file shows it. */
  readDate(field: ImportField, order: DateOrder | null): string | null {
    const text = this.getText(field);
    if (!order && parseDate(text, 'dayFirst') !== parseDate(text, 'monthFirst'))
      return this.addFieldIssue('warning', 'ambiguousDate', field);
    return this.readChoice(field, text => parseDate(text, order ?? 'dayFirst'), 'unreadableDate');
  }

  /** Where `schema` refuses 0, as for a year or a length, 0 means unknown. */
  readNumber(
    field: ImportField,
    schema: z.ZodType,
    parseText: (text: string, column: Column) => number | null,
  ): number | null {
    const [cell] = this.getValueCells(field);
    if (!cell) return null;
    const value = this.parseCell(cell, text => parseText(text, cell.column), 'unreadableNumber');
    if (value === null || schema.safeParse(value).success) return value;
    return value === 0 ? null : this.addWarning('outOfRange', cell);
  }

  readQuantity(
    field: ImportField,
    schema: z.ZodType,
    dimension: Dimension,
    rowUnit: Unit | null = null,
  ): number | null {
    return this.readNumber(field, schema, (text, column) =>
      parseQuantity(text, dimension, column.unit ?? rowUnit),
    );
  }

  /** Returns the distinct items, in any letter case, of every column mapped to `field`. */
  readList<Item extends string>(
    field: ImportField,
    maxCount: number,
    splitText: (text: string) => string[],
    readItem: (cell: Cell) => Item | null,
  ): Item[] {
    const itemsByKey = new Map<string, Item>();
    const cells = this.getValueCells(field).flatMap(({ column, text }) =>
      [...new Set(splitText(text))].map(itemText => ({ column, text: itemText })),
    );
    for (const cell of cells.slice(0, maxCount)) {
      const item = readItem(cell);
      if (item && !itemsByKey.has(item.toLowerCase())) itemsByKey.set(item.toLowerCase(), item);
    }
    const firstExcessCell = cells[maxCount];
    if (firstExcessCell) this.addWarning('tooMany', firstExcessCell);
    return [...itemsByKey.values()];
  }
}

export function createRowReaders(table: Table, columnMapping: ColumnMapping): RowReader[] {
  const columnsByField = new Map<ImportField, Column[]>();
  columnMapping.forEach((field, index) => {
    if (!field) return;
    const header = table.headers[index] ?? '';
    const column = {
      index,
      name: getColumnName(table, index),
      unit: findHeaderUnit(header),
      priceFormat: findHeaderPriceFormat(header),
    };
    columnsByField.set(field, [...(columnsByField.get(field) ?? []), column]);
  });

  return table.rows.map(row => {
    const reader = new RowReader(row, columnsByField);
    const extraText = row.cells.slice(table.headers.length).find(Boolean);
    if (extraText)
      reader.addIssue(
        'warning',
        'extraCells',
        getColumnName(table, table.headers.length),
        extraText,
      );
    return reader;
  });
}
