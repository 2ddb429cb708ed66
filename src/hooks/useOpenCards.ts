import { useMemo } from 'react';
import { isCardOpen, type Card } from '../domain/card';
import { useRecords, useRecordsById } from './useRecords';

/** The cards of every board that are neither won nor lost. */
export function useOpenCards(): Card[] {
  const cards = useRecords('cards');
  const boardsById = useRecordsById('boards');
  return useMemo(
    () => cards.filter(card => isCardOpen(card, boardsById.get(card.boardId))),
    [cards, boardsById],
  );
}
