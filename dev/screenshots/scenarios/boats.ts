import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';
import type { TranslationKey } from '../../../src/i18n/createI18n';
import { setPreviewOnline } from '../../browser';
import { FUNCTIONS_URL, MEDIA_URL } from '../../config';
import { renderBoatIllustration } from '../../seed/renderBoatIllustration';
import type { Scenario } from '../Scenario';

type Interaction = NonNullable<Scenario['prepare']>;

const params = { boatId: 'prestige-420' };
const draftParams = { boatId: 'pardo-38' };
const detail = { name: 'BoatDetail', params } as const;
const editor = { name: 'BoatEditor', params } as const;
const newEditor = { name: 'BoatEditor', params: {} } as const;
const photos = { name: 'BoatPhotos', params: { boatId: 'azimut-50-fly' } } as const;

function chainInteractions(...interactions: Interaction[]): Interaction {
  return async (page, t) => {
    for (const runInteraction of interactions) await runInteraction(page, t);
  };
}

function pressControl(key: TranslationKey, role: 'button' | 'tab' = 'button'): Interaction {
  return (page, t) =>
    page
      .getByRole(role, { name: t(key) })
      .first()
      .click();
}

function typeQuery(query: string): Interaction {
  return page => page.getByRole('searchbox').last().fill(query);
}

function pressPhoto(number: number): Interaction {
  return (page, t) =>
    page.getByRole('button', { name: t('boats.photoPosition', { number, total: 4 }) }).click();
}

function scrollToHeading(key: TranslationKey): Interaction {
  return (page, t) =>
    page
      .getByRole('heading', { name: t(key) })
      .evaluate(heading => heading.scrollIntoView({ block: 'center' }));
}

async function addTwoPhotos(page: Page, t: TFunction): Promise<void> {
  await pressControl('boats.addPhotos')(page, t);
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressControl('common.chooseFromLibrary')(page, t),
  ]);
  const buffer = await renderBoatIllustration('motor', 0, 4);
  await fileChooser.setFiles(
    ['bow.jpg', 'stern.jpg'].map(name => ({ name, mimeType: 'image/jpeg', buffer })),
  );
}

const openMenu = pressControl('common.moreActions');
const openEncyclopaedia = pressControl('boats.fillFromEncyclopaedia');

export const scenarios: Scenario[] = [
  { name: 'boats', route: 'Boats', states: ['empty', 'loading', 'error', 'offline'] },
  { name: 'boats-no-results', route: 'Boats', prepare: typeQuery('submarine') },
  { name: 'boats-filter', route: 'Boats', prepare: pressControl('boats.filterAndSort') },
  { name: 'boat', route: detail, states: ['empty', 'offline'] },
  { name: 'boat-relations', route: detail, prepare: scrollToHeading('boats.openDeals') },
  { name: 'boat-specs', route: detail, prepare: scrollToHeading('boats.field.specs') },
  { name: 'boat-draft', route: { name: 'BoatDetail', params: draftParams } },
  { name: 'boat-menu', route: detail, prepare: openMenu },
  {
    name: 'boat-status',
    route: detail,
    prepare: chainInteractions(openMenu, pressControl('boats.changeStatus')),
  },
  {
    name: 'boat-delete',
    route: detail,
    prepare: chainInteractions(openMenu, pressControl('boats.deleteBoat')),
  },
  { name: 'boat-buyers', route: { name: 'BoatBuyers', params } },
  { name: 'boat-buyers-none', route: { name: 'BoatBuyers', params: draftParams } },
  { name: 'boat-editor', route: newEditor },
  { name: 'boat-editor-invalid', route: newEditor, prepare: pressControl('common.continue') },
  { name: 'boat-editor-specs', route: editor, prepare: pressControl('boats.step.specs', 'tab') },
  { name: 'boat-editor-sale', route: editor, prepare: pressControl('boats.step.sale', 'tab') },
  {
    name: 'boat-editor-country',
    route: editor,
    prepare: chainInteractions(
      pressControl('boats.step.sale', 'tab'),
      pressControl('boats.field.country'),
    ),
  },
  {
    name: 'boat-editor-details',
    route: editor,
    prepare: pressControl('boats.step.details', 'tab'),
  },
  { name: 'encyclopaedia', route: newEditor, prepare: openEncyclopaedia },
  {
    name: 'encyclopaedia-results',
    route: newEditor,
    states: ['offline'],
    prepare: chainInteractions(openEncyclopaedia, typeQuery('beneteau oceanis')),
  },
  {
    name: 'encyclopaedia-no-results',
    route: newEditor,
    prepare: chainInteractions(openEncyclopaedia, typeQuery('submarine')),
  },
  {
    name: 'encyclopaedia-failed',
    route: editor,
    prepare: chainInteractions(
      page => page.route(`${FUNCTIONS_URL}/**`, route => route.abort()),
      openEncyclopaedia,
    ),
  },
  {
    name: 'encyclopaedia-preview',
    route: editor,
    prepare: chainInteractions(openEncyclopaedia, pressControl('boats.source.sample')),
  },
  { name: 'boat-photos', route: photos },
  { name: 'boat-photos-none', route: { name: 'BoatPhotos', params: draftParams } },
  { name: 'boat-photos-source', route: photos, prepare: pressControl('boats.addPhotos') },
  { name: 'boat-photos-menu', route: photos, prepare: pressPhoto(2) },
  {
    name: 'boat-photos-viewer',
    route: photos,
    prepare: chainInteractions(pressPhoto(2), pressControl('boats.viewPhoto')),
  },
  {
    name: 'boat-photos-offline',
    route: photos,
    prepare: chainInteractions(page => setPreviewOnline(page, false), addTwoPhotos),
  },
  {
    name: 'boat-photos-uploading',
    route: photos,
    prepare: chainInteractions(
      page => page.route(`${MEDIA_URL}/**`, () => undefined),
      addTwoPhotos,
    ),
  },
  {
    name: 'boat-photos-failed',
    route: photos,
    prepare: chainInteractions(
      page => page.route(`${MEDIA_URL}/**`, route => route.abort()),
      addTwoPhotos,
    ),
  },
];
