import {
  generateBoatPdfContract,
  generateQuotePdfContract,
  type BoatPdfRequest,
  type GeneratedPdf,
} from '../domain/pdfContracts';
import { callFunction } from './callFunction';
import type { FileStore } from './device/Adapters';
import type { LocalFile } from './device/LocalFile';
import type { Session } from './session/Session';

export interface LocalPdf extends Omit<GeneratedPdf, 'fileName' | 'pdfBase64'> {
  file: LocalFile;
}

async function storePdf(
  fileStore: FileStore,
  { fileName, pdfBase64, ...omissions }: GeneratedPdf,
): Promise<LocalPdf> {
  const file = await fileStore.writeTemporaryFile({
    name: fileName,
    contentType: 'application/pdf',
    content: pdfBase64,
    encoding: 'base64',
  });
  return { file, ...omissions };
}

export async function fetchQuotePdf(session: Session, fileStore: FileStore, quoteId: string) {
  return storePdf(fileStore, await callFunction(session, generateQuotePdfContract, { quoteId }));
}

export async function fetchBoatPdf(
  session: Session,
  fileStore: FileStore,
  request: BoatPdfRequest,
) {
  return storePdf(fileStore, await callFunction(session, generateBoatPdfContract, request));
}
