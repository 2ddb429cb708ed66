import { resolveColumn, type Board } from '../domain/board';
import type { Card, CardInput } from '../domain/card';
import { calculateInsertion, groupCardsByColumn } from '../domain/cardOrder';
import { createActivityWrite } from './activityWrites';
import type { Session } from './session/Session';
import { diffFields } from './sync/diffFields';
import type { Write } from './sync/mutation';

export interface CardPosition {
  columnId: string;
  /** Among the column's other cards. */
  index: number;
}

function getCardTarget(boardId: string, id: string) {
  return { collection: 'cards', parentPath: `boards/${boardId}`, id } as const;
}

function listColumnCards(session: Session, board: Board, columnId: string): Card[] {
  return (
    groupCardsByColumn(board, session.sync.store.getRecords('cards').values()).get(columnId) ?? []
  );
}

/** Adds the card at the top of the column, and returns its id. */
export async function createCard(
  session: Session,
  board: Board,
  columnId: string,
  input: CardInput,
): Promise<string> {
  const id = session.sync.createId();
  const { order } = calculateInsertion(listColumnCards(session, board, columnId), 0);
  await session.sync.enqueueMutation(input.title, [
    {
      kind: 'create',
      ...getCardTarget(board.id, id),
      fields: { ...input, boardId: board.id, columnId, order },
    },
  ]);
  return id;
}

/** `card` is the version that the user started editing. */
export function updateCard(session: Session, card: Card, input: Partial<CardInput>): Promise<void> {
  return session.sync.enqueueMutation(card.title, [
    { kind: 'update', ...getCardTarget(card.boardId, card.id), changes: diffFields(card, input) },
  ]);
}

export function deleteCard(session: Session, card: Card): Promise<void> {
  return session.sync.enqueueMutation(card.title, [
    { kind: 'delete', ...getCardTarget(card.boardId, card.id) },
  ]);
}

/** Moves the card and, when its column changes, logs `stage_change` in the same batch. */
export function moveCard(
  session: Session,
  board: Board,
  card: Card,
  { columnId, index }: CardPosition,
): Promise<void> {
  const otherCards = listColumnCards(session, board, columnId).filter(({ id }) => id !== card.id);
  const { order, renumberedCards } = calculateInsertion(otherCards, index);
  // Both fields are always written, so the last of two concurrent moves wins as a whole.
  const writes = [{ id: card.id, columnId, order }, ...renumberedCards].map(
    ({ id, ...fields }): Write => ({
      kind: 'update',
      ...getCardTarget(board.id, id),
      changes: diffFields({}, fields),
    }),
  );

  const fromColumn = resolveColumn(board, card.columnId);
  if (fromColumn.id !== columnId) {
    writes.push(
      createActivityWrite(session, {
        type: 'stage_change',
        text: card.title,
        cardId: card.id,
        contactId: card.contactId,
        boatId: card.boatId,
        fromColumnName: fromColumn.name,
        toColumnName: resolveColumn(board, columnId).name,
      }),
    );
  }
  return session.sync.enqueueMutation(card.title, writes);
}
