import { fireEvent, screen } from '@testing-library/react-native';
import { adminFirestore } from '../../dev/adminFirestore';
import { addUpdatedAt } from '../../functions/src/shared/records';
import { EMPTY_HABITS } from '../../src/domain/contact';
import {
  createAdmin,
  createBoat,
  createContact,
  createRecord,
  createTestId,
  fetchServerRecords,
} from '../support/factories';
import { createBerth } from '../support/marketplace';
import { fillField, openTab, pressButton, renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

/** Every test's shared records are on one marketplace, so each has a unique model. */
async function createSharedBoat() {
  return createBoat(await createAdmin({ name: 'Claire Dubois' }), {
    make: 'Amel',
    model: createTestId(),
    sharedToMarketplace: true,
  });
}

async function createOfferedBoat() {
  const [user, boat] = await Promise.all([createAdmin(), createSharedBoat()]);
  await createRecord('networkOffers', user, { boatId: boat.id, boat });
  return { user, boat };
}

it('shares a boat after showing what other members will see', async () => {
  const user = await createAdmin();
  const boat = await createBoat(user);
  await renderApp(user, { name: 'BoatDetail', params: { boatId: boat.id } });

  fireEvent.press(await screen.findByRole('switch', { name: 'Share with the network' }));
  await screen.findByText('What other members will see');
  await pressButton('Share with the network');

  await waitUntil(async () =>
    expect(await fetchServerRecords('boats', user)).toMatchObject([{ sharedToMarketplace: true }]),
  );
});

it('lists an offered marketplace boat under Boats with a Network badge', async () => {
  const boat = await createSharedBoat();
  await renderApp(await createAdmin(), { name: 'Marketplace' });

  await fillField('Make, model or name', boat.model);
  await pressButton(new RegExp(`^Amel ${boat.model}`));
  await pressButton('Offer this boat');
  await screen.findByRole('button', { name: 'Stop offering this boat' });
  await pressButton('Back');
  await pressButton('Back');
  await openTab('Boats');

  expect(await screen.findByText('Network')).toBeOnTheScreen();
});

it("searches beyond the first page, and leaves out the workgroup's own berths", async () => {
  const [user, lister] = await Promise.all([createAdmin(), createAdmin()]);
  const marina = createTestId();
  await createBerth(lister, { marina, code: 'Theirs', sharedToMarketplace: true });
  await Promise.all(
    Array.from({ length: 30 }, () =>
      createBerth(user, { marina, code: 'Ours', sharedToMarketplace: true }),
    ),
  );
  await renderApp(user, { name: 'Marketplace' });

  await openTab('Berths');
  await fillField('Marina or berth ID', marina);

  expect(
    await screen.findByRole('button', { name: new RegExp(`^${marina}, Theirs`) }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: new RegExp(`^${marina}, Ours`) })).toBeNull();
});

it('opens on the berths tab from the berth list', async () => {
  await renderApp(await createAdmin(), { name: 'BerthList' });

  await pressButton('Marketplace');

  expect(await screen.findByRole('tab', { name: 'Berths' })).toBeSelected();
});

it('opens a chat with the lister, with a draft that names the boat', async () => {
  const boat = await createSharedBoat();
  await renderApp(await createAdmin(), { name: 'SharedBoat', params: { boatId: boat.id } });

  await pressButton('Contact lister');

  expect(
    await screen.findByDisplayValue(
      `Hello, I saw Amel ${boat.model} on the marketplace. Is it still available?`,
    ),
  ).toBeOnTheScreen();
});

describe('an offered network boat', () => {
  it("appears in a client's matches", async () => {
    const { user, boat } = await createOfferedBoat();
    const contact = await createContact(user, {
      habits: { ...EMPTY_HABITS, boatTypes: ['motor'] },
    });

    await renderApp(user, { name: 'ContactDetail', params: { contactId: contact.id } });

    expect(await screen.findByText(`Amel ${boat.model}`)).toBeOnTheScreen();
  });

  it('can be picked in the card editor', async () => {
    const { user, boat } = await createOfferedBoat();
    await renderApp(user, { name: 'CardEditor', params: {} });

    await pressButton('Boat');

    expect(await screen.findByText(`Amel ${boat.model}`)).toBeOnTheScreen();
  });

  it('is marked in the marketplace', async () => {
    const { user, boat } = await createOfferedBoat();
    await renderApp(user, { name: 'Marketplace' });

    await fillField('Make, model or name', boat.model);

    expect(await screen.findByText('In your boats')).toBeOnTheScreen();
  });

  it('offers no editing', async () => {
    const { user, boat } = await createOfferedBoat();
    await renderApp(user, { name: 'BoatDetail', params: { boatId: boat.id } });

    await screen.findByText('Network');

    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });

  it('disappears when the lister sells it', async () => {
    const { user, boat } = await createOfferedBoat();
    await renderApp(user, 'Boats');
    await screen.findByText('Network');

    await adminFirestore.doc(`boats/${boat.id}`).update(addUpdatedAt({ status: 'sold' }));

    expect(await screen.findByText('No boats yet')).toBeOnTheScreen();
  });
});
