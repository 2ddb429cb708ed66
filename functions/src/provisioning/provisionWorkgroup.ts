import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import { createDefaultBoard } from '../../../src/domain/defaultBoard';
import type { Locale } from '../../../src/domain/locale';
import type { Workgroup } from '../../../src/domain/workgroup';
import { addUpdatedAt } from '../shared/records';

export type WorkgroupFields = Pick<Workgroup, 'name' | 'country'> &
  Partial<Pick<Workgroup, 'id' | 'address' | 'postcode' | 'town' | 'phone' | 'email'>> & {
    /** The first one names the default board's columns. */
    languages: [Locale, ...Locale[]];
  };

/** Creates a workgroup with its default board. */
export async function provisionWorkgroup({
  id,
  ...fields
}: WorkgroupFields): Promise<{ workgroupId: string; boardId: string }> {
  const firestore = getFirestore();
  const workgroupId = id ?? firestore.collection('workgroups').doc().id;
  const boardId = `${workgroupId}-sales`;
  await firestore
    .batch()
    .create(
      firestore.doc(`workgroups/${workgroupId}`),
      addUpdatedAt({ ...fields, workgroupId, active: true }),
    )
    .create(
      firestore.doc(`boards/${boardId}`),
      addUpdatedAt({
        ...createDefaultBoard(fields.languages[0]),
        workgroupId,
        createdAt: FieldValue.serverTimestamp(),
      }),
    )
    .commit();
  return { workgroupId, boardId };
}
