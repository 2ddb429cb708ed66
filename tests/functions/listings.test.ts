import { adminFirestore } from '../../dev/adminFirestore';
import { fetchUploadedFeed, setPortalMode } from '../../dev/fakes/fakePortal';
import { publishingContext } from '../../dev/functions/publishingAdapters';
import { setWorkgroupAccess } from '../../functions/src/provisioning/setAccess';
import {
  deliverListing,
  syncWorkgroupPortals,
  updateBoatListings,
} from '../../functions/src/publishing/handlePublishingWrites';
import { runWithUploadLease } from '../../functions/src/publishing/runWithUploadLease';
import { syncPortal } from '../../functions/src/publishing/syncPortal';
import { requireRecord } from '../../functions/src/shared/records';
import type { Boat } from '../../src/domain/boat';
import { getWebsiteChannel, retryPortalContract, type Portal } from '../../src/domain/channel';
import { publishBoatContract, withdrawBoatContract } from '../../src/domain/listing';
import { callAs } from '../support/devices';
import {
  createAdmin,
  createTestId,
  fetchServerDocument,
  fetchServerRecords,
} from '../support/factories';
import {
  createPortal,
  createPublishableBoat,
  fetchListing,
  publishAndWait,
  updateServerRecord,
} from '../support/publishing';
import { waitUntil } from '../support/waitUntil';

async function createPortalListing(
  delivery: Portal['delivery'],
  boatOverrides: Partial<Boat> = {},
) {
  const admin = await createAdmin();
  const portal = await createPortal(admin, { delivery });
  const boat = await createPublishableBoat(admin, boatOverrides);
  return { admin, portal, boat, listing: await publishAndWait(boat, portal.id) };
}

function waitForPortal(portal: Portal, expected: Partial<Portal>) {
  return waitUntil(async () =>
    expect(await fetchServerDocument(`channels/${portal.id}`)).toMatchObject(expected),
  );
}

describe('publishBoat', () => {
  it.each<[Partial<Boat>, string]>([
    [{ status: 'draft', photos: [] }, 'noPhoto'],
    [{ photos: [{ url: 'https://photos.example/a.jpg', order: 0 }] }, 'noPhoto'],
    [{ status: 'draft' }, 'notAvailable'],
    [{ status: 'under_offer' }, 'notAvailable'],
  ])('refuses a boat with %j as %s', async (overrides, refusal) => {
    const admin = await createAdmin();
    const boat = await createPublishableBoat(admin, overrides);

    const response = await callAs(admin, publishBoatContract, {
      boatId: boat.id,
      channelId: getWebsiteChannel(admin.workgroupId).id,
    });

    expect(response).toEqual({ refusal });
    expect(await fetchServerRecords('listings', admin)).toEqual([]);
  });

  it.each(['boat', 'portal'])('refuses the %s of another workgroup', async foreignRecord => {
    const [boatOwner, portalOwner] = await Promise.all([createAdmin(), createAdmin()]);
    const request = {
      boatId: (await createPublishableBoat(boatOwner)).id,
      channelId: (await createPortal(portalOwner)).id,
    };

    await expect(
      callAs(foreignRecord === 'boat' ? portalOwner : boatOwner, publishBoatContract, request),
    ).rejects.toMatchObject({ code: 'functions/not-found' });
  });
});

describe('edits', () => {
  it('uploads the feed again after an edit', async () => {
    const { portal, boat } = await createPortalListing('push');

    await updateServerRecord(`boats/${boat.id}`, { priceEur: 199_500 });

    await waitUntil(async () => expect(await fetchUploadedFeed(portal.id)).toContain('>199500<'));
  });

  it('syncs a listing once its missing field is filled', async () => {
    const { portal, boat, listing } = await createPortalListing('pull', { condition: null });
    expect(listing).toMatchObject({ state: 'error', missingFields: ['condition'] });

    await updateServerRecord(`boats/${boat.id}`, { condition: 'new' });

    await waitUntil(async () =>
      expect((await fetchListing(boat, portal.id))?.state).toBe('synced'),
    );
  });

  it('sets an error when the company address is removed', async () => {
    const { admin, portal, boat } = await createPortalListing('pull');

    await updateServerRecord(`workgroups/${admin.workgroupId}`, { address: '' });

    await waitUntil(async () =>
      expect((await fetchListing(boat, portal.id))?.error).toBe('incompleteOffice'),
    );
  });

  it('leaves a listing synced when the removal of a restored address arrives late', async () => {
    const { admin, portal, boat, listing } = await createPortalListing('pull');
    const workgroup = await requireRecord('workgroups', admin.workgroupId, admin.workgroupId);

    await syncWorkgroupPortals(publishingContext, {
      id: 'event',
      before: workgroup,
      after: { ...workgroup, address: '' },
    });

    expect(await fetchListing(boat, portal.id)).toEqual(listing);
  });

  it('syncs a listing again when the event of an undone edit arrives late', async () => {
    const { portal, boat, listing } = await createPortalListing('pull');
    await updateServerRecord(`boats/${boat.id}`, { priceEur: boat.priceEur });

    await updateBoatListings(publishingContext, {
      id: 'edit',
      before: boat,
      after: { ...boat, priceEur: 1 },
    });

    await waitUntil(async () =>
      expect((await fetchListing(boat, portal.id))?.syncedAt).toBeGreaterThan(
        Number(listing.syncedAt),
      ),
    );
  });

  it('leaves a listing unchanged when an edit event is repeated', async () => {
    const { portal, boat, listing } = await createPortalListing('pull');

    await updateBoatListings(publishingContext, {
      id: 'event',
      before: { ...boat, priceEur: 1 },
      after: boat,
    });

    expect(await fetchListing(boat, portal.id)).toEqual(listing);
  });
});

describe('withdrawal', () => {
  it.each<[string, (path: string) => Promise<unknown>]>([
    ['is sold', path => updateServerRecord(path, { status: 'sold' })],
    ['becomes a draft', path => updateServerRecord(path, { status: 'draft' })],
    ['loses its photos', path => updateServerRecord(path, { photos: [] })],
    ['is deleted', path => adminFirestore.doc(path).delete()],
  ])('removes a boat that %s from every channel', async (_, changeBoat) => {
    const { admin, portal, boat } = await createPortalListing('push');
    await Promise.all([publishAndWait(boat), publishAndWait(boat, (await createPortal(admin)).id)]);

    await changeBoat(`boats/${boat.id}`);

    await waitUntil(async () => expect(await fetchUploadedFeed(portal.id)).toContain('count="0"'));
    expect(await fetchServerRecords('listings', admin)).toEqual([]);
  });

  it('keeps a boat listed, and marked, while it is under offer', async () => {
    const { portal, boat } = await createPortalListing('push');

    await updateServerRecord(`boats/${boat.id}`, { status: 'under_offer' });

    await waitUntil(async () =>
      expect(await fetchUploadedFeed(portal.id)).toContain('under-offer'),
    );
  });

  it('does not republish a sold boat when earlier events arrive late', async () => {
    const { portal, boat, listing } = await createPortalListing('push');
    await updateServerRecord(`boats/${boat.id}`, { status: 'sold' });
    await waitUntil(async () => expect(await fetchUploadedFeed(portal.id)).toContain('count="0"'));

    await updateBoatListings(publishingContext, {
      id: 'edit',
      before: { ...boat, priceEur: 1 },
      after: boat,
    });
    await deliverListing(publishingContext, {
      id: 'publish',
      before: null,
      after: { ...listing, state: 'queued' },
    });

    expect(await fetchListing(boat, portal.id)).toBeNull();
    expect(await fetchUploadedFeed(portal.id)).toContain('count="0"');
  });

  it('withdraws a boat that is available again when the event of its sale arrives', async () => {
    const { portal, boat, listing } = await createPortalListing('pull');

    await updateBoatListings(publishingContext, {
      id: 'sale',
      before: boat,
      after: { ...boat, status: 'sold', updatedAt: listing.publishedAt + 1 },
    });

    expect(await fetchListing(boat, portal.id)).toBeNull();
  });

  it('keeps a listing that is newer than a repeated event of a sale', async () => {
    const { portal, boat, listing } = await createPortalListing('pull');

    await updateBoatListings(publishingContext, {
      id: 'sale',
      before: boat,
      after: { ...boat, status: 'sold', updatedAt: listing.publishedAt - 1 },
    });

    expect(await fetchListing(boat, portal.id)).toEqual(listing);
  });

  it('keeps a republished boat in the feed when its earlier withdrawal arrives late', async () => {
    const { portal, listing } = await createPortalListing('push');

    await deliverListing(publishingContext, { id: 'withdrawal', before: listing, after: null });

    await waitForPortal(portal, { uploadError: null, withdrawnBoatIds: [] });
    expect(await fetchUploadedFeed(portal.id)).toContain('count="1"');
  });

  it('remembers a withdrawal that the portal missed until a retry delivers it', async () => {
    const { admin, portal, boat } = await createPortalListing('push');
    await setPortalMode(portal.id, 'fail');
    await callAs(admin, withdrawBoatContract, { boatId: boat.id, channelId: portal.id });
    await waitForPortal(portal, { uploadError: 'unreachable', withdrawnBoatIds: [boat.id] });

    await setPortalMode(portal.id, 'accept');
    await callAs(admin, retryPortalContract, { channelId: portal.id });

    await waitForPortal(portal, { uploadError: null, withdrawnBoatIds: [] });
  });

  it('ignores a withdrawal by another workgroup', async () => {
    const { portal, boat, listing } = await createPortalListing('pull');

    await callAs(await createAdmin(), withdrawBoatContract, {
      boatId: boat.id,
      channelId: portal.id,
    });

    expect(await fetchListing(boat, portal.id)).toEqual(listing);
  });
});

describe('uploads', () => {
  it('delivers an edit to one portal while another refuses it', async () => {
    const { admin, portal, boat } = await createPortalListing('push');
    const refusingPortal = await createPortal(admin, { delivery: 'push', credential: 'wrong' });
    expect(await publishAndWait(boat, refusingPortal.id)).toMatchObject({
      state: 'error',
      error: 'credentialRefused',
    });

    await updateServerRecord(`boats/${boat.id}`, { model: '460' });

    await waitUntil(async () => expect(await fetchUploadedFeed(portal.id)).toContain('>460<'));
  });

  it('sends no empty feed as the first upload', async () => {
    const { portal } = await createPortalListing('push', { condition: null });

    expect(await fetchUploadedFeed(portal.id)).toBe('');
  });

  it('uploads nothing for a deactivated workgroup', async () => {
    const { admin, portal } = await createPortalListing('push');
    await waitUntil(async () =>
      expect(await fetchServerDocument(`portalUploads/${portal.id}`)).toBeUndefined(),
    );
    await setWorkgroupAccess(admin.workgroupId, false);
    const uploadFeed = jest.fn();

    await syncPortal({ ...publishingContext, portalClient: { uploadFeed } }, portal, 'event');

    expect(uploadFeed).not.toHaveBeenCalled();
  });

  it('merges the changes that arrive during an upload into one more upload', async () => {
    const channelId = createTestId();
    const concurrentUpload = jest.fn();
    const firstUpload = jest.fn().mockImplementationOnce(async () => {
      await runWithUploadLease(channelId, 'second', concurrentUpload);
      await runWithUploadLease(channelId, 'third', concurrentUpload);
    });

    await runWithUploadLease(channelId, 'first', firstUpload);

    expect(firstUpload).toHaveBeenCalledTimes(2);
    expect(concurrentUpload).not.toHaveBeenCalled();
  });
});
