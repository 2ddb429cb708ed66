import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { Portal, UploadError } from '../../../src/domain/channel';
import { fetchDocument } from '../shared/records';
import { findPortal, getChannelReference, getCredentialReference } from './channelDocuments';
import { fetchFeedContent, renderPortalFeed, validateAdvert, type FeedContent } from './portalFeed';
import type { PublishingContext } from './PublishingContext';
import { runWithUploadLease } from './runWithUploadLease';
import { ignoreStaleWrite, storeSyncResult } from './storeSyncResult';

const uploadTargetSchema = z.object({ url: z.string(), credential: z.string() });

async function uploadContent(
  { portalClient }: PublishingContext,
  portal: Portal,
  { office, boats }: FeedContent,
): Promise<UploadError | null> {
  const xml = renderPortalFeed(portal.format, office, boats);
  const target = await fetchDocument(uploadTargetSchema, getCredentialReference(portal.id));
  const isFirstUpload = portal.lastUploadedAt === null && portal.uploadError === null;
  const isEmpty = boats.every(({ advert }) => validateAdvert(portal.format, office, advert).error);
  // An empty first feed would only delete the adverts that the portal has from another source.
  const isSkipped = isFirstUpload && isEmpty;

  async function sendFeed(): Promise<UploadError | null> {
    if (xml === null) return 'incompleteOffice';
    return target ? portalClient.uploadFeed({ ...target, xml }) : 'credentialRefused';
  }

  const uploadError = isSkipped ? null : await sendFeed();
  const deliveredWithdrawals = uploadError ? [] : portal.withdrawnBoatIds;
  await getChannelReference(portal.id)
    .update({
      uploadError,
      ...(!uploadError && !isSkipped && { lastUploadedAt: FieldValue.serverTimestamp() }),
      ...(deliveredWithdrawals.length > 0 && {
        withdrawnBoatIds: FieldValue.arrayRemove(...deliveredWithdrawals),
      }),
    })
    .catch(ignoreStaleWrite);
  return uploadError;
}

async function syncCurrentContent(context: PublishingContext, channelId: string): Promise<void> {
  const portal = await findPortal(channelId);
  const content = portal && (await fetchFeedContent(context.mediaBucket, portal));
  if (!portal || !content) return;
  const uploadError =
    portal.delivery === 'push' ? await uploadContent(context, portal, content) : null;

  await Promise.all(
    content.boats.map(boat => {
      const { error, missingFields } = validateAdvert(portal.format, content.office, boat.advert);
      // The portal already has the current version of a synced listing.
      const deliveryError = boat.listing.state === 'synced' ? null : uploadError;
      return storeSyncResult(boat, { error: error ?? deliveryError, missingFields });
    }),
  );
}

/** Updates the state of each of the portal's listings, after uploading the feed if it is pushed. */
export function syncPortal(
  context: PublishingContext,
  portal: Portal,
  runId: string,
): Promise<void> {
  const syncContent = () => syncCurrentContent(context, portal.id);
  return portal.delivery === 'push'
    ? runWithUploadLease(portal.id, runId, syncContent)
    : syncContent();
}
