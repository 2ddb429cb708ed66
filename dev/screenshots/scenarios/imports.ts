import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';
import type { RecordType } from '../../../src/domain/importFields';
import { FUNCTIONS_URL } from '../../config';
import { pickFiles, pressButtons } from '../interactions';
import type { Scenario } from '../Scenario';

const CONTACT_HEADER = 'First name;Last name;Company;Mobile;Email;Birthday;Notes';
const NAMELESS_ROWS = ';;Porto Lotti;0187 555 321;;;\n;;Nautica Riviera;;info@example.com;;';
const CONTACTS = `${CONTACT_HEADER}
Henrik;Dahl;Dahl Shipping;4,79123E+11;henrik.dahl@example.com;3.10.1972;Wants a flybridge by May
${NAMELESS_ROWS}
Odile;Marchand;;+33 6 55 50 12 34;odile@example.com;;
Odile;Marchand;;;ODILE@example.com;;`;
const BOATS = `Builder,Model,Year,Length (ft),Fuel,Asking price,Commission
Grand Banks,42 Classic,2004,42,Diesel,"$289,000",8%
Nimbus,305 Coupé,2019,33,Diesel,POA,6%`;
const PRICE_LISTS = `Shipyard,Model,Base price,Valid from,Valid until,Code,Option,Option price
Ponente,34 Sport,248000,2027-01-01,2027-12-31,,,
,,,,,BT1,Bow thruster,5200
,,,,,TK2,Teak cockpit,7400
,,,,,GN3,Generator,ask`;

function createRoute(recordType: RecordType) {
  return { name: 'Import', params: { recordType } } as const;
}

function chooseFile(page: Page, t: TFunction, content: string) {
  const file = { name: 'office-2026.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  return pickFiles(page, t('imports.chooseFile'), file);
}

async function openMapping(page: Page, t: TFunction, content: string) {
  await chooseFile(page, t, content);
  await page.getByText(t('imports.columns')).waitFor();
}

async function openPreview(page: Page, t: TFunction, content: string) {
  await openMapping(page, t, content);
  await page.getByRole('button', { name: t('common.continue'), exact: true }).click();
  await page.getByText(t('imports.previewTitle')).waitFor();
}

const route = createRoute('contacts');

export const scenarios: Scenario[] = [
  { name: 'import-file', route: createRoute('priceLists'), states: ['offline'] },
  {
    name: 'import-refusal',
    route,
    async prepare(page, t) {
      await chooseFile(page, t, 'PK\u0003\u0004');
      await page.getByText(t('imports.refusal.workbook')).waitFor();
    },
  },
  { name: 'import-mapping', route, prepare: (page, t) => openMapping(page, t, CONTACTS) },
  {
    name: 'import-rate',
    route: createRoute('boats'),
    prepare: (page, t) => openMapping(page, t, BOATS),
  },
  {
    name: 'import-no-header',
    route,
    account: 'member',
    prepare: (page, t) => openMapping(page, t, 'Henrik Dahl,henrik.dahl@example.com'),
  },
  {
    name: 'import-field',
    route,
    async prepare(page, t) {
      await openMapping(page, t, CONTACTS);
      await pressButtons(page, /^First name/);
    },
  },
  {
    name: 'import-encoding',
    route,
    async prepare(page, t) {
      await openMapping(page, t, CONTACTS);
      await pressButtons(page, t('imports.encoding'));
    },
  },
  { name: 'import-preview', route, prepare: (page, t) => openPreview(page, t, CONTACTS) },
  {
    name: 'import-boats',
    route: createRoute('boats'),
    prepare: (page, t) => openPreview(page, t, BOATS),
  },
  {
    name: 'import-price-lists',
    route: createRoute('priceLists'),
    prepare: (page, t) => openPreview(page, t, PRICE_LISTS),
  },
  ...(['running', 'interrupted'] as const).map((step): Scenario => ({
    name: `import-${step}`,
    route,
    async prepare(page, t) {
      await openPreview(page, t, CONTACTS);
      await page.route(`${FUNCTIONS_URL}/**`, request => step === 'interrupted' && request.abort());
      await pressButtons(page, t('imports.start'));
      await page.getByText(t(`imports.${step}Title`)).waitFor();
    },
  })),
  {
    name: 'import-report',
    route,
    // These rows create nothing, so the seed data stays as it is.
    async prepare(page, t) {
      await openPreview(page, t, [CONTACT_HEADER, NAMELESS_ROWS, CONTACT_HEADER].join('\n'));
      await pressButtons(page, t('imports.showReport'));
      await page.getByText(t('imports.finishedTitle')).waitFor();
    },
  },
  {
    name: 'export',
    route: { name: 'Export' },
    states: ['empty', 'offline'],
    prepare: page => page.getByText(/^\d+$/).filter({ visible: true }).nth(1).waitFor(),
  },
  { name: 'export-member', route: { name: 'Export' }, account: 'member' },
];
