import type { Content, TableCell } from 'pdfmake/interfaces';
import { getBoatTitle, listFreeFormSpecs, type Boat } from '../../../src/domain/boat';
import {
  formatBoatLocation,
  formatBoatSpec,
  type BoatSpecField,
} from '../../../src/i18n/boatFormatters';
import { joinDetails } from '../../../src/i18n/joinDetails';
import type { Language } from '../shared/getLanguage';
import { splitIntoChunks } from '../shared/splitIntoChunks';
import { createCaption, createHeading, createTitle, RULED_TABLE_LAYOUT } from './blocks';
import type { PdfImage } from './loadImages';
import { COLORS, CONTENT_WIDTH } from './theme';

const KEY_FIELDS: BoatSpecField[] = ['year', 'lengthM', 'beamM', 'berths'];
const DETAIL_FIELDS: BoatSpecField[] = [
  'name',
  'type',
  'condition',
  'draftM',
  'displacementKg',
  'engines',
  'fuel',
  'fuelL',
  'waterL',
];
const PRICE_WIDTH = 150;
const SECTION_GAP = 16;
const SPEC_GAP = 28;
const SPEC_CELL_WIDTH = (CONTENT_WIDTH - SPEC_GAP) / 4;

interface Spec {
  label: string;
  value: string;
}

function listKnownSpecs(boat: Boat, fields: BoatSpecField[], { t, formatters }: Language): Spec[] {
  return fields
    .map(field => ({
      label: t(`boats.field.${field}`),
      value: formatBoatSpec(boat, field, t, formatters),
    }))
    .filter(spec => spec.value !== '');
}

/** Empty when the boat has no description in the document's language. */
export function getDescription(boat: Boat, { formatters }: Language): string {
  return (boat.description[formatters.locale] ?? '').trim();
}

/** A landscape photo fills the frame. A portrait one is not cropped, which would cut off a mast. */
export function createPhoto(
  { dataUrl, isPortrait }: PdfImage,
  width: number,
  height: number,
): Content {
  return isPortrait
    ? { image: dataUrl, fit: [width, height], alignment: 'center' }
    : { image: dataUrl, cover: { width, height } };
}

export function createBoatTitle(boat: Boat, { t, formatters }: Language): Content {
  const heading = joinDetails(
    ['under_offer', 'sold'].includes(boat.status) && t(`boats.status.${boat.status}`),
    formatBoatLocation(boat.location, formatters.locale),
  );
  const price: Content =
    boat.isPriceOnRequest || boat.priceEur === null
      ? { text: t('boats.priceOnRequest'), fontSize: 14, bold: true }
      : { text: formatters.formatPrice(boat.priceEur), fontSize: 20, bold: true };
  const vatStatus = boat.vatStatus ? t(`boats.vatStatus.${boat.vatStatus}`) : '';
  return {
    columns: [
      { width: CONTENT_WIDTH - PRICE_WIDTH, stack: [createTitle(heading, getBoatTitle(boat))] },
      {
        width: PRICE_WIDTH,
        alignment: 'right',
        marginTop: 16,
        stack: [price, { text: vatStatus, fontSize: 9, color: COLORS.secondary }],
      },
    ],
  };
}

export function createKeyFigures(boat: Boat, language: Language): Content {
  const cells = listKnownSpecs(boat, KEY_FIELDS, language).map(({ label, value }): TableCell => ({
    stack: [{ text: value, font: 'Display', fontSize: 19 }, createCaption(label)],
    alignment: 'center',
    fillColor: COLORS.panel,
    margin: [0, 6, 0, 9],
  }));
  if (cells.length === 0) return [];
  return {
    marginTop: SECTION_GAP,
    layout: { defaultBorder: false },
    table: { widths: cells.map(() => '*'), body: [cells] },
  };
}

export function createDescription(text: string, { t }: Language): Content {
  if (text === '') return [];
  return [
    { ...createHeading(t('boats.field.description')), marginTop: SECTION_GAP },
    { text, fontSize: 10.5, lineHeight: 1.1, marginTop: 6 },
  ];
}

function createSpecCells(spec: Spec | undefined): TableCell[] {
  if (!spec) return [createBlankCell(), createBlankCell()];
  return [
    { text: spec.label, color: COLORS.secondary },
    { text: spec.value, bold: true, alignment: 'right' },
  ];
}

function createBlankCell(): TableCell {
  return { text: '', border: [false, false, false, false] };
}

/** Two specs a row. The heading is the table's header, so it is never alone at the end of a page. */
function createSpecTable(heading: string, specs: Spec[]): Content {
  if (specs.length === 0) return [];
  const rows = splitIntoChunks(specs, 2).map(([leftSpec, rightSpec]) => [
    ...createSpecCells(leftSpec),
    createBlankCell(),
    ...createSpecCells(rightSpec),
  ]);
  return {
    marginTop: SECTION_GAP,
    layout: RULED_TABLE_LAYOUT,
    table: {
      headerRows: 1,
      keepWithHeaderRows: 1,
      dontBreakRows: true,
      widths: [SPEC_CELL_WIDTH, SPEC_CELL_WIDTH, SPEC_GAP, SPEC_CELL_WIDTH, SPEC_CELL_WIDTH],
      body: [[{ ...createHeading(heading), colSpan: 5 }, {}, {}, {}, {}], ...rows],
    },
  };
}

export function createSpecifications(boat: Boat, language: Language): Content {
  return createSpecTable(
    language.t('boats.specifications'),
    listKnownSpecs(boat, DETAIL_FIELDS, language),
  );
}

export function createEquipment(boat: Boat, { t }: Language, maxCount = Infinity): Content {
  const specs = listFreeFormSpecs(boat).slice(0, maxCount);
  return createSpecTable(
    t('boats.field.specs'),
    specs.map(spec => ({ ...spec, value: spec.value || '✓' })),
  );
}
