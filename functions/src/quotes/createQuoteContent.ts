import type { Column, Content, TableCell } from 'pdfmake/interfaces';
import type { Contact } from '../../../src/domain/contact';
import { getModelTitle } from '../../../src/domain/priceList';
import { getQuoteNumber, type Quote } from '../../../src/domain/quote';
import { calculateQuoteTotals } from '../../../src/domain/quoteTotals';
import { formatQuoteBreakdown, listQuoteLines } from '../../../src/i18n/quoteFormatters';
import { createCaption, createTitle, RULED_TABLE_LAYOUT } from '../pdf/blocks';
import type { Letterhead } from '../pdf/createDocument';
import { COLORS, CONTENT_WIDTH } from '../pdf/theme';
import type { Language } from '../shared/getLanguage';

const CODE_WIDTH = 90;
const AMOUNT_WIDTH = 100;
const TOTALS_COLUMN_WIDTH = 140;
const TOTALS_PADDING = 12;

function createAddressColumn(
  width: number,
  label: string,
  [name = '', ...details]: string[],
): Column {
  return {
    width,
    stack: [
      createCaption(label),
      { text: name, bold: true, fontSize: 11, marginTop: 3 },
      ...details.filter(Boolean).map(text => ({ text, color: COLORS.secondary })),
    ],
  };
}

function createLineTable(quote: Quote, { t, formatters }: Language): Content {
  const header: TableCell[] = [
    createCaption(t('quotes.lineLabel')),
    createCaption(quote.optionals.length > 0 ? t('quotes.code') : ''),
    { ...createCaption(t('boats.field.priceEur')), alignment: 'right' },
  ];
  const rows = listQuoteLines(quote, t).map(
    ({ code = '', label, priceEur }, index): TableCell[] => [
      { text: label, bold: index === 0, marginRight: 12 },
      { text: code, color: COLORS.secondary },
      { text: formatters.formatExactPrice(priceEur), bold: index === 0, alignment: 'right' },
    ],
  );
  return {
    layout: RULED_TABLE_LAYOUT,
    table: {
      headerRows: 1,
      dontBreakRows: true,
      widths: [CONTENT_WIDTH - CODE_WIDTH - AMOUNT_WIDTH, CODE_WIDTH, AMOUNT_WIDTH],
      body: [header, ...rows],
    },
  };
}

function createTotals(quote: Quote, { t, formatters }: Language): Content {
  const total = formatters.formatExactPrice(calculateQuoteTotals(quote).totalEur);
  const breakdown = formatQuoteBreakdown(quote, t, formatters).map(
    ({ label, amount }): Content => ({
      marginBottom: 6,
      columns: [
        { text: label, color: COLORS.secondary },
        { text: amount, alignment: 'right' },
      ],
    }),
  );
  const totalRow: TableCell[] = [
    { ...createCaption(t('quotes.total')), color: COLORS.onPrimary, fontSize: 9, marginTop: 14 },
    {
      text: total,
      color: COLORS.onPrimary,
      bold: true,
      fontSize: 16,
      alignment: 'right',
      margin: [0, 8],
    },
  ];
  return {
    unbreakable: true,
    margin: [CONTENT_WIDTH - 2 * TOTALS_COLUMN_WIDTH, 18, 0, 0],
    stack: [
      ...breakdown,
      {
        marginTop: 4,
        table: { widths: ['auto', '*'], body: [totalRow] },
        layout: {
          defaultBorder: false,
          fillColor: () => COLORS.primary,
          paddingLeft: () => TOTALS_PADDING,
          paddingRight: () => TOTALS_PADDING,
        },
      },
    ],
  };
}

export function createQuoteContent(
  quote: Quote,
  client: Pick<Contact, 'name' | 'company'>,
  { broker, workgroup }: Letterhead,
  language: Language,
): Content[] {
  const { t, formatters } = language;
  return [
    createTitle(t('quotes.pdfTitle'), getModelTitle(quote)),
    {
      margin: [0, 20, 0, 26],
      columnGap: 16,
      columns: [
        createAddressColumn(170, t('quotes.preparedFor'), [client.name, client.company]),
        createAddressColumn(170, t('quotes.yourContact'), [
          broker.name,
          broker.email,
          workgroup.phone,
        ]),
        createAddressColumn(127, t('quotes.date'), [
          formatters.formatDate(quote.issueDate),
          t('quotes.number', { number: getQuoteNumber(quote) }),
        ]),
      ],
    },
    createLineTable(quote, language),
    createTotals(quote, language),
  ];
}
