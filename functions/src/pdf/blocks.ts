import type { Content, ContentText, CustomTableLayout } from 'pdfmake/interfaces';
import { COLORS, CONTENT_WIDTH } from './theme';

const LONG_TITLE_LENGTH = 36;
const MAX_TITLE_LENGTH = 100;

/** A light line below each row, and a dark one below the header. */
export const RULED_TABLE_LAYOUT: CustomTableLayout = {
  hLineWidth: index => (index === 0 ? 0 : 0.5),
  hLineColor: (index, { table }) => (index === table.headerRows ? COLORS.primary : COLORS.rule),
  vLineWidth: () => 0,
  paddingLeft: () => 0,
  paddingRight: () => 0,
  paddingTop: () => 4,
  paddingBottom: () => 4,
};

/** Cuts at a word boundary where there is one. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength).replace(/[\s.,;:]+\S*$/, '')}…`;
}

export function createCaption(text: string): ContentText {
  return {
    text: text.toUpperCase(),
    bold: true,
    fontSize: 7.5,
    characterSpacing: 0.6,
    color: COLORS.secondary,
  };
}

export function createHeading(text: string): ContentText {
  return { ...createCaption(text), fontSize: 9.5, characterSpacing: 0.8, color: COLORS.accent };
}

export function createTitle(heading: string, title: string): Content {
  return [
    createHeading(heading),
    {
      text: truncateText(title, MAX_TITLE_LENGTH),
      font: 'Display',
      fontSize: title.length > LONG_TITLE_LENGTH ? 20 : 32,
    },
  ];
}

export function createRule(lineColor: string): Content {
  return {
    canvas: [{ type: 'line', x1: 0, y1: 0, x2: CONTENT_WIDTH, y2: 0, lineWidth: 0.5, lineColor }],
  };
}
