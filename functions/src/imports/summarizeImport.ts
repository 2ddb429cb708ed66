import type { TFunction } from 'i18next';
import type { ImportIssue, ImportResult } from '../../../src/domain/importContracts';
import type { Locale } from '../../../src/domain/locale';
import { getLanguage } from '../shared/getLanguage';
import { formatCsv } from './csv';
import { countRows, type PlanEntry } from './planImport';
import type { Table } from './readTable';

const MAX_ISSUES_PER_SEVERITY = 5_000;

function describeIssue({ column, cause }: ImportIssue, t: TFunction): string {
  return [column, t(`imports.cause.${cause}`)].filter(Boolean).join(': ');
}

/** Keeps the file's own columns, so that the corrected rows can be imported as they are. */
function formatFailedRows(
  { headers, hasHeader }: Table,
  entries: PlanEntry[],
  locale: Locale,
): string | null {
  const { t } = getLanguage(locale);
  const failedRows = entries
    .filter(entry => entry.outcome === 'error')
    .flatMap(({ rows, issues }) => {
      const errorsByRow = new Map(
        issues
          .filter(issue => issue.severity === 'error')
          .map(issue => [issue.rowNumber, describeIssue(issue, t)]),
      );
      return rows.map(({ cells, rowNumber }) => [
        ...headers.map((_, index) => cells[index] ?? ''),
        errorsByRow.get(rowNumber) ?? '',
        ...cells.slice(headers.length),
      ]);
    });
  if (failedRows.length === 0) return null;
  return formatCsv(
    hasHeader ? [[...headers, t('imports.problemColumn')], ...failedRows] : failedRows,
    locale,
  );
}

export function summarizeImport(table: Table, entries: PlanEntry[], locale: Locale): ImportResult {
  const issues = entries.flatMap(entry => entry.issues);
  return {
    ...countRows(entries),
    issueCount: issues.length,
    issues: ['error', 'warning', 'skipped'].flatMap(severity =>
      issues.filter(issue => issue.severity === severity).slice(0, MAX_ISSUES_PER_SEVERITY),
    ),
    failedRowsCsv: formatFailedRows(table, entries, locale),
  };
}
