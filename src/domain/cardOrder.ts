import { resolveColumn, type Board } from './board';
import type { Card } from './card';

type OrderedCard = Pick<Card, 'id' | 'order'>;

/** Below this gap between two neighbours, the following cards are renumbered. */
const MIN_GAP = 1e-6;
/** Renumbering spreads cards at least this far, so it is needed once in about ten drops at worst. */
const MIN_RENUMBERED_GAP = 1e-3;

export function compareCardOrder(a: OrderedCard, b: OrderedCard): number {
  return a.order - b.order || (a.id < b.id ? -1 : 1);
}

/** Returns the board's cards by column id, each list sorted. */
export function groupCardsByColumn(board: Board, cards: Iterable<Card>): Map<string, Card[]> {
  const cardsByColumnId = new Map<string, Card[]>(board.columns.map(column => [column.id, []]));
  for (const card of cards) {
    if (card.boardId === board.id)
      cardsByColumnId.get(resolveColumn(board, card.columnId).id)?.push(card);
  }
  cardsByColumnId.forEach(columnCards => columnCards.sort(compareCardOrder));
  return cardsByColumnId;
}

/**
 * Returns the `order` that inserts a card at `index` of `sortedCards`, and the new `order` of the
 * fewest following cards that must shift for it.
 */
export function calculateInsertion(
  sortedCards: readonly OrderedCard[],
  index: number,
): { order: number; renumberedCards: OrderedCard[] } {
  const previousCard = sortedCards[Math.min(index, sortedCards.length) - 1];
  if (!previousCard) return { order: (sortedCards[0]?.order ?? 1) - 1, renumberedCards: [] };

  for (let shiftCount = 0; ; shiftCount += 1) {
    const firstFixedCard = sortedCards[index + shiftCount];
    const gap = firstFixedCard ? (firstFixedCard.order - previousCard.order) / (shiftCount + 2) : 1;
    if (gap >= (shiftCount === 0 ? MIN_GAP : MIN_RENUMBERED_GAP)) {
      const order = previousCard.order + gap;
      const renumberedCards = sortedCards
        .slice(index, index + shiftCount)
        .map(({ id }, offset) => ({ id, order: order + gap * (offset + 1) }));
      return { order, renumberedCards };
    }
  }
}
