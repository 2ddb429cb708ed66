import { adminFirestore } from '../../dev/adminFirestore';
import { FUNCTIONS_URL, MEDIA_URL } from '../../dev/config';
import { FAKE_PORTAL_CREDENTIAL, FAKE_PORTAL_ORIGIN } from '../../dev/fakes/fakePortal';
import { publishingContext } from '../../dev/functions/publishingAdapters';
import { getExternalId } from '../../functions/src/publishing/advert';
import { requirePortal } from '../../functions/src/publishing/channelDocuments';
import { getListingReference } from '../../functions/src/publishing/listedBoats';
import { connectPortal } from '../../functions/src/publishing/managePortals';
import { publishBoat } from '../../functions/src/publishing/publishBoat';
import { addUpdatedAt, fetchDocument } from '../../functions/src/shared/records';
import { createApiKey } from '../../functions/src/website/apiKeys';
import { boatSchema, type Boat } from '../../src/domain/boat';
import { getWebsiteChannel, type Portal, type PortalInput } from '../../src/domain/channel';
import { listingSchema, type Listing } from '../../src/domain/listing';
import { createMediaPath } from '../../src/domain/media';
import { createAdmin, createBoat, createTestId, type TestUser } from './factories';
import { waitUntil } from './waitUntil';

/** Creates a boat that has every field which a feed format requires. */
export async function createPublishableBoat(lister: TestUser, overrides: Partial<Boat> = {}) {
  const id = createTestId();
  const photoPath = createMediaPath(lister.workgroupId, `boats/${id}`, createTestId(), 'jpg');
  const boat = await createBoat(lister, {
    id,
    condition: 'used',
    location: { town: 'Lavagna', country: 'IT' },
    description: { en: 'One owner from new' },
    photos: [{ url: `${MEDIA_URL}/${photoPath}`, order: 0 }],
    ...overrides,
  });
  return { ...boatSchema.parse(boat), externalId: getExternalId(lister.workgroupId, id) };
}

/** A pushed portal uploads to the fake portal's account named after the channel's id. */
export async function createPortal(
  admin: TestUser,
  overrides: Partial<PortalInput> = {},
): Promise<Portal> {
  const channelId = createTestId();
  const input: PortalInput = {
    name: 'Test portal',
    format: 'nautix',
    delivery: 'pull',
    uploadUrl: `${FAKE_PORTAL_ORIGIN}/${channelId}`,
    credential: FAKE_PORTAL_CREDENTIAL,
    ...overrides,
  };
  await connectPortal(publishingContext, admin.workgroupId, input, channelId);
  return requirePortal(admin.workgroupId, channelId);
}

export function fetchListing(boat: Boat, channelId: string): Promise<Listing | null> {
  const reference = getListingReference(channelId, getExternalId(boat.workgroupId, boat.id));
  return fetchDocument(listingSchema, reference);
}

/** Publishes `boat`, by default on the website, and returns its listing once it has left the queue. */
export async function publishAndWait(
  boat: Boat,
  channelId = getWebsiteChannel(boat.workgroupId).id,
): Promise<Listing> {
  await publishBoat(publishingContext.mediaBucket, boat.workgroupId, {
    boatId: boat.id,
    channelId,
  });
  return waitUntil(async () => {
    const listing = listingSchema.parse(await fetchListing(boat, channelId));
    expect(listing.state).not.toBe('queued');
    return listing;
  });
}

export async function updateServerRecord(path: string, fields: object): Promise<void> {
  await adminFirestore.doc(path).update(addUpdatedAt(fields));
}

/** Sends a POST when there is a `body`, and a GET otherwise. */
export async function requestApi(key: string, path: string, body?: object) {
  const response = await fetch(`${FUNCTIONS_URL}/websiteApi/v1/${path}`, {
    method: body ? 'POST' : 'GET',
    headers: { Authorization: `Bearer ${key}`, 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  return { status: response.status, body: (await response.json()) as Record<string, unknown> };
}

/** Creates a workgroup with an API key and one boat on its website. */
export async function createWebsite(boatOverrides: Partial<Boat> = {}) {
  const admin = await createAdmin();
  const boat = await createPublishableBoat(admin, boatOverrides);
  await publishAndWait(boat);
  return {
    admin,
    boat,
    ...(await createApiKey(publishingContext, admin.workgroupId, 'Main site')),
  };
}
