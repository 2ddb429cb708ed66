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

/** From the most generous to the most compact. A value of 0 omits that part. */
const LAYOUTS = [
  { photoHeight: 260, descriptionLength: 500, equipmentCount: 24 },
  { photoHeight: 200, descriptionLength: 300, equipmentCount: 8 },
  { photoHeight: 200, descriptionLength: 300, equipmentCount: 0 },
  { photoHeight: 0, descriptionLength: 0, equipmentCount: 0 },
];

/** Renders the first layout that fits on one page. */
export async function renderSpecSheet(
  boat: Boat,
  cover: PdfImage | undefined,
  language: Language,
  renderContent: (content: Content[]) => ReturnType<typeof renderPdf>,
) {
  for (const { photoHeight, descriptionLength, equipmentCount } of LAYOUTS) {
    const description = truncateText(getDescription(boat, language), descriptionLength);
    const pdf = await renderContent([
      createBoatTitle(boat, language),
      cover && photoHeight > 0
        ? { stack: [createPhoto(cover, CONTENT_WIDTH, photoHeight)], margin: [0, 10, 0, -16] }
        : [],
      createKeyFigures(boat, language),
      descriptionLength > 0 ? createDescription(description, language) : [],
      createSpecifications(boat, language),
      createEquipment(boat, language, equipmentCount),
    ]);
    if (pdf.pageCount === 1) return pdf;
  }
  throw new Error(`no layout fits boat ${boat.id} on one page`);
}
