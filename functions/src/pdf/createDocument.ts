import anyAscii from 'any-ascii';
import type { Content } from 'pdfmake/interfaces';
import type { User } from '../../../src/domain/user';
import type { Workgroup } from '../../../src/domain/workgroup';
import { getCountryName } from '../../../src/i18n/countries';
import { joinDetails } from '../../../src/i18n/joinDetails';
import type { Language } from '../shared/getLanguage';
import { createRule, truncateText } from './blocks';
import type { PdfImage } from './loadImages';
import type { PdfDocument } from './renderPdf';
import { BOTTOM_MARGIN, COLORS, CONTENT_WIDTH, SIDE_MARGIN, TOP_MARGIN } from './theme';

const BRAND_WIDTH = 230;
const PAGE_NUMBER_WIDTH = 80;
const MAX_HEADER_LINE_LENGTH = 70;
const LONG_NAME_LENGTH = 22;
const MAX_FILE_NAME_LENGTH = 100;

export interface Letterhead {
  workgroup: Workgroup;
  logo: PdfImage | undefined;
  broker: Pick<User, 'name' | 'email'>;
}

/** The logo, or else the name as a wordmark. */
function createBrand({ workgroup: { name }, logo }: Letterhead): Content {
  if (logo) return { image: logo.dataUrl, fit: [150, 42] };
  return {
    text: truncateText(name, MAX_HEADER_LINE_LENGTH).toUpperCase(),
    bold: true,
    fontSize: name.length > LONG_NAME_LENGTH ? 11 : 16,
    characterSpacing: 1,
    marginTop: 10,
  };
}

function createHeader(letterhead: Letterhead, { formatters }: Language): Content {
  const { name, address, postcode, town, country, phone, email } = letterhead.workgroup;
  const lines = [
    letterhead.logo ? name : '',
    address,
    joinDetails(`${postcode} ${town}`.trim(), getCountryName(country, formatters.locale)),
    joinDetails(phone, email),
  ];
  return [
    {
      margin: [SIDE_MARGIN, 36, SIDE_MARGIN, 0],
      columns: [
        { width: BRAND_WIDTH, stack: [createBrand(letterhead)] },
        {
          width: CONTENT_WIDTH - BRAND_WIDTH,
          stack: lines.filter(Boolean).map(line => truncateText(line, MAX_HEADER_LINE_LENGTH)),
          alignment: 'right',
          fontSize: 8,
          color: COLORS.secondary,
        },
      ],
    },
    { stack: [createRule(COLORS.accent)], absolutePosition: { x: SIDE_MARGIN, y: 88 } },
  ];
}

function createFooter({ broker, workgroup }: Letterhead, pageLabel: string): Content {
  return {
    margin: [SIDE_MARGIN, 16, SIDE_MARGIN, 0],
    fontSize: 8.5,
    color: COLORS.secondary,
    stack: [
      createRule(COLORS.rule),
      {
        marginTop: 8,
        columns: [
          {
            width: CONTENT_WIDTH - PAGE_NUMBER_WIDTH,
            text: [
              { text: broker.name, bold: true, color: COLORS.primary },
              ` · ${joinDetails(broker.email, workgroup.phone)}`,
            ],
          },
          { width: PAGE_NUMBER_WIDTH, text: pageLabel, alignment: 'right' },
        ],
      },
    ],
  };
}

/** Puts `content` on A4 pages with the letterhead, the broker's details and page numbers. */
export function createDocument(
  title: string,
  letterhead: Letterhead,
  language: Language,
  content: Content[],
): PdfDocument {
  return {
    info: { title, author: letterhead.workgroup.name, creator: 'Keelson' },
    language: language.formatters.locale,
    pageSize: 'A4',
    pageMargins: [SIDE_MARGIN, TOP_MARGIN, SIDE_MARGIN, BOTTOM_MARGIN],
    defaultStyle: { font: 'Text', fontSize: 10, color: COLORS.primary },
    header: () => createHeader(letterhead, language),
    footer: (page, pageCount) =>
      createFooter(letterhead, language.t('quotes.pageNumber', { page, pageCount })),
    content,
  };
}

/** ASCII only, so that every file system and mail client accepts it. */
export function createFileName(title: string): string {
  const words = anyAscii(title).match(/[a-z0-9]+/gi) ?? [];
  return `${words.join('-').slice(0, MAX_FILE_NAME_LENGTH)}.pdf`;
}
