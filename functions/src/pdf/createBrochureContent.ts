import type { Content } from 'pdfmake/interfaces';
import type { Boat } from '../../../src/domain/boat';
import type { Language } from '../shared/getLanguage';
import { splitIntoChunks } from '../shared/splitIntoChunks';
import {
  createBoatTitle,
  createDescription,
  createEquipment,
  createKeyFigures,
  createPhoto,
  createSpecifications,
  getDescription,
} from './boatBlocks';
import type { PdfImage } from './loadImages';
import { CONTENT_WIDTH, PAGE_WIDTH, SIDE_MARGIN } from './theme';

const COVER_HEIGHT = 440;
const LEAD_PHOTO_HEIGHT = 280;
const PHOTO_GAP = 8;
const PHOTO_ASPECT_RATIO = 1.58;
const PHOTOS_PER_PAGE = 5;

/** The number of photos in each row, by the number of photos on the page. */
const ROW_LENGTHS: Record<number, number[]> = {
  1: [1],
  2: [1, 1],
  3: [1, 2],
  4: [1, 3],
  5: [1, 2, 2],
};

function createPhotoRow(photos: PdfImage[]): Content {
  const width = (CONTENT_WIDTH - PHOTO_GAP * (photos.length - 1)) / photos.length;
  return {
    columnGap: PHOTO_GAP,
    marginBottom: PHOTO_GAP,
    columns: photos.map(photo => ({
      width,
      stack: [createPhoto(photo, width, width / PHOTO_ASPECT_RATIO)],
    })),
  };
}

function createPhotoPage(photos: PdfImage[]): Content {
  const remainingPhotos = [...photos];
  const rowLengths = ROW_LENGTHS[photos.length] ?? [];
  const rows = rowLengths.map(rowLength => createPhotoRow(remainingPhotos.splice(0, rowLength)));
  return { pageBreak: 'before', stack: rows };
}

export function createBrochureContent(
  boat: Boat,
  [cover, leadPhoto, ...otherPhotos]: PdfImage[],
  language: Language,
): Content[] {
  const summary = [createBoatTitle(boat, language), createKeyFigures(boat, language)];
  const details = [
    leadPhoto ? createPhoto(leadPhoto, CONTENT_WIDTH, LEAD_PHOTO_HEIGHT) : [],
    createDescription(getDescription(boat, language), language),
    createSpecifications(boat, language),
    createEquipment(boat, language),
  ].flat();
  if (!cover) return [...summary, ...details];
  return [
    {
      stack: [createPhoto(cover, PAGE_WIDTH, COVER_HEIGHT)],
      margin: [-SIDE_MARGIN, 0, -SIDE_MARGIN, 40],
    },
    ...summary,
    details.length > 0 ? { pageBreak: 'before', stack: details } : [],
    ...splitIntoChunks(otherPhotos, PHOTOS_PER_PAGE).map(createPhotoPage),
  ];
}
