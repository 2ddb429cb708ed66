import { getFirestore, type Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { channelSchema, isPortal, type Portal } from '../../../src/domain/channel';
import { fetchDocument } from '../shared/records';

export function getChannelReference(channelId: string) {
  return getFirestore().doc(`channels/${channelId}`);
}

export function getCredentialReference(channelId: string) {
  return getFirestore().doc(`portalCredentials/${channelId}`);
}

/** Returns null for a missing channel and for the website. */
export async function findPortal(
  channelId: string,
  transaction?: Transaction,
): Promise<Portal | null> {
  const channel = await fetchDocument(channelSchema, getChannelReference(channelId), transaction);
  return channel && isPortal(channel) ? channel : null;
}

export async function requirePortal(
  workgroupId: string,
  channelId: string,
  transaction?: Transaction,
): Promise<Portal> {
  const portal = await findPortal(channelId, transaction);
  if (portal?.workgroupId !== workgroupId) {
    throw new HttpsError(
      'not-found',
      `channels/${channelId} is not a portal of workgroup ${workgroupId}`,
    );
  }
  return portal;
}
