import { FAKE_PORTAL_CREDENTIAL } from '../../dev/fakes/fakePortal';
import { setWorkgroupAccess } from '../../functions/src/provisioning/setAccess';
import { requirePortal } from '../../functions/src/publishing/channelDocuments';
import type { CallableContract } from '../../src/domain/callable';
import {
  connectPortalContract,
  disconnectPortalContract,
  replaceFeedUrlContract,
  retryPortalContract,
  updatePortalContract,
  type Portal,
} from '../../src/domain/channel';
import { callAs } from '../support/devices';
import { createAdmin, fetchServerRecords, type TestUser } from '../support/factories';
import {
  createPortal,
  createPublishableBoat,
  fetchListing,
  publishAndWait,
  updateServerRecord,
} from '../support/publishing';
import { waitUntil } from '../support/waitUntil';

let admin: TestUser;

beforeEach(async () => {
  admin = await createAdmin();
});

function fetchFeed({ feedUrl }: Portal): Promise<Response> {
  return fetch(String(feedUrl));
}

describe('a pulled feed', () => {
  it('holds only the boats that are published on its portal', async () => {
    const portal = await createPortal(admin, { format: 'openMarine' });
    await publishAndWait(await createPublishableBoat(admin, { model: 'Listed' }), portal.id);
    await publishAndWait(await createPublishableBoat(admin, { model: 'Website only' }));

    const xml = await (await fetchFeed(portal)).text();

    expect(xml.match(/<model>.*?<\/model>/g)).toEqual(['<model>Listed</model>']);
  });

  it('records when it was fetched', async () => {
    const portal = await createPortal(admin);

    await fetchFeed(portal);

    expect((await requirePortal(admin.workgroupId, portal.id)).lastFetchedAt).not.toBeNull();
  });

  it('is served only at the new URL after a replacement', async () => {
    const portal = await createPortal(admin);

    await callAs(admin, replaceFeedUrlContract, { channelId: portal.id });

    expect((await fetchFeed(portal)).status).toBe(404);
    expect((await fetchFeed(await requirePortal(admin.workgroupId, portal.id))).status).toBe(200);
  });

  it('responds with 503, not an empty feed, when the office is incomplete', async () => {
    const portal = await createPortal(admin);

    await updateServerRecord(`workgroups/${admin.workgroupId}`, { town: '' });

    expect((await fetchFeed(portal)).status).toBe(503);
  });

  it('is refused for a deactivated workgroup', async () => {
    const portal = await createPortal(admin);

    await setWorkgroupAccess(admin.workgroupId, false);

    expect((await fetchFeed(portal)).status).toBe(403);
  });
});

describe('a pushed feed', () => {
  it.each(['http://portal.example/feed', 'https://user:secret@portal.example/feed', 'portal'])(
    'refuses the upload address %s',
    async uploadUrl => {
      await expect(
        callAs(admin, connectPortalContract, {
          name: 'Portal',
          format: 'nautix',
          delivery: 'push',
          uploadUrl,
          credential: 'secret',
        }),
      ).rejects.toMatchObject({ code: 'functions/invalid-argument' });
    },
  );

  it('refuses a new address without the credential', async () => {
    const portal = await createPortal(admin, { delivery: 'push' });

    await expect(
      callAs(admin, updatePortalContract, {
        channelId: portal.id,
        name: 'Portal',
        uploadUrl: 'https://portal.example/other',
      }),
    ).rejects.toMatchObject({ code: 'functions/invalid-argument' });
  });

  it('syncs the failed listings when the credential is corrected', async () => {
    const portal = await createPortal(admin, { delivery: 'push', credential: 'wrong' });
    const boat = await createPublishableBoat(admin);
    await publishAndWait(boat, portal.id);

    await callAs(admin, updatePortalContract, {
      channelId: portal.id,
      name: 'Portal',
      uploadUrl: String(portal.uploadUrl),
      credential: FAKE_PORTAL_CREDENTIAL,
    });

    await waitUntil(async () =>
      expect((await fetchListing(boat, portal.id))?.state).toBe('synced'),
    );
  });

  it('leaves no channel, credential or listing after a disconnection', async () => {
    const portal = await createPortal(admin, { delivery: 'push' });
    await publishAndWait(await createPublishableBoat(admin), portal.id);

    await callAs(admin, disconnectPortalContract, { channelId: portal.id });

    for (const collection of ['channels', 'portalCredentials', 'listings']) {
      expect(await fetchServerRecords(collection, admin)).toEqual([]);
    }
  });
});

it.each<CallableContract>([
  updatePortalContract,
  replaceFeedUrlContract,
  disconnectPortalContract,
  retryPortalContract,
])('refuses $name on the portal of another workgroup', async contract => {
  const portal = await createPortal(await createAdmin());

  await expect(
    callAs(admin, contract, { channelId: portal.id, name: 'Renamed' }),
  ).rejects.toMatchObject({ code: 'functions/not-found' });
});
