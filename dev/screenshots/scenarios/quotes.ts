import type { Page } from 'playwright-core';
import { pressButtons, typeQuery } from '../interactions';
import type { Scenario } from '../Scenario';

const draft = { quoteId: 'k7m2qd' };
const priceList = { priceListId: 'levante-28-open' };
const expiredPriceList = { priceListId: 'tramontana-40-cruiser' };
const boatId = 'azimut-50-fly';

function waitForPdf(page: Page): Promise<void> {
  return page.getByAltText('PDF page 1').waitFor();
}

export const scenarios: Scenario[] = [
  {
    name: 'quote-list',
    route: { name: 'QuoteList' },
    states: ['empty', 'loading', 'error', 'offline'],
  },
  {
    name: 'quote-list-no-results',
    route: { name: 'QuoteList' },
    prepare: page => typeQuery(page, 'submarine'),
  },
  { name: 'quote', route: { name: 'QuoteDetail', params: draft }, states: ['empty', 'offline'] },
  { name: 'quote-of-colleague', route: { name: 'QuoteDetail', params: { quoteId: 'b9w3ne' } } },
  {
    name: 'quote-menu',
    route: { name: 'QuoteDetail', params: draft },
    prepare: (page, t) => pressButtons(page, t('common.moreActions')),
  },
  {
    name: 'quote-editor',
    route: { name: 'QuoteEditor', params: { contactId: 'marco-rossi', ...expiredPriceList } },
  },
  {
    name: 'quote-editor-new',
    route: { name: 'QuoteEditor', params: {} },
    states: ['empty', 'loading', 'error'],
  },
  {
    name: 'quote-editor-models',
    route: { name: 'QuoteEditor', params: priceList },
    prepare: (page, t) => pressButtons(page, t('quotes.shipyardAndModel')),
  },
  {
    name: 'quote-editor-optionals',
    route: { name: 'QuoteEditor', params: draft },
    prepare: (page, t) => pressButtons(page, t('common.continue')),
  },
  {
    name: 'quote-editor-terms',
    route: { name: 'QuoteEditor', params: draft },
    prepare: (page, t) => pressButtons(page, t('common.continue'), t('common.continue')),
  },
  { name: 'quote-pdf', route: { name: 'QuotePdf', params: draft }, prepare: waitForPdf },
  {
    name: 'quote-pdf-of-colleague',
    route: { name: 'QuotePdf', params: draft },
    account: 'member',
    prepare: waitForPdf,
  },
  {
    name: 'quote-pdf-chat',
    route: { name: 'QuotePdf', params: draft },
    prepare: (page, t) => pressButtons(page, t('quotes.sendInChat')),
  },
  {
    name: 'brochure-options',
    route: { name: 'BoatDetail', params: { boatId } },
    states: ['offline'],
    prepare: (page, t) => pressButtons(page, t('quotes.sendBrochure')),
  },
  {
    name: 'brochure-pdf',
    route: { name: 'BoatPdf', params: { boatId, documentType: 'brochure', lang: 'fr' } },
    states: ['loading', 'error', 'offline'],
  },
  {
    name: 'spec-sheet-pdf',
    route: {
      name: 'BoatPdf',
      params: { boatId: 'amel-50', documentType: 'specSheet', lang: 'en' },
    },
    // This workgroup has no logo.
    account: 'partner',
    prepare: waitForPdf,
  },
  {
    name: 'price-lists',
    route: { name: 'PriceLists' },
    states: ['empty', 'loading', 'error', 'offline'],
  },
  {
    name: 'price-list',
    route: { name: 'PriceListDetail', params: expiredPriceList },
    states: ['offline'],
  },
  { name: 'price-list-editor', route: { name: 'PriceListEditor', params: priceList } },
  {
    name: 'price-list-optional',
    route: { name: 'OptionalEditor', params: { ...priceList, code: 'TEC-01' } },
  },
];
