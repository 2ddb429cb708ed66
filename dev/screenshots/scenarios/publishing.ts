import { FUNCTIONS_URL } from '../../config';
import { ACCOUNTS } from '../../seed/accounts';
import { writeRecords } from '../../writeRecords';
import { pressButtons } from '../interactions';
import type { Scenario } from '../Scenario';
import { simulateBackendFault } from '../simulateBackendFault';

const pulledPortal = { name: 'PortalDetail', params: { channelId: 'boat24' } } as const;
const pushedPortalParams = { channelId: 'vetrina-ligure' };

/** A withdrawal stays queued until the portal's next upload, unlike a new listing. */
function queueWithdrawal(): Promise<void> {
  return writeRecords('channels', [
    {
      id: 'vitrine-azur',
      workgroupId: ACCOUNTS.partner.workgroupId,
      name: 'Vitrine Azur',
      format: 'openMarine',
      delivery: 'push',
      withdrawnBoatIds: ['amel-50'],
    },
  ]);
}

export const scenarios: Scenario[] = [
  {
    name: 'publishing',
    route: { name: 'Publishing', params: { boatId: 'azimut-50-fly' } },
    states: ['offline'],
  },
  {
    name: 'publishing-missing-fields',
    route: { name: 'Publishing', params: { boatId: 'cranchi-m44-ht' } },
    account: 'member',
  },
  {
    name: 'publishing-queued',
    route: { name: 'Publishing', params: { boatId: 'amel-50' } },
    account: 'partner',
    async prepare(page, t) {
      await queueWithdrawal();
      await page.getByText(t('publishing.state.queued')).waitFor();
    },
  },
  {
    name: 'publishing-failed',
    route: 'Boats',
    async prepare(page, t) {
      // An offered boat shows only after the first sync, which the fault would interrupt.
      await page.getByText(t('marketplace.network')).waitFor();
      await simulateBackendFault(page, 'error');
      await pressButtons(page, 'Azimut 50 Fly', t('publishing.title'));
    },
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
  { name: 'portal-pull', route: pulledPortal, states: ['empty', 'loading', 'error', 'offline'] },
  {
    name: 'portal-disconnect',
    route: pulledPortal,
    prepare: (page, t) => pressButtons(page, t('publishing.disconnect')),
  },
  {
    name: 'portal-push',
    route: { name: 'PortalDetail', params: pushedPortalParams },
    states: ['offline'],
  },
  { name: 'portal-editor', route: { name: 'PortalEditor', params: pushedPortalParams } },
  {
    name: 'portal-new',
    route: { name: 'NewPortal' },
    prepare: (page, t) => page.getByText(t('publishing.delivery.push'), { exact: true }).click(),
  },
  {
    name: 'api-keys',
    route: { name: 'ApiKeyList' },
    states: ['empty', 'loading', 'error', 'offline'],
  },
  { name: 'api-key-new', route: { name: 'NewApiKey' }, states: ['offline'] },
  {
    name: 'api-key-created',
    route: { name: 'NewApiKey' },
    // Another workgroup, so that the generated keys do not show in the brokerage's list.
    account: 'partner',
    async prepare(page, t) {
      await page.getByLabel(t('publishing.keyName')).fill('azur.example');
      await pressButtons(page, t('publishing.generateKey'));
      await page.getByText(FUNCTIONS_URL).waitFor();
    },
  },
];
