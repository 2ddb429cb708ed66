import {
  planImport,
  type ImportOptions,
  type WorkgroupState,
} from '../../functions/src/imports/planImport';
import { readTable } from '../../functions/src/imports/readTable';
import { summarizeImport } from '../../functions/src/imports/summarizeImport';
import type { RecordType } from '../../src/domain/importFields';

/** Reads and plans a file for the admin of an Italian workgroup, with no I/O. */
export function planCsv(
  recordType: RecordType,
  content: string | Uint8Array,
  options: Partial<ImportOptions> = {},
  state: Partial<WorkgroupState> = {},
) {
  const request = { recordType, ...options };
  const table = readTable(Buffer.from(content), request);
  const plan = planImport(
    table,
    request,
    { id: 'importer', workgroupId: 'workgroup', role: 'admin', locale: 'en' },
    { country: 'IT', activeMembers: [], records: [], ...state },
  );
  const records = plan.entries.flatMap(({ record, outcome }) =>
    record && outcome === 'created' ? record : [],
  );
  return {
    ...plan,
    ...summarizeImport(table, plan.entries, 'en'),
    records,
    inputs: records.map(record => record.input),
  };
}
