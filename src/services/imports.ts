import { doc, onSnapshot } from 'firebase/firestore';
import { z } from 'zod';
import {
  exportRecordsContract,
  fileRefusalSchema,
  getImportReportPath,
  importProgressSchema,
  importRecordsContract,
  previewImportContract,
  type ExportType,
  type FileRefusal,
  type ImportPreview,
  type ImportProgress,
  type ImportRequest,
  type ImportResult,
} from '../domain/importContracts';
import { callFunction } from './callFunction';
import { logError } from './errors';
import type { Session } from './session/Session';
import { createDocumentId } from './sync/commitMutation';

const refusalErrorSchema = z.object({ details: fileRefusalSchema });

/** A previewed request. Sending it again under the same `importId` resumes it. */
export interface ImportDraft {
  request: z.infer<typeof importRecordsContract.request>;
  preview: ImportPreview;
}

export async function createImportDraft(
  session: Session,
  request: ImportRequest,
): Promise<ImportDraft> {
  const preview = await callFunction(session, previewImportContract, request);
  const importId = createDocumentId(session.firestore);
  return { preview, request: { ...request, importId, columnMapping: preview.columnMapping } };
}

/** Returns why the server refused a whole file, or null for any other error. */
export function getFileRefusal(error: unknown): FileRefusal | null {
  return refusalErrorSchema.safeParse(error).data?.details ?? null;
}

export async function runImport(
  session: Session,
  { request }: ImportDraft,
  onProgress: (progress: ImportProgress) => void,
): Promise<ImportResult> {
  const reportPath = getImportReportPath(session.workgroupId, session.userId, request.importId);
  const unsubscribe = onSnapshot(
    doc(session.firestore, reportPath),
    snapshot => {
      const progress = importProgressSchema.safeParse(snapshot.data());
      if (progress.success) onProgress(progress.data);
    },
    error => logError('Listening for import progress', error),
  );
  try {
    return await callFunction(session, importRecordsContract, request);
  } finally {
    unsubscribe();
  }
}

export async function fetchExportCsv(session: Session, recordType: ExportType): Promise<string> {
  return (await callFunction(session, exportRecordsContract, { recordType })).csv;
}
