import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { addUpdatedAt } from '../shared/records';
import { handleDeletion } from './createDeletionTrigger';

/** Rules cannot require an empty board, and a colleague can add a card meanwhile, so this restores it. */
export async function handleBoardDeletion(board: DocumentSnapshot): Promise<void> {
  const cards = await board.ref.collection('cards').limit(1).get();
  if (cards.empty) return handleDeletion(board);
  await board.ref.firestore.runTransaction(async transaction => {
    if (!(await transaction.get(board.ref)).exists)
      transaction.set(board.ref, addUpdatedAt({ ...board.data() }));
  });
}
