import { screen } from '@testing-library/react-native';
import { EMPTY_HABITS } from '../../src/domain/contact';
import { createBoatWithPhotos, fetchFileContents } from '../support/boatPhotos';
import {
  createAdmin,
  createBoat,
  createCard,
  createContact,
  createMember,
  createRecord,
  fetchServerRecords,
  type TestUser,
} from '../support/factories';
import { fillField, pressButton, renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

function openBoat(user: TestUser, boat: { id: string }) {
  return renderApp(user, { name: 'BoatDetail', params: { boatId: boat.id } });
}

async function createInterestedContact(user: TestUser, boatId: string) {
  const { id: contactId } = await createContact(user, { name: 'Anke Visser' });
  await createRecord('contactBoatLinks', user, { contactId, boatId, kind: 'interested' });
}

describe('list', () => {
  beforeEach(async () => {
    const user = await createAdmin();
    await createBoat(user);
    await createBoat(user, { make: 'Bénéteau', model: 'First', status: 'sold', priceEur: 90_000 });
    await renderApp(user, 'Boats');
    await screen.findByText('Prestige 420');
  });

  async function expectOnlyBeneteau() {
    await waitUntil(() => expect(screen.queryByText('Prestige 420')).toBeNull());
    expect(await screen.findByText('Bénéteau First')).toBeOnTheScreen();
    expect(screen.queryByText('Prestige 420')).toBeNull();
  }

  it('searches without accents', async () => {
    await fillField('Make, model or name', 'beneteau');

    await expectOnlyBeneteau();
  });

  it('filters by status', async () => {
    await pressButton('Sold');

    await expectOnlyBeneteau();
  });

  it('filters by price', async () => {
    await pressButton('Filter and sort');
    await fillField('Price to', '100.000');
    await pressButton('Apply');

    await expectOnlyBeneteau();
  });
});

describe('detail', () => {
  it('lists only the buyers whose habits match', async () => {
    const user = await createAdmin();
    await createContact(user, { habits: { ...EMPTY_HABITS, budgetMax: 300_000 } });
    await createContact(user, {
      name: 'Anke Visser',
      habits: { ...EMPTY_HABITS, budgetMax: 1_000 },
    });
    await openBoat(user, await createBoat(user));

    await pressButton(/^1 matching buyer/);

    expect(
      await screen.findByRole('button', { name: 'Marco Rossi, Up to €300,000' }),
    ).toBeOnTheScreen();
  });

  it('shows the owner, interested contacts and open deals', async () => {
    const user = await createAdmin();
    const boat = await createBoat(user, { ownerContactId: (await createContact(user)).id });
    await createInterestedContact(user, boat.id);
    await createCard(user, { boatId: boat.id });
    await createCard(user, { boatId: boat.id, title: 'Lost offer', columnId: 'lost' });

    await openBoat(user, boat);

    expect(await screen.findByRole('button', { name: 'Marco Rossi, Owner' })).toBeOnTheScreen();
    expect(screen.getByText('Anke Visser')).toBeOnTheScreen();
    expect(screen.getByText('Sea trial')).toBeOnTheScreen();
    expect(screen.queryByText('Lost offer')).toBeNull();
  });

  it('changes the status from a choice that states its consequence', async () => {
    const user = await createAdmin();
    await openBoat(user, await createBoat(user));

    await pressButton('Status, Available');
    await pressButton('Sold, Stops matching buyers. Every listing is withdrawn.');

    await waitUntil(async () =>
      expect(await fetchServerRecords('boats', user)).toMatchObject([{ status: 'sold' }]),
    );
  });

  it('copies a boat as a draft with the same specs and no photos, listings, owner or sharing', async () => {
    const user = await createAdmin();
    const boat = await createBoat(user, {
      beamM: 4.1,
      specs: { Hull: 'GRP' },
      photos: [{ url: 'bow.jpg', order: 0 }],
      ownerContactId: (await createContact(user)).id,
      sharedToMarketplace: true,
    });
    await createRecord('listings', user, { boatId: boat.id, channel: 'website', state: 'synced' });
    await openBoat(user, boat);

    await pressButton('More actions');
    await pressButton(/^Copy boat/);

    expect(await screen.findByRole('button', { name: 'Status, Draft' })).toBeOnTheScreen();
    await waitUntil(async () =>
      expect(
        (await fetchServerRecords('boats', user)).filter(({ id }) => id !== boat.id),
      ).toMatchObject([
        {
          model: '420',
          lengthM: 12,
          beamM: 4.1,
          specs: { Hull: 'GRP' },
          status: 'draft',
          photos: [],
          ownerContactId: null,
          sharedToMarketplace: false,
        },
      ]),
    );
    expect(
      (await fetchServerRecords('listings', user)).filter(({ boatId }) => boatId !== boat.id),
    ).toEqual([]);
  });

  it("deletes a boat with its links and photo files, and keeps its card's title", async () => {
    const user = await createAdmin();
    const boat = await createBoatWithPhotos(user, ['bow']);
    await createInterestedContact(user, boat.id);
    await createCard(user, { boatId: boat.id });
    await openBoat(user, boat);

    await pressButton('More actions');
    await pressButton('Delete boat');
    await pressButton('Delete');

    await waitUntil(async () => {
      expect(await fetchServerRecords('boats', user)).toEqual([]);
      expect(await fetchServerRecords('contactBoatLinks', user)).toEqual([]);
      expect(await fetchFileContents(boat.photos)).toEqual([null]);
      expect(await fetchServerRecords('cards', user)).toMatchObject([
        { title: 'Sea trial', boatId: null },
      ]);
    });
  });

  it('names the colleague who lists the boat', async () => {
    const admin = await createAdmin();

    await openBoat(admin, await createBoat(await createMember(admin)));

    expect(await screen.findByText('Luca Ferri')).toBeOnTheScreen();
  });

  it("offers a member no deletion of a colleague's boat", async () => {
    const admin = await createAdmin();
    await openBoat(await createMember(admin), await createBoat(admin));

    await pressButton('More actions');

    await screen.findByText('Copy boat');
    expect(screen.queryByText('Delete boat')).toBeNull();
  });
});
