import { act, fireEvent, screen } from '@testing-library/react-native';
import { setPortalMode } from '../../dev/fakes/fakePortal';
import { createAdmin, fetchServerRecords, type TestUser } from '../support/factories';
import {
  createPortal,
  createPublishableBoat,
  createWebsite,
  publishAndWait,
  requestApi,
} from '../support/publishing';
import { fillField, pressButton, renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

function openPublishing(user: TestUser, boatId: string) {
  return renderApp(user, { name: 'Publishing', params: { boatId } });
}

async function toggleChannel(name: string) {
  fireEvent.press(await screen.findByRole('switch', { name }));
}

describe('publishing a boat', () => {
  it('tells a draft with no photo to add one', async () => {
    const admin = await createAdmin();
    const boat = await createPublishableBoat(admin, { status: 'draft', photos: [] });
    await openPublishing(admin, boat.id);

    await toggleChannel('Your website');

    expect(await screen.findByText('Add at least one photo')).toBeOnTheScreen();
    expect(await fetchServerRecords('listings', admin)).toEqual([]);
  });

  it('goes from an error to synced with Retry', async () => {
    const admin = await createAdmin();
    const portal = await createPortal(admin, { delivery: 'push' });
    await setPortalMode(portal.id, 'refuseCredential');
    await openPublishing(admin, (await createPublishableBoat(admin)).id);
    await toggleChannel('Test portal');
    await screen.findByText(/The portal refused the access key/);

    await setPortalMode(portal.id, 'accept');
    await pressButton('Retry');

    expect(await screen.findByText('Synced')).toBeOnTheScreen();
  });

  it('names the missing fields in the language of the user', async () => {
    const admin = await createAdmin({ locale: 'it' });
    const boat = await createPublishableBoat(admin, { priceEur: null });
    await publishAndWait(boat, (await createPortal(admin)).id);

    await openPublishing(admin, boat.id);

    expect(
      await screen.findByText('Per questo portale aggiungi o correggi: Prezzo.'),
    ).toBeOnTheScreen();
  });

  it('offers the editor instead of Retry for a missing field', async () => {
    const admin = await createAdmin();
    const boat = await createPublishableBoat(admin, { priceEur: null });
    await publishAndWait(boat, (await createPortal(admin)).id);

    await openPublishing(admin, boat.id);

    expect(await screen.findByRole('button', { name: 'Edit boat' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  it('withdraws a listing with its toggle', async () => {
    const { admin, boat } = await createWebsite();
    await openPublishing(admin, boat.id);

    await toggleChannel('Your website');

    expect(await screen.findByText('Not published')).toBeOnTheScreen();
  });

  it('disables the toggles offline', async () => {
    const { admin, boat } = await createWebsite();
    const device = await openPublishing(admin, boat.id);
    await screen.findByText('Synced');

    act(() => device.isOnline.setValue(false));

    expect(screen.getByRole('switch', { name: 'Your website' })).toBeDisabled();
  });

  it('shows the visits and enquiries', async () => {
    const { admin, boat, key } = await createWebsite();
    await requestApi(key, 'visits', { boatId: boat.externalId });

    await openPublishing(admin, boat.id);

    expect(await screen.findByText('1 visit · 0 enquiries')).toBeOnTheScreen();
  });
});

describe('portals', () => {
  it('connects a pulled feed and shares its address', async () => {
    const device = await renderApp(await createAdmin(), { name: 'PortalList' });
    await pressButton('Connect a portal');
    await fillField('Portal name', 'Boat24');
    await pressButton('Save');

    await pressButton('Share address');

    await waitUntil(() =>
      expect(device.sharedTexts).toEqual([expect.stringMatching(/portalFeed\/\w{48}\.xml$/)]),
    );
  });

  it('asks for an HTTPS upload address', async () => {
    await renderApp(await createAdmin(), { name: 'NewPortal' });
    await pressButton('Keelson sends');
    await fillField('Upload address', 'http://portal.example/feed');

    await pressButton('Save');

    expect(await screen.findByText(/starts with https/)).toBeOnTheScreen();
  });

  it('disconnects a portal after a confirmation', async () => {
    const admin = await createAdmin();
    await createPortal(admin);
    await renderApp(admin, { name: 'PortalList' });
    await pressButton(/^Test portal/);

    await pressButton('Disconnect');
    await pressButton('Disconnect');

    expect(await screen.findByText('No portals yet')).toBeOnTheScreen();
  });
});

describe('API keys', () => {
  it('shows a new key once, and then only its prefix', async () => {
    await renderApp(await createAdmin(), { name: 'ApiKeyList' });
    await pressButton('New key');
    await fillField('Website name', 'Main site');
    await pressButton('Generate key');
    await screen.findByText(/^kls_\w{48}$/);

    await pressButton('Done');

    expect(await screen.findByText(/^kls_\w{6}…/)).toBeOnTheScreen();
    expect(screen.queryByText(/kls_\w{48}/)).toBeNull();
  });

  it('revokes a key', async () => {
    const { admin, key } = await createWebsite();
    await renderApp(admin, { name: 'ApiKeyList' });

    await pressButton('Revoke “Main site”');
    await pressButton('Revoke');

    await screen.findByText('Connect your website');
    expect((await requestApi(key, 'boats')).status).toBe(401);
  });
});
