import { HttpsError } from 'firebase-functions/https';
import { contactSchema } from '../../../src/domain/contact';
import type { ImportRequest } from '../../../src/domain/importContracts';
import {
  listImportFields,
  listRecordTypes,
  type RecordType,
} from '../../../src/domain/importFields';
import { userSchema } from '../../../src/domain/user';
import { fetchWorkgroupCountry } from '../contacts/duplicateKeys';
import { fetchDocuments, queryWorkgroup } from '../shared/records';
import { planImport, type Importer, type ImportOptions, type WorkgroupState } from './planImport';
import { readTable } from './readTable';

const identitySchema = contactSchema.pick({
  id: true,
  importId: true,
  name: true,
  phones: true,
  emails: true,
});

function authorizeImport(
  { id, role }: Importer,
  { recordType, ownerUserId, columnMapping }: ImportOptions,
): void {
  if (!listRecordTypes(role).includes(recordType)) {
    throw new HttpsError('permission-denied', `recordType ${recordType} requires role admin`);
  }
  if (role !== 'admin' && ((ownerUserId ?? id) !== id || columnMapping?.includes('owner'))) {
    throw new HttpsError('permission-denied', 'ownerUserId and the owner field require role admin');
  }
  const fields = listImportFields(recordType, role);
  const unknownField = columnMapping?.find(field => field !== null && !fields.includes(field));
  if (unknownField) {
    throw new HttpsError(
      'invalid-argument',
      `columnMapping has ${unknownField}, which is not a field of ${recordType}`,
    );
  }
}

async function fetchWorkgroupState(
  workgroupId: string,
  recordType: RecordType,
): Promise<WorkgroupState> {
  const [country, members, records] = await Promise.all([
    fetchWorkgroupCountry(workgroupId),
    fetchDocuments(userSchema, queryWorkgroup('users', workgroupId)),
    fetchDocuments(
      identitySchema,
      queryWorkgroup(recordType, workgroupId).select('importId', 'name', 'phones', 'emails'),
    ),
  ]);
  return { country, records, activeMembers: members.filter(member => member.active) };
}

/** The steps that the preview and the import share, so that both give the same result. */
export async function prepareImport(importer: Importer, request: ImportRequest & ImportOptions) {
  authorizeImport(importer, request);
  const table = readTable(Buffer.from(request.fileBase64, 'base64'), request);
  const state = await fetchWorkgroupState(importer.workgroupId, request.recordType);
  const { ownerUserId } = request;
  if (ownerUserId && !state.activeMembers.some(member => member.id === ownerUserId)) {
    throw new HttpsError(
      'failed-precondition',
      `ownerUserId ${ownerUserId} is not an active member`,
    );
  }
  return { table, state, plan: planImport(table, request, importer, state) };
}
