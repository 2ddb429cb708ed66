import { pressButtons, scrollToHeading } from '../interactions';
import type { Scenario } from '../Scenario';

const params = { showId: 'riviera-boat-days' };

export const scenarios: Scenario[] = [
  { name: 'shows', route: { name: 'ShowList' }, states: ['empty', 'loading', 'error', 'offline'] },
  { name: 'show', route: { name: 'ShowDetail', params }, states: ['empty', 'offline'] },
  {
    name: 'show-charts',
    route: { name: 'ShowDetail', params },
    prepare: (page, t) => scrollToHeading(page, t('shows.byBoat')),
  },
  {
    name: 'show-planned',
    route: { name: 'ShowDetail', params: { showId: 'salone-di-primavera' } },
  },
  { name: 'show-editor', route: { name: 'ShowEditor', params } },
  { name: 'show-desk', route: { name: 'ReceptionDesk', params }, states: ['offline'] },
  {
    name: 'show-desk-invalid',
    route: { name: 'ReceptionDesk', params },
    prepare: (page, t) => pressButtons(page, t('shows.saveVisitor')),
  },
  {
    name: 'show-desk-boats',
    route: { name: 'ReceptionDesk', params },
    prepare: (page, t) => pressButtons(page, t('shows.boatOfInterest')),
  },
  {
    name: 'show-desk-returning',
    route: { name: 'ReceptionDesk', params },
    prepare: page => page.getByRole('textbox').first().fill('Marco Ro'),
  },
];
