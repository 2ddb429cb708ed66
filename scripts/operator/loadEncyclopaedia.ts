import { readFile } from 'node:fs/promises';
import { storeEncyclopaediaEntries } from '../../functions/src/encyclopaedia/storeEncyclopaediaEntries';
import { proposeMapping } from '../../functions/src/imports/headers/proposeMapping';
import { readTable } from '../../functions/src/imports/readTable';
import { isLayoutRow } from '../../functions/src/imports/rows/isLayoutRow';
import { readModelSpecs } from '../../functions/src/imports/rows/readBoat';
import { createRowReaders, type RowReader } from '../../functions/src/imports/rows/RowReader';
import type { EncyclopaediaEntryInput } from '../../src/domain/encyclopaedia';
import { imports } from '../../src/i18n/catalogs/imports';

function readEntry(reader: RowReader): EncyclopaediaEntryInput | null {
  const missingField = (['make', 'model'] as const).find(field => !reader.getText(field));
  if (missingField) return reader.addFieldIssue('error', 'missingValue', missingField);
  const { year, ...specs } = readModelSpecs(reader);
  return { ...specs, yearFrom: year };
}

/** Stores the valid rows of an encyclopaedia CSV, and prints the counts and each row's issues. */
export async function loadEncyclopaedia(filePath: string): Promise<void> {
  const table = readTable(await readFile(filePath), { recordType: 'boats' });
  const columnMapping = proposeMapping(table, 'boats', 'member');
  if (!columnMapping.includes('make') || !columnMapping.includes('model')) {
    throw new Error(`${filePath} must have the columns make and model`);
  }
  const readers = createRowReaders(table, columnMapping).filter(
    ({ row }) => !isLayoutRow(table, row),
  );
  const entries = readers.flatMap(reader => readEntry(reader) ?? []);
  await storeEncyclopaediaEntries(entries);

  const ignoredHeaders = table.headers.filter((header, index) => header && !columnMapping[index]);
  if (ignoredHeaders.length > 0)
    console.log(`Unknown or empty columns: ${ignoredHeaders.join(', ')}`);
  for (const { severity, rowNumber, column, value, cause } of readers.flatMap(
    reader => reader.issues,
  )) {
    console.log(
      `${severity}: row ${rowNumber}, column ${column}, value "${value}": ${imports[`cause.${cause}`].en}`,
    );
  }
  console.log(`Rows stored: ${entries.length}. Rows in error: ${readers.length - entries.length}.`);
}
