import { SEED_BOARD_ID } from '../../seed/seedDeals';
import { startLongPress } from '../../touch';
import type { Scenario } from '../Scenario';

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
    prepare: (page, t) => page.getByRole('button', { name: t('deals.boards') }).click(),
  },
  { name: 'board-list', route: { name: 'BoardList' } },
  { name: 'board-editor', route: { name: 'BoardEditor', params: { boardId: SEED_BOARD_ID } } },
  { name: 'card', route: { name: 'CardDetail', params: { cardId } }, states: ['empty', 'offline'] },
  {
    name: 'card-move',
    route: { name: 'CardDetail', params: { cardId } },
    prepare: (page, t) => page.getByRole('button', { name: t('deals.moveTo') }).click(),
  },
  {
    name: 'card-delete',
    route: { name: 'CardDetail', params: { cardId } },
    prepare: (page, t) => page.getByRole('button', { name: t('deals.deleteDeal') }).click(),
  },
  { name: 'card-editor', route: { name: 'CardEditor', params: { cardId } } },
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
