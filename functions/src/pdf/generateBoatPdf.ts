import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import type { Content } from 'pdfmake/interfaces';
import { boatSchema, getBoatTitle, isOnMarketplace, type Boat } from '../../../src/domain/boat';
import type { BoatPdfRequest, GeneratedPdf } from '../../../src/domain/pdfContracts';
import type { User } from '../../../src/domain/user';
import { getLanguage } from '../shared/getLanguage';
import { fetchDocument, requireRecord } from '../shared/records';
import { createBrochureContent } from './createBrochureContent';
import { createDocument, createFileName } from './createDocument';
import { loadLogo, loadPhotos } from './loadImages';
import { renderPdf } from './renderPdf';
import { renderSpecSheet } from './renderSpecSheet';

async function requireVisibleBoat(workgroupId: string, boatId: string): Promise<Boat> {
  const boat = await fetchDocument(boatSchema, getFirestore().doc(`boats/${boatId}`));
  if (boat && (boat.workgroupId === workgroupId || isOnMarketplace(boat))) return boat;
  throw new HttpsError('not-found', `boats/${boatId} is not visible to workgroup ${workgroupId}`);
}

/** The letterhead is always the caller's. The boat's owner and lister are never read. */
export async function generateBoatPdf(
  mediaBaseUrl: string,
  caller: User,
  { boatId, documentType, lang }: BoatPdfRequest,
): Promise<GeneratedPdf> {
  const isSpecSheet = documentType === 'specSheet';
  const [boat, workgroup] = await Promise.all([
    requireVisibleBoat(caller.workgroupId, boatId),
    requireRecord('workgroups', caller.workgroupId, caller.workgroupId),
  ]);
  const [photos, logo] = await Promise.all([
    loadPhotos(mediaBaseUrl, boat, isSpecSheet ? 1 : undefined),
    loadLogo(mediaBaseUrl, workgroup),
  ]);

  const language = getLanguage(lang);
  const title = `${getBoatTitle(boat)} ${language.t(`quotes.document.${documentType}`)}`;
  const letterhead = { workgroup, logo: logo.images[0], broker: caller };
  const renderContent = (content: Content[]) =>
    renderPdf(createDocument(title, letterhead, language, content));
  const { pdfBase64, hasTransliteratedText } = isSpecSheet
    ? await renderSpecSheet(boat, photos.images[0], language, renderContent)
    : await renderContent(createBrochureContent(boat, photos.images, language));
  return {
    fileName: createFileName(title),
    pdfBase64,
    hasTransliteratedText,
    omittedImageCount: photos.omittedCount + logo.omittedCount,
    isDescriptionOmitted: !boat.description[lang] && Object.values(boat.description).some(Boolean),
  };
}
