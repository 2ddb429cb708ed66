import { SEED_BOARD_ID } from '../../seed/seedDeals';
import { startLongPress } from '../../touch';
import { pressButtons } from '../interactions';
import type { Scenario } from '../Scenario';
import { simulateBackendFault } from '../simulateBackendFault';
import { simulateWriteFault } from '../simulateWriteFault';

const cardId = 'sea-trial-and-survey';

export const scenarios: Scenario[] = [
  { name: 'board', route: 'Deals', states: ['empty', 'loading', 'error', 'offline'] },
  {
    name: 'board-drag',
    route: 'Deals',
    async prepare(page) {
      const touch = await startLongPress(
        page,
        page.getByRole('button', { name: 'First boat for the family', exact: true }),
      );
      await touch.moveTo({ x: 240, y: 470 });
    },
  },
  {
    name: 'board-picker',
    route: 'Deals',
    prepare: (page, t) => pressButtons(page, t('deals.boards')),
  },
  {
    name: 'board-failed',
    route: 'Deals',
    async prepare(page, t) {
      await simulateWriteFault(page, 'cards', 'failed');
      await pressButtons(page, t('deals.moveCard', { title: 'Video tour' }), /^Enquiry$/);
      await page.getByText(t('common.notSynced')).waitFor();
      await pressButtons(page, /^Enquiry \d/);
    },
  },
  {
    name: 'board-list',
    route: { name: 'BoardList' },
    states: ['empty', 'loading', 'error', 'offline'],
  },
  {
    name: 'board-editor',
    route: { name: 'BoardEditor', params: { boardId: SEED_BOARD_ID } },
    states: ['loading', 'error'],
  },
  {
    name: 'card',
    route: { name: 'CardDetail', params: { cardId } },
    states: ['empty', 'loading', 'error', 'offline'],
  },
  { name: 'card-as-member', route: { name: 'CardDetail', params: { cardId } }, account: 'member' },
  {
    name: 'card-reassign',
    route: { name: 'CardDetail', params: { cardId: 'catamaran-for-charter' } },
    prepare: (page, t) => pressButtons(page, t('settings.reassign')),
  },
  {
    name: 'card-won',
    route: { name: 'CardDetail', params: { cardId } },
    async prepare(page, t) {
      await simulateBackendFault(page, 'loading');
      await pressButtons(page, t('deals.moveTo'), /^Won$/);
    },
  },
  {
    name: 'card-move',
    route: { name: 'CardDetail', params: { cardId } },
    prepare: (page, t) => pressButtons(page, t('deals.moveTo')),
  },
  {
    name: 'card-delete',
    route: { name: 'CardDetail', params: { cardId } },
    prepare: (page, t) => pressButtons(page, t('deals.deleteDeal')),
  },
  {
    name: 'card-editor',
    route: { name: 'CardEditor', params: { cardId } },
    states: ['loading', 'error'],
  },
  {
    name: 'boat-picker',
    route: { name: 'CardEditor', params: {} },
    states: ['empty'],
    prepare: (page, t) => pressButtons(page, t('deals.boat')),
  },
  {
    name: 'card-editor-deadline',
    route: { name: 'CardEditor', params: { cardId } },
    prepare: (page, t) =>
      page
        .getByRole('button', { name: t('deals.deadline') })
        .first()
        .click(),
  },
];
