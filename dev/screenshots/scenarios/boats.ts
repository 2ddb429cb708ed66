import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';
import { setPreviewOnline } from '../../browser';
import { FUNCTIONS_URL, MEDIA_URL } from '../../config';
import { renderBoatIllustration } from '../../seed/renderBoatIllustration';
import { openTab, pickFiles, pressButtons, scrollToHeading, typeQuery } from '../interactions';
import type { Scenario } from '../Scenario';

const params = { boatId: 'prestige-420' };
const draftParams = { boatId: 'pardo-38' };
const detail = { name: 'BoatDetail', params } as const;
const editor = { name: 'BoatEditor', params } as const;
const newEditor = { name: 'BoatEditor', params: {} } as const;
const photos = { name: 'BoatPhotos', params: { boatId: 'azimut-50-fly' } } as const;

function pressSecondPhoto(page: Page, t: TFunction): Promise<void> {
  return pressButtons(page, t('boats.photoPosition', { number: 2, total: 4 }));
}

async function addTwoPhotos(page: Page, t: TFunction): Promise<void> {
  const buffer = await renderBoatIllustration('motor', 0, 4);
  const files = ['bow.jpg', 'stern.jpg'].map(name => ({ name, mimeType: 'image/jpeg', buffer }));
  await pressButtons(page, t('boats.addPhotos'));
  await pickFiles(page, t('common.chooseFromLibrary'), files);
}

async function searchEncyclopaedia(page: Page, t: TFunction, query: string): Promise<void> {
  await pressButtons(page, t('boats.fillFromEncyclopaedia'));
  await typeQuery(page, query);
}

export const scenarios: Scenario[] = [
  { name: 'boats', route: 'Boats', states: ['empty', 'loading', 'error', 'offline'] },
  { name: 'boats-no-results', route: 'Boats', prepare: page => typeQuery(page, 'submarine') },
  {
    name: 'boats-filter',
    route: 'Boats',
    prepare: (page, t) => pressButtons(page, t('boats.filterAndSort')),
  },
  { name: 'boat', route: detail, states: ['empty', 'loading', 'error', 'offline'] },
  {
    name: 'boat-relations',
    route: detail,
    prepare: (page, t) => scrollToHeading(page, t('contacts.openDeals')),
  },
  {
    name: 'boat-specs',
    route: detail,
    prepare: (page, t) => scrollToHeading(page, t('boats.field.specs')),
  },
  { name: 'boat-draft', route: { name: 'BoatDetail', params: draftParams } },
  {
    name: 'boat-menu',
    route: detail,
    prepare: (page, t) => pressButtons(page, t('common.moreActions')),
  },
  {
    name: 'boat-status',
    route: detail,
    prepare: (page, t) => pressButtons(page, t('common.moreActions'), t('boats.changeStatus')),
  },
  {
    name: 'boat-delete',
    route: detail,
    prepare: (page, t) => pressButtons(page, t('common.moreActions'), t('boats.deleteBoat')),
  },
  { name: 'boat-buyers', route: { name: 'BoatBuyers', params } },
  { name: 'boat-buyers-none', route: { name: 'BoatBuyers', params: draftParams } },
  { name: 'boat-editor', route: newEditor },
  {
    name: 'boat-editor-invalid',
    route: newEditor,
    prepare: (page, t) => pressButtons(page, t('common.continue')),
  },
  ...(['specs', 'sale', 'details'] as const).map((step): Scenario => ({
    name: `boat-editor-${step}`,
    route: editor,
    prepare: (page, t) => openTab(page, t(`boats.step.${step}`)),
  })),
  {
    name: 'boat-editor-country',
    route: editor,
    async prepare(page, t) {
      await openTab(page, t('boats.step.sale'));
      await pressButtons(page, `${t('boats.field.country')},`);
    },
  },
  {
    name: 'encyclopaedia',
    route: newEditor,
    prepare: (page, t) => pressButtons(page, t('boats.fillFromEncyclopaedia')),
  },
  {
    name: 'encyclopaedia-results',
    route: newEditor,
    states: ['loading', 'offline'],
    prepare: (page, t) => searchEncyclopaedia(page, t, 'beneteau oceanis'),
  },
  {
    name: 'encyclopaedia-no-results',
    route: newEditor,
    prepare: (page, t) => searchEncyclopaedia(page, t, 'submarine'),
  },
  {
    name: 'encyclopaedia-failed',
    route: editor,
    async prepare(page, t) {
      await page.route(`${FUNCTIONS_URL}/**`, route => route.abort());
      await pressButtons(page, t('boats.fillFromEncyclopaedia'));
    },
  },
  {
    name: 'encyclopaedia-preview',
    route: editor,
    prepare: (page, t) =>
      pressButtons(page, t('boats.fillFromEncyclopaedia'), t('boats.source.sample')),
  },
  { name: 'boat-photos', route: photos },
  { name: 'boat-photos-none', route: { name: 'BoatPhotos', params: draftParams } },
  {
    name: 'boat-photos-source',
    route: photos,
    prepare: (page, t) => pressButtons(page, t('boats.addPhotos')),
  },
  { name: 'boat-photos-menu', route: photos, prepare: pressSecondPhoto },
  {
    name: 'boat-photos-viewer',
    route: photos,
    async prepare(page, t) {
      await pressSecondPhoto(page, t);
      await pressButtons(page, t('boats.viewPhoto'));
    },
  },
  {
    name: 'boat-photos-offline',
    route: photos,
    async prepare(page, t) {
      await setPreviewOnline(page, false);
      await addTwoPhotos(page, t);
    },
  },
  {
    name: 'boat-photos-uploading',
    route: photos,
    async prepare(page, t) {
      await page.route(`${MEDIA_URL}/**`, () => undefined);
      await addTwoPhotos(page, t);
      await page.getByText(t('boats.uploading')).waitFor();
    },
  },
  {
    name: 'boat-photos-failed',
    route: photos,
    async prepare(page, t) {
      await page.route(`${MEDIA_URL}/**`, route => route.abort());
      await addTwoPhotos(page, t);
      await page.getByText(t('boats.uploadFailed')).waitFor();
    },
  },
];
