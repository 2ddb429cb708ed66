import { adminFirestore } from '../../dev/adminFirestore';
import type { SimulatedClient } from './SimulatedClient';

/**
 * Firestore delivers each trigger event at least once. The emulator drops a commit's events when a
 * listener's stream closes during that commit, and logs "call already cancelled". This raises the
 * event again for each deleted record that has no tombstone, and returns their count.
 */
export async function redeliverLostDeletions(client: SimulatedClient): Promise<number> {
  const { workgroupId } = client.user;
  const deletions = [...client.savedMutations.values()]
    .flatMap(mutation => mutation.writes)
    .filter(write => write.kind === 'delete');

  let lostEventCount = 0;
  for (const { parentPath = '', collection, id } of deletions) {
    const reference = adminFirestore.doc(`${parentPath}/${collection}/${id}`);
    const tombstoneReference = adminFirestore.doc(`tombstones/${workgroupId}_${collection}_${id}`);
    const documents = await adminFirestore.getAll(reference, tombstoneReference);
    if (documents.some(document => document.exists)) continue;
    await reference.set({ workgroupId });
    await reference.delete();
    lostEventCount += 1;
  }
  return lostEventCount;
}
