import type { Board, BoardInput } from '../domain/board';
import type { Session } from './session/Session';
import { diffFields } from './sync/diffFields';

function toBoardFields({ name, columns }: BoardInput) {
  return { name, columns: columns.map((column, order) => ({ ...column, order })) };
}

export async function createBoard(session: Session, input: BoardInput): Promise<string> {
  const id = session.sync.createId();
  await session.sync.enqueueMutation(input.name, [
    {
      kind: 'create',
      collection: 'boards',
      id,
      fields: { ...toBoardFields(input), createdAt: Date.now() },
    },
  ]);
  return id;
}

/** `board` is the version that the user started editing. */
export function updateBoard(session: Session, board: Board, input: BoardInput): Promise<void> {
  return session.sync.enqueueMutation(board.name, [
    {
      kind: 'update',
      collection: 'boards',
      id: board.id,
      changes: diffFields(toBoardFields(board), toBoardFields(input)),
    },
  ]);
}

export function deleteBoard(session: Session, board: Board): Promise<void> {
  return session.sync.enqueueMutation(board.name, [
    { kind: 'delete', collection: 'boards', id: board.id },
  ]);
}
