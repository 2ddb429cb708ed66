import type { Request } from 'firebase-functions/https';
import type { MediaBucket } from '../media/MediaBucket';
import type { PushSender } from '../push/PushSender';
import { findRecord } from '../shared/records';
import { ApiError } from './ApiError';
import { findKeyOwner, type KeyOwner } from './apiKeys';
import { createPublicBoat } from './createPublicBoat';
import { enforceRateLimit, getClientAddress } from './enforceRateLimit';
import { listPublishedBoats, requirePublishedBoat } from './publishedBoats';
import { recordEnquiry } from './recordEnquiry';
import { recordVisit } from './recordVisit';
import {
  boatQuerySchema,
  enquirySchema,
  languageQuerySchema,
  parseRequest,
  visitSchema,
} from './requestSchemas';

const MAX_BODY_SIZE_BYTES = 32 * 1024;

/** The same for a new, a known and a repeated sender, so a caller learns nothing about contacts. */
const ACCEPTED_RESPONSE = { status: 202, body: { status: 'accepted' } };

async function authenticateRequest(request: Request): Promise<KeyOwner> {
  const key = /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
  const owner = key ? await findKeyOwner(key) : null;
  if (!owner) throw new ApiError(401, 'Authorization must be "Bearer <key>" with a valid API key');
  const workgroup = await findRecord('workgroups', owner.workgroupId, owner.workgroupId);
  if (!workgroup?.active) throw new ApiError(403, 'The account is not active');
  return owner;
}

/** Returns the response to a valid request, and throws an ApiError for any other. */
export async function handleApiRequest(
  { mediaBucket, pushSender }: { mediaBucket: MediaBucket; pushSender: PushSender },
  request: Request,
): Promise<{ status: number; body: object }> {
  // `rawBody` is undefined when the request has no body.
  if (request.rawBody?.length > MAX_BODY_SIZE_BYTES)
    throw new ApiError(413, `The body must be at most ${MAX_BODY_SIZE_BYTES} bytes`);
  const { workgroupId, apiKeyId } = await authenticateRequest(request);
  const client = `${apiKeyId} ${getClientAddress(request)}`;
  const route = `${request.method} ${request.path.replace(/\/$/, '')}`;
  const requireBoat = (boatId: string) => requirePublishedBoat(mediaBucket, workgroupId, boatId);

  if (route === 'GET /v1/boats') {
    const query = parseRequest(boatQuerySchema, { ...request.query });
    await enforceRateLimit('readsPerClient', client);
    return { status: 200, body: await listPublishedBoats(mediaBucket, workgroupId, query) };
  }

  const boatId = /^GET \/v1\/boats\/([\w-]{1,200})$/.exec(route)?.[1];
  if (boatId) {
    const { lang } = parseRequest(languageQuerySchema, { ...request.query });
    await enforceRateLimit('readsPerClient', client);
    return { status: 200, body: createPublicBoat((await requireBoat(boatId)).advert, lang) };
  }

  if (route === 'POST /v1/visits') {
    const visit = parseRequest(visitSchema, request.body);
    await enforceRateLimit('visitsPerClient', client);
    await recordVisit((await requireBoat(visit.boatId)).listing, visit);
    return ACCEPTED_RESPONSE;
  }

  if (route === 'POST /v1/enquiries') {
    const enquiry = parseRequest(enquirySchema, request.body);
    await enforceRateLimit('enquiriesPerClient', client);
    await enforceRateLimit('enquiriesPerKey', apiKeyId);
    const boat = enquiry.boatId ? await requireBoat(enquiry.boatId) : null;
    await recordEnquiry(pushSender, workgroupId, enquiry, boat);
    return ACCEPTED_RESPONSE;
  }

  throw new ApiError(404, 'No endpoint has this method and path');
}
