import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';
import { resolveColumn, type Board } from '../../domain/board';
import { getBoatTitle } from '../../domain/boat';
import type { Card } from '../../domain/card';
import { useRecordsById } from '../../hooks/useRecords';
import { updateBoat } from '../../services/boats';
import { moveCard, type CardPosition } from '../../services/cards';

/** Returns an action that moves a card. On entering a won column, it offers to mark the boat sold. */
export function useMoveCard(board: Board): (card: Card, position: CardPosition) => Promise<void> {
  const { t } = useTranslation();
  const session = useSession();
  const requestConfirmation = useConfirmation();
  const ownBoatsById = useRecordsById('boats');

  return async (card, position) => {
    await moveCard(session, board, card, position);

    const isNewlyWon =
      card.columnId !== position.columnId &&
      resolveColumn(board, position.columnId).terminal === 'won';
    const boat = card.boatId ? ownBoatsById.get(card.boatId) : undefined;
    if (!isNewlyWon || !boat || boat.status === 'sold') return;
    const isConfirmed = await requestConfirmation({
      title: t('deals.markSoldTitle', { boat: getBoatTitle(boat) }),
      message: t('deals.markSoldMessage'),
      confirmLabel: t('deals.markSold'),
      cancelLabel: t('deals.notNow'),
    });
    if (isConfirmed) await updateBoat(session, boat, { status: 'sold' });
  };
}
