import type { ImportPreview, ImportRequest } from '../../../src/domain/importContracts';
import { listSamples } from './headers/proposeMapping';
import { countRows, type Importer } from './planImport';
import { prepareImport } from './prepareImport';
import { getColumnName } from './readTable';
import { MAX_VALUE_LENGTH } from './rows/RowReader';

const PREVIEW_ENTRY_COUNT = 20;
const MAX_ISSUES_PER_ENTRY = 20;
const SAMPLE_COUNT = 3;

export async function previewImport(
  importer: Importer,
  request: ImportRequest,
): Promise<ImportPreview> {
  const { table, plan } = await prepareImport(importer, request);
  return {
    ...countRows(plan.entries),
    columnMapping: plan.columnMapping,
    currencies: plan.currencies,
    hasHeader: table.hasHeader,
    columns: table.headers.map((_, columnIndex) => ({
      name: getColumnName(table, columnIndex).slice(0, MAX_VALUE_LENGTH),
      samples: listSamples(table, columnIndex, SAMPLE_COUNT).map(sample =>
        sample.slice(0, MAX_VALUE_LENGTH),
      ),
    })),
    entries: plan.entries
      .slice(0, PREVIEW_ENTRY_COUNT)
      .map(({ rowNumber, outcome, record, issues }) => ({
        rowNumber,
        outcome,
        record,
        issues: issues.slice(0, MAX_ISSUES_PER_ENTRY),
      })),
  };
}
