import { screen } from '@testing-library/react-native';
import { storeEncyclopaediaEntries } from '../../functions/src/encyclopaedia/storeEncyclopaediaEntries';
import { boatSchema, type Boat } from '../../src/domain/boat';
import { updateBoat } from '../../src/services/boats';
import { createSession } from '../support/devices';
import {
  createAdmin,
  createBoat,
  createContact,
  createMember,
  fetchServerRecords,
  type TestUser,
} from '../support/factories';
import { fillField, openTab, pressButton, renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

const NEW_BOAT_ROUTE = { name: 'BoatEditor', params: {} } as const;

function expectServerBoat(user: TestUser, expectedFields: Partial<Boat>) {
  return waitUntil(async () =>
    expect(await fetchServerRecords('boats', user)).toMatchObject([expectedFields]),
  );
}

it('creates a boat from the fields of every step', async () => {
  const user = await createAdmin();
  const owner = await createContact(user);
  await renderApp(user, 'Boats');

  await pressButton('Add boat');
  await fillField('Make', ' Prestige ');
  await pressButton('Motor');
  await pressButton('Continue');
  await fillField('Length', '12');
  await pressButton('Continue');
  await pressButton('Available');
  await fillField('Price', '250,000');
  await pressButton('Country');
  await fillField('Search', 'ital');
  await pressButton('Italy');
  await pressButton('Owner');
  await pressButton(/^Marco Rossi/);
  await pressButton('Continue');
  await fillField('English', 'One owner');
  await pressButton('Add a detail');
  await fillField('Detail 1', 'Max. speed');
  await fillField('Value 1', '30 kn');
  await pressButton('Save');

  await expectServerBoat(user, {
    make: 'Prestige',
    type: 'motor',
    lengthM: 12,
    status: 'available',
    priceEur: 250_000,
    location: { town: '', country: 'IT' },
    ownerContactId: owner.id,
    listerUserId: user.id,
    description: { en: 'One owner' },
    specs: { 'Max. speed': '30 kn' },
  });
  expect(await screen.findByText('30 kn')).toBeOnTheScreen();
});

it('reads Italian numbers with either decimal separator', async () => {
  const user = await createAdmin({ locale: 'it' });
  await renderApp(user, NEW_BOAT_ROUTE);

  await fillField('Modello', 'Gozzo');
  await openTab('Dati');
  await fillField('Lunghezza', '12,5');
  await fillField('Larghezza', '12.5');
  await openTab('Vendita');
  await fillField('Prezzo', '1.400,50');
  await pressButton('Salva');

  await expectServerBoat(user, { lengthM: 12.5, beamM: 12.5, priceEur: 1400.5 });
});

it('returns to the step with an error on Save', async () => {
  await renderApp(await createAdmin(), NEW_BOAT_ROUTE);
  await openTab('Sale');
  await screen.findByLabelText('Price');

  await pressButton('Save');

  expect(await screen.findByText('Enter a make or a model.')).toBeOnTheScreen();
});

it('asks before discarding text typed in another step', async () => {
  await renderApp(await createAdmin(), NEW_BOAT_ROUTE);
  await fillField('Make', 'Riva');
  await pressButton('Continue');

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

it("keeps an offline edit and a colleague's edit of other fields", async () => {
  const user = await createAdmin();
  const boat = boatSchema.parse(await createBoat(user));
  const colleagueSession = await createSession(await createMember(user));
  const device = await renderApp(user, { name: 'BoatDetail', params: { boatId: boat.id } });
  await pressButton('Edit');
  device.isOnline.setValue(false);
  await fillField('Boat name', 'Alba');
  await openTab('Details');
  await fillField('English', 'One owner');
  await pressButton('Save');
  await screen.findByText('Pending');
  await updateBoat(colleagueSession, boat, { priceEur: 240_000, description: { it: 'Bella' } });
  await expectServerBoat(user, { name: '', priceEur: 240_000 });

  device.isOnline.setValue(true);

  await expectServerBoat(user, {
    name: 'Alba',
    priceEur: 240_000,
    description: { en: 'One owner', it: 'Bella' },
  });
});

it('fills an empty beam from the encyclopaedia and keeps the existing length', async () => {
  const model = { make: 'Mareverde', model: 'Alisea 46.1' };
  await storeEncyclopaediaEntries([{ ...model, lengthM: 14.6, beamM: 4.5 }]);
  const user = await createAdmin();
  const boat = await createBoat(user, { ...model, lengthM: 14, beamM: null });
  await renderApp(user, { name: 'BoatEditor', params: { boatId: boat.id } });

  await pressButton(/^Fill from encyclopaedia/);
  await pressButton('Mareverde Alisea 46.1, Encyclopaedia');
  await pressButton('Fill 1 field');
  await pressButton('Save');

  await expectServerBoat(user, { lengthM: 14, beamM: 4.5 });
});

it("fills a new boat from the workgroup's own boat while offline", async () => {
  const user = await createAdmin();
  await createBoat(user, { name: 'Alba' });
  const device = await renderApp(user, NEW_BOAT_ROUTE);
  device.isOnline.setValue(false);

  await pressButton(/^Fill from encyclopaedia/);
  await fillField('Make and model', 'prestige420');
  await pressButton('Prestige 420, Your boats · Alba');
  await pressButton('Fill 4 fields');
  await openTab('Specs');

  expect(await screen.findByLabelText('Length')).toHaveDisplayValue('12');
});
