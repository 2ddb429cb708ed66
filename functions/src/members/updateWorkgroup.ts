import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import type { z } from 'zod';
import { isMediaUrl } from '../../../src/domain/media';
import type { User } from '../../../src/domain/user';
import type { updateWorkgroupContract } from '../../../src/domain/workgroup';
import { addUpdatedAt } from '../shared/records';

export async function updateWorkgroup(
  mediaBaseUrl: string,
  { workgroupId }: User,
  fields: z.output<typeof updateWorkgroupContract.request>,
): Promise<null> {
  if (fields.logoUrl && !isMediaUrl(fields.logoUrl, mediaBaseUrl, workgroupId, 'logo')) {
    throw new HttpsError(
      'invalid-argument',
      `logoUrl is not in the logo directory of workgroup ${workgroupId}`,
    );
  }
  await getFirestore().doc(`workgroups/${workgroupId}`).update(addUpdatedAt(fields));
  return null;
}
