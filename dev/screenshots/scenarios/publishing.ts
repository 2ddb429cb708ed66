import { FUNCTIONS_URL } from '../../config';
import type { Scenario } from '../Scenario';

const pulledPortal = { name: 'PortalDetail', params: { channelId: 'boat24' } } as const;
const pushedPortalParams = { channelId: 'vetrina-ligure' };

export const scenarios: Scenario[] = [
  {
    name: 'publishing',
    route: { name: 'Publishing', params: { boatId: 'azimut-50-fly' } },
    states: ['offline'],
  },
  {
    name: 'publishing-no-photo',
    route: { name: 'Publishing', params: { boatId: 'pardo-38' } },
    prepare: page => page.getByRole('switch').first().click(),
  },
  {
    name: 'publishing-withdraw',
    route: { name: 'Publishing', params: { boatId: 'ferretti-550' } },
    prepare: page => page.getByRole('switch').first().click(),
  },
  {
    name: 'portals',
    route: { name: 'PortalList' },
    states: ['empty', 'loading', 'error', 'offline'],
  },
  { name: 'portal-pull', route: pulledPortal, states: ['offline'] },
  {
    name: 'portal-disconnect',
    route: pulledPortal,
    prepare: (page, t) => page.getByRole('button', { name: t('publishing.disconnect') }).click(),
  },
  { name: 'portal-push', route: { name: 'PortalDetail', params: pushedPortalParams } },
  { name: 'portal-editor', route: { name: 'PortalEditor', params: pushedPortalParams } },
  {
    name: 'portal-new',
    route: { name: 'NewPortal' },
    prepare: (page, t) => page.getByText(t('publishing.delivery.push'), { exact: true }).click(),
  },
  { name: 'api-keys', route: { name: 'ApiKeyList' }, states: ['empty'] },
  { name: 'api-key-new', route: { name: 'NewApiKey' } },
  {
    name: 'api-key-created',
    route: { name: 'NewApiKey' },
    // Another workgroup, so that the generated keys do not show in the brokerage's list.
    account: 'partner',
    async prepare(page, t) {
      await page.getByLabel(t('publishing.keyName')).fill('azur.example');
      await page.getByRole('button', { name: t('publishing.generateKey') }).click();
      await page.getByText(FUNCTIONS_URL).waitFor();
    },
  },
];
