import { boardSchema, type Board, type BoardInput } from '../domain/board';
import { createRecord, deleteRecord, updateRecord } from './recordMutations';
import type { Session } from './session/Session';

function toBoardFields({ name, columns }: BoardInput) {
  return {
    name,
    columns: boardSchema.shape.columns.parse(
      columns.map((column, order) => ({ ...column, order })),
    ),
  };
}

export function createBoard(session: Session, input: BoardInput): Promise<string> {
  return createRecord(session, 'boards', input.name, {
    ...toBoardFields(input),
    createdAt: Date.now(),
  });
}

export function updateBoard(session: Session, board: Board, input: BoardInput): Promise<void> {
  return updateRecord(session, 'boards', board.name, board, toBoardFields(input));
}

export function deleteBoard(session: Session, board: Board): Promise<void> {
  return deleteRecord(session, 'boards', board.name, board.id);
}
