import type { Content } from 'pdfmake/interfaces';
import type { Boat } from '../../../src/domain/boat';
import type { Language } from '../shared/getLanguage';
import { truncateText } from './blocks';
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
import type { renderPdf } from './renderPdf';
import { CONTENT_WIDTH } from './theme';

/** In descending order of height. A value of 0 omits that part. */
const LAYOUTS = [
  { photoHeight: 260, descriptionLength: 500, equipmentCount: 24 },
  { photoHeight: 200, descriptionLength: 300, equipmentCount: 8 },
  { photoHeight: 200, descriptionLength: 300, equipmentCount: 0 },
];
const MINIMAL_LAYOUT = { photoHeight: 0, descriptionLength: 0, equipmentCount: 0 };

/** Renders the first layout that fits on one page, or else MINIMAL_LAYOUT. */
export async function renderSpecSheet(
  boat: Boat,
  cover: PdfImage | undefined,
  language: Language,
  renderContent: (content: Content[]) => ReturnType<typeof renderPdf>,
) {
  function renderLayout({ photoHeight, descriptionLength, equipmentCount }: typeof MINIMAL_LAYOUT) {
    const description = truncateText(getDescription(boat, language), descriptionLength);
    return renderContent([
      createBoatTitle(boat, language),
      cover && photoHeight > 0
        ? { stack: [createPhoto(cover, CONTENT_WIDTH, photoHeight)], margin: [0, 10, 0, -16] }
        : [],
      createKeyFigures(boat, language),
      descriptionLength > 0 ? createDescription(description, language) : [],
      createSpecifications(boat, language),
      createEquipment(boat, language, equipmentCount),
    ]);
  }

  for (const layout of LAYOUTS) {
    const pdf = await renderLayout(layout);
    if (pdf.pageCount === 1) return pdf;
  }
  return renderLayout(MINIMAL_LAYOUT);
}
