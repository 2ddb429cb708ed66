import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { DAY_MS } from '../../../src/domain/calendarDate';
import {
  getImportReportPath,
  type ImportRequest,
  type ImportResult,
} from '../../../src/domain/importContracts';
import { fetchInventory } from '../matches/fetchInventory';
import { recomputeImportedBoatMatches } from '../matches/recomputeMatches';
import { addUpdatedAt } from '../shared/records';
import { countRows, type Importer } from './planImport';
import { prepareImport } from './prepareImport';
import { storeRecords } from './storeRecords';
import { summarizeImport } from './summarizeImport';

const REPORT_LIFETIME_MS = 30 * DAY_MS;

export async function importRecords(
  importer: Importer,
  request: ImportRequest & { importId: string },
): Promise<ImportResult> {
  const { id: userId, workgroupId } = importer;
  const { importId, recordType } = request;
  const { table, state, plan } = await prepareImport(importer, request);
  const inventory =
    recordType === 'contacts'
      ? await fetchInventory(workgroupId)
      : { boats: [], ownership: new Set<string>() };

  const storedIds = new Set(state.records.map(record => record.id));
  const newRecords = plan.entries.flatMap(({ id, record, outcome }) =>
    record && outcome === 'created' && !storedIds.has(id) ? [{ id, record }] : [],
  );
  const writeReport = (fields: object) =>
    getFirestore()
      .doc(getImportReportPath(workgroupId, userId, importId))
      .set(
        addUpdatedAt({
          workgroupId,
          userId,
          recordType,
          plannedCount: newRecords.length,
          expiresAt: Timestamp.fromMillis(Date.now() + REPORT_LIFETIME_MS),
          ...fields,
        }),
      );

  const createdIds = await storeRecords(
    newRecords,
    { workgroupId, importId, inventory, country: state.country },
    storedCount => writeReport({ state: 'running', storedCount }),
  );
  // Skipped boats are included, since an interrupted import may have stored them without matches.
  await recomputeImportedBoatMatches(
    workgroupId,
    plan.entries.flatMap(({ id, record }) =>
      record?.type === 'boats' ? [{ ...record.input, id }] : [],
    ),
  );

  // When a concurrent import has stored some of the rows, a new plan reports those as skipped.
  const { entries } =
    createdIds.size === newRecords.length ? plan : (await prepareImport(importer, request)).plan;
  await writeReport({ state: 'done', storedCount: newRecords.length, ...countRows(entries) });
  return summarizeImport(table, entries, importer.locale);
}
