import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import { portalSchema } from '../../../src/domain/channel';
import type { MediaBucket } from '../media/MediaBucket';
import { fetchDocuments } from '../shared/records';
import { getChannelReference } from './channelDocuments';
import { fetchFeedContent, renderPortalFeed } from './portalFeed';
import { generateToken } from '../shared/tokens';

const FEED_PATH_PATTERN = /^\/([0-9a-f]{48})\.xml$/;

interface FeedResponse {
  status: number;
  contentType: string;
  body: string;
}

export function generateFeedAddress(functionsUrl: string) {
  const feedToken = generateToken();
  return { feedToken, feedUrl: `${functionsUrl}/portalFeed/${feedToken}.xml`, lastFetchedAt: null };
}

function createFailure(status: number, body: string): FeedResponse {
  return { status, contentType: 'text/plain', body };
}

async function findPortalByPath(path: string) {
  const feedToken = FEED_PATH_PATTERN.exec(path)?.[1];
  if (!feedToken) return undefined;
  const [portal] = await fetchDocuments(
    portalSchema,
    getFirestore().collection('channels').where('feedToken', '==', feedToken),
  );
  return portal;
}

/** Builds the whole feed before responding, so a failure can never yield a partial one. */
export async function serveFeed(
  mediaBucket: MediaBucket,
  { method, path }: { method: string; path: string },
): Promise<FeedResponse> {
  if (method !== 'GET' && method !== 'HEAD')
    return createFailure(405, 'The method must be GET or HEAD.');
  const portal = await findPortalByPath(path);
  if (!portal) return createFailure(404, 'No feed has this URL.');
  const content = await fetchFeedContent(mediaBucket, portal);
  if (!content) return createFailure(403, 'The account is not active.');
  const xml = renderPortalFeed(portal.format, content.office, content.boats);
  if (xml === null)
    return createFailure(503, 'The company details lack a field that the format requires.');

  if (method === 'GET')
    await getChannelReference(portal.id).update({ lastFetchedAt: FieldValue.serverTimestamp() });
  return { status: 200, contentType: 'application/xml', body: xml };
}
