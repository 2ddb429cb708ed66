import { openTab, pressButtons, typeQuery } from '../interactions';
import type { Scenario } from '../Scenario';

const marketplaceRoute = { name: 'Marketplace' } as const;

export const scenarios: Scenario[] = [
  {
    name: 'berths',
    route: { name: 'BerthList' },
    states: ['empty', 'loading', 'error', 'offline'],
  },
  {
    name: 'berth',
    route: { name: 'BerthDetail', params: { berthId: 'berth-d-31' } },
    states: ['empty', 'offline'],
  },
  {
    name: 'berths-no-results',
    route: { name: 'BerthList' },
    prepare: page => typeQuery(page, 'submarine'),
  },
  { name: 'berth-editor', route: { name: 'BerthEditor', params: { berthId: 'berth-c-08' } } },
  { name: 'marketplace', route: marketplaceRoute, states: ['loading', 'error', 'offline'] },
  {
    name: 'marketplace-berths',
    route: marketplaceRoute,
    prepare: (page, t) => openTab(page, t('berths.title')),
  },
  {
    name: 'marketplace-no-results',
    route: marketplaceRoute,
    prepare: page => typeQuery(page, 'submarine'),
  },
  {
    name: 'marketplace-filter',
    route: marketplaceRoute,
    prepare: (page, t) => pressButtons(page, t('marketplace.filter')),
  },
  {
    name: 'marketplace-boat',
    route: { name: 'SharedBoat', params: { boatId: 'amel-50' } },
    states: ['error', 'offline'],
  },
  {
    name: 'marketplace-boat-withdrawn',
    route: { name: 'SharedBoat', params: { boatId: 'withdrawn' } },
  },
  { name: 'marketplace-berth', route: { name: 'SharedBerth', params: { berthId: 'berth-1436' } } },
  {
    name: 'marketplace-offered-boat',
    route: { name: 'BoatDetail', params: { boatId: 'jeanneau-leader-40' } },
  },
  {
    name: 'marketplace-sharing',
    route: { name: 'BoatDetail', params: { boatId: 'prestige-420' } },
    prepare: (page, t) => page.getByRole('switch', { name: t('marketplace.share') }).click(),
  },
];
