import { useTranslation } from 'react-i18next';
import { sumCardValues } from '../../domain/card';
import { useFormat } from '../../hooks/useFormat';
import { useOpenCards } from '../../hooks/useOpenCards';
import { joinDetails } from '../../i18n/joinDetails';

/** Returns a function that describes a board: `14 open deals · €4,200,000`. */
export function useBoardSummary(): (boardId: string) => string {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const openCards = useOpenCards();
  return boardId => {
    const cards = openCards.filter(card => card.boardId === boardId);
    const totalEur = sumCardValues(cards);
    return joinDetails(
      t('deals.openDealCount', { count: cards.length }),
      totalEur > 0 && formatPrice(totalEur),
    );
  };
}
