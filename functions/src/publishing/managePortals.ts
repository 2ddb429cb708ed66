import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import {
  createPortalInputSchema,
  type Portal,
  type PortalInput,
} from '../../../src/domain/channel';
import { deleteMatching } from '../shared/updateInBatches';
import { getChannelReference, getCredentialReference } from './channelDocuments';
import { queryChannelListings } from './listedBoats';
import type { PublishingContext } from './PublishingContext';
import { generateFeedAddress } from './serveFeed';
import { syncPortal } from './syncPortal';

/** Returns the new channel's id. */
export async function connectPortal(
  context: PublishingContext,
  workgroupId: string,
  { uploadUrl, credential, ...fields }: PortalInput,
  channelId = getFirestore().collection('channels').doc().id,
): Promise<string> {
  const isPushed = fields.delivery === 'push';
  const batch = getFirestore().batch();
  batch.create(getChannelReference(channelId), {
    ...fields,
    ...(isPushed ? { uploadUrl } : generateFeedAddress(context.getFunctionsUrl())),
    workgroupId,
  });
  if (isPushed)
    batch.create(getCredentialReference(channelId), { workgroupId, url: uploadUrl, credential });
  await batch.commit();
  return channelId;
}

export function retryPortal(context: PublishingContext, portal: Portal): Promise<void> {
  return syncPortal(context, portal, randomUUID());
}

export async function updatePortal(
  context: PublishingContext,
  portal: Portal,
  { name, uploadUrl, credential }: Omit<PortalInput, 'format' | 'delivery'>,
): Promise<void> {
  const { error } = createPortalInputSchema(portal.uploadUrl).safeParse({
    ...portal,
    name,
    uploadUrl,
    credential,
  });
  if (error) throw new HttpsError('invalid-argument', z.prettifyError(error));
  if (portal.delivery === 'pull' || credential === '') {
    await getChannelReference(portal.id).update({ name });
    return;
  }
  await getFirestore()
    .batch()
    .update(getChannelReference(portal.id), { name, uploadUrl })
    .update(getCredentialReference(portal.id), { url: uploadUrl, credential })
    .commit();
  await retryPortal(context, portal);
}

export async function replaceFeedUrl(context: PublishingContext, portal: Portal): Promise<void> {
  if (portal.delivery !== 'pull')
    throw new HttpsError(
      'failed-precondition',
      `delivery must be pull, received ${portal.delivery}`,
    );
  await getChannelReference(portal.id).update(generateFeedAddress(context.getFunctionsUrl()));
}

export async function disconnectPortal(portal: Portal): Promise<void> {
  // The channel is deleted first, so that deleting its listings uploads nothing.
  await getFirestore()
    .batch()
    .delete(getChannelReference(portal.id))
    .delete(getCredentialReference(portal.id))
    .commit();
  await deleteMatching(queryChannelListings(portal.id));
}
